import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { TextButton } from '../TextButton';

/** The end of a `useCachedList` list. The button covers a failed page, and an end reached during a refetch. */
export function NextPageStatus({ list }) {
  if (list.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.brand} style={styles.spinner} />;
  }
  return list.hasNextPage ? <TextButton label="Load more" onPress={list.fetchNextPage} /> : null;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
