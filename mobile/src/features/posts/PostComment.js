import { isManager } from '@fanlight/contracts/roles';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatAge } from '../../utils/timeFormat';
import { useBlockItem } from '../moderation/contentMenu';
import { Byline } from '../people/Byline';
import { useCurrentUser } from '../session/sessionSlice';
import { MenuButton } from './MenuButton';
import { patchCommentCount, useDeletePostCommentMutation } from './postApi';
import { useMessageItem } from './useMessageItem';

const DELETE_CONFIRMATION = {
  title: 'Delete this comment?',
  message: 'It will be deleted for everyone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep comment',
  isDestructive: true,
};

function useDeleteItem(comment) {
  const dispatch = useDispatch();
  const [deleteComment] = useDeletePostCommentMutation();
  const [confirmDeletion] = useAction(
    async () => {
      await deleteComment(comment.id).unwrap();
      dispatch(patchCommentCount(comment.postId, -1));
    },
    { confirmation: DELETE_CONFIRMATION, successMessage: 'Comment deleted' },
  );
  return { label: 'Delete comment', icon: 'trash-can-outline', tone: 'danger', onSelect: confirmDeletion };
}

function useMenuItems(comment) {
  const user = useCurrentUser();
  const deleteItem = useDeleteItem(comment);
  const messageItem = useMessageItem(comment.author);
  const blockItem = useBlockItem(comment.author);

  if (comment.authorId === user.id) {
    return [deleteItem];
  }
  return isManager(user) ? [messageItem, deleteItem, blockItem] : [messageItem, blockItem];
}

export const PostComment = memo(function PostComment({ comment }) {
  const { timeZone } = useBuilding();
  const menuItems = useMenuItems(comment);
  return (
    <View style={styles.comment}>
      <Byline
        person={comment.author}
        detail={formatAge(comment.createdAt, timeZone)}
        action={
          <MenuButton
            label={`Options for the comment by ${comment.author.name}`}
            title="Comment options"
            items={menuItems}
          />
        }
      />
      <AppText selectable>{comment.text}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  comment: { gap: spacing.sm, paddingVertical: spacing.md },
});
