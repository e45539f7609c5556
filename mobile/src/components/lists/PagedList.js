import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';
import { SearchArtwork } from '../artwork/SearchArtwork';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../FloatingButton';
import { useContentBottomInset } from '../layout/ScreenFrame';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from '../states/EmptyState';
import { MissingDataState } from '../states/QueryContent';
import { ListCell } from './ListCell';
import { NextPageStatus } from './NextPageStatus';

// FlashList otherwise hides a prepended row above the viewport.
const SCROLL_ANCHORING = { disabled: true };
const GRID_INSET = spacing.lg - spacing.md / 2;

function buildCells(items, getSectionTitle) {
  const sectionTitles = items.map((item) => getSectionTitle?.(item) ?? null);
  return items.map((item, index) => ({
    item,
    sectionTitle: sectionTitles[index],
    isFirst: sectionTitles[index] !== sectionTitles[index - 1],
    isLast: sectionTitles[index] !== sectionTitles[index + 1],
  }));
}

function getCellKey(cell) {
  return cell.item.id;
}

/** The `empty` of a list whose search matches nothing. */
export function describeEmptySearch(search) {
  return { artwork: <SearchArtwork />, title: 'No matches', hint: `Nothing here matches “${search}”.` };
}

/**
 * Renders a `useCachedList` result with its loading, error, empty, refresh and next-page states.
 *
 * - `layout`: `rows` (ItemRows joined in a card), `cards` or `grid` (two columns).
 * - `renderItem(item)` must be a stable function. Cells are recycled, so key a row that holds state by its id.
 * - `getSectionTitle(item)` groups neighboring items under a heading.
 * - `empty` is EmptyState props. `floatingAction` is FloatingButton props, shown while there are items.
 */
export function PagedList({
  list,
  layout = 'rows',
  renderItem,
  getSectionTitle,
  header,
  empty,
  floatingAction,
}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const bottomInset = useContentBottomInset();
  const refreshControl = usePullToRefresh(list.refetch);
  const cells = useMemo(
    () => list.items && buildCells(list.items, getSectionTitle),
    [list.items, getSectionTitle],
  );
  const renderCell = useCallback(
    ({ item: cell }) => <ListCell {...cell} layout={layout} renderItem={renderItem} />,
    [layout, renderItem],
  );

  function handleEndReached() {
    if (list.hasNextPage && !list.isFetching && !list.error) {
      list.fetchNextPage();
    }
  }

  if (!cells) {
    return <MissingDataState query={list} layout={layout} />;
  }
  if (cells.length === 0) {
    return (
      <ScrollContent onRefresh={list.refetch}>
        {header}
        <EmptyState {...empty} />
      </ScrollContent>
    );
  }

  const isGrid = layout === 'grid';
  const paddingBottom = bottomInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.sm);
  return (
    <View style={[styles.container, isGrid && styles.gridContainer]}>
      <FlashList
        ref={listRef}
        data={cells}
        renderItem={renderCell}
        keyExtractor={getCellKey}
        numColumns={isGrid ? 2 : 1}
        ListHeaderComponent={
          header ? <View style={[styles.header, isGrid && styles.gridHeader]}>{header}</View> : null
        }
        ListFooterComponent={<NextPageStatus list={list} />}
        onEndReached={handleEndReached}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingTop: spacing.md, paddingBottom }}
      />
      {floatingAction && <FloatingButton {...floatingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  gridContainer: { paddingHorizontal: GRID_INSET },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  gridHeader: { paddingHorizontal: spacing.lg - GRID_INSET },
});
