import { ActivityIndicator, StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { colors, spacing } from '../../styles/tokens';
import { NoCommentsRow } from '../comments/CommentRows';
import { PostComment } from './PostComment';

/** `list` pages from the newest comment back, and is shown in reading order. */
export function PostCommentList({ list }) {
  if (!list.items && list.error) {
    return (
      <Notice
        tone="danger"
        message="We could not load the comments."
        action={{ label: 'Try again', onPress: list.refetch }}
      />
    );
  }
  if (!list.items) {
    return <ActivityIndicator aria-label="Loading comments" color={colors.brand} style={styles.spinner} />;
  }
  return (
    <RowGroup>
      {list.items.length === 0 && <NoCommentsRow hint="Start the conversation below." />}
      {list.hasNextPage && (
        <TextButton label="Show earlier comments" disabled={list.isFetching} onPress={list.fetchNextPage} />
      )}
      {[...list.items].reverse().map((comment) => (
        <PostComment key={comment.id} comment={comment} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
