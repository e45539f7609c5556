import { MenuButton } from '../../components/MenuButton';
import { useAction } from '../../hooks/useAction';
import { useBlockItem } from '../blocks/useBlockItem';
import { useMessageItem } from '../conversations/useMessageItem';
import { useModerationItem } from '../moderation/useModerationItem';
import { useCurrentUser } from '../session/sessionSlice';
import { useDeletePostMutation } from './postApi';

const DELETE_CONFIRMATION = {
  title: 'Delete this post?',
  message: 'Its likes and comments will be deleted too.',
  confirmLabel: 'Yes, delete it',
  cancelLabel: 'Keep post',
  isDestructive: true,
};

function useDeleteItem(post, onUnavailable) {
  const [deletePost] = useDeletePostMutation();
  const [confirmDeletion] = useAction(
    async () => {
      await deletePost(post.id).unwrap();
      onUnavailable?.();
    },
    { confirmation: DELETE_CONFIRMATION, successMessage: 'Post deleted' },
  );
  return { label: 'Delete post', icon: 'trash-can-outline', tone: 'danger', onSelect: confirmDeletion };
}

/** `onUnavailable` runs after the user deletes `post` or blocks its author. */
export function PostMenu({ post, onUnavailable }) {
  const user = useCurrentUser();
  const deleteItem = useDeleteItem(post, onUnavailable);
  const messageItem = useMessageItem(post.author);
  const moderationItem = useModerationItem({ ...post, targetType: 'post' });
  const blockItem = useBlockItem(post.author, { onBlocked: onUnavailable });

  return (
    <MenuButton
      label={`Options for the post by ${post.author.name}`}
      title="Post options"
      items={post.authorId === user.id ? [deleteItem] : [messageItem, moderationItem, blockItem]}
    />
  );
}
