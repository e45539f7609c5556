import { isManager } from '@fanlight/contracts/roles';
import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { MenuButton } from '../../components/MenuButton';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatAge } from '../../utils/timeFormat';
import { useBlockItem } from '../blocks/useBlockItem';
import { CommentRow } from '../comments/CommentRows';
import { useMessageItem } from '../conversations/useMessageItem';
import { useCurrentUser } from '../session/sessionSlice';
import { patchCommentCount, useDeletePostCommentMutation } from './postApi';

const DELETE_CONFIRMATION = {
  title: 'Delete this comment?',
  message: 'It will be deleted for everyone.',
  confirmLabel: 'Yes, delete it',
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
    <CommentRow
      comment={comment}
      timeText={formatAge(comment.createdAt, timeZone)}
      action={
        <MenuButton
          label={`Options for the comment by ${comment.author.name}`}
          title="Comment options"
          items={menuItems}
        />
      }
    />
  );
});
