import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/tokens';
import { Divider } from '../Divider';
import { SectionHeading } from '../SectionHeading';

/** One row's slice of a card. The card is drawn taller than the row and clipped, so slices join with no seam. */
function GroupedRow({ isFirst, isLast, children }) {
  return (
    <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
      <View style={styles.slice}>
        <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]} />
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

/** Memoized, so that a change to one item re-renders one cell. */
export const ListCell = memo(function ListCell({ item, renderItem, layout, sectionTitle, isFirst, isLast }) {
  return (
    <>
      {isFirst && sectionTitle && <SectionHeading title={sectionTitle} style={styles.heading} />}
      {layout === 'rows' ? (
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </GroupedRow>
      ) : (
        <View style={layout === 'grid' ? styles.gridCell : styles.cardCell}>{renderItem(item)}</View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  cardCell: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  gridCell: { flex: 1, paddingHorizontal: spacing.md / 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  clip: { paddingHorizontal: spacing.lg, overflow: 'hidden' },
  firstClip: { paddingTop: spacing.xs },
  lastClip: { paddingBottom: spacing.sm },
  slice: { paddingHorizontal: spacing.lg },
  card: {
    ...shadows.card,
    position: 'absolute',
    top: -spacing.xxl,
    bottom: -spacing.xxl,
    left: 0,
    right: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  firstCard: { top: 0 },
  lastCard: { bottom: 0 },
});
