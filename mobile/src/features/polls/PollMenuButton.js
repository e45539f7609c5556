import { MenuButton } from '../../components/MenuButton';
import { useAction } from '../../hooks/useAction';
import { useClosePollMutation, useDeletePollMutation } from './pollApi';

const CLOSE_CONFIRMATION = {
  title: 'Close voting now?',
  message: 'Everyone will see the result, and the poll cannot be reopened.',
  confirmLabel: 'Close voting',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this poll?',
  message: 'The poll and its votes will be removed for everyone.',
  confirmLabel: 'Yes, delete it',
  cancelLabel: 'Keep poll',
  isDestructive: true,
};

export function PollMenuButton({ poll }) {
  const [closePoll] = useClosePollMutation();
  const [deletePoll] = useDeletePollMutation();
  const [confirmClose] = useAction(() => closePoll(poll.id).unwrap(), {
    confirmation: CLOSE_CONFIRMATION,
    successMessage: 'Voting closed',
  });
  const [confirmDelete] = useAction(() => deletePoll(poll.id).unwrap(), {
    confirmation: DELETE_CONFIRMATION,
    successMessage: 'Poll deleted',
  });

  const closeItem = { label: 'Close voting now', icon: 'timer-off-outline', onSelect: confirmClose };
  const deleteItem = {
    label: 'Delete poll',
    icon: 'trash-can-outline',
    tone: 'danger',
    onSelect: confirmDelete,
  };

  return (
    <MenuButton
      label={`Manage poll: ${poll.question}`}
      title="Manage poll"
      items={poll.isClosed ? [deleteItem] : [closeItem, deleteItem]}
    />
  );
}
