import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ItemRow } from '../../components/ItemRow';
import { spacing } from '../../styles/tokens';
import { Byline } from '../people/Byline';

/** A comment on a post or a request, in a `RowGroup`. `action` is a control. */
export function CommentRow({ comment, timeText, action }) {
  return (
    <View style={styles.comment}>
      <Byline person={comment.author} detail={timeText} action={action} />
      <AppText selectable>{comment.text}</AppText>
    </View>
  );
}

export function NoCommentsRow({ hint }) {
  return <ItemRow icon="comment-outline" title="No comments yet" subtitle={hint} />;
}

const styles = StyleSheet.create({
  comment: { gap: spacing.sm, paddingVertical: spacing.md },
});
