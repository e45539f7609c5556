import { ScrollView, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles/tokens';
import { useContentBottomInset } from './ScreenFrame';

/** Scrolling content with the screen margin and a gap between children. `onRefresh` adds pull to refresh. */
export function ScrollContent({ onRefresh, refreshTopInset, contentStyle, ...scrollViewProps }) {
  const bottomInset = useContentBottomInset();
  const refreshControl = usePullToRefresh(onRefresh, { topInset: refreshTopInset });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
