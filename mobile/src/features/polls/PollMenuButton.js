import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useAction } from '../../hooks/useAction';
import { colors } from '../../styles/tokens';
import { useClosePollMutation, useDeletePollMutation } from './pollApi';

const CLOSE_OPTION = { value: 'close', label: 'Close voting now', icon: 'timer-off-outline' };
const DELETE_OPTION = { value: 'delete', label: 'Delete poll', icon: 'trash-can-outline', tone: 'danger' };

const CLOSE_CONFIRMATION = {
  title: 'Close voting now?',
  message: 'Everyone will see the result, and the poll cannot be reopened.',
  confirmLabel: 'Close voting',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this poll?',
  message: 'The poll and its votes will be removed for everyone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function PollMenuButton({ poll }) {
  const { chooseOption } = useSheets();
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

  async function showOptions() {
    const options = poll.isClosed ? [DELETE_OPTION] : [CLOSE_OPTION, DELETE_OPTION];
    const choice = await chooseOption({ title: 'Manage poll', options });
    if (choice === 'close') {
      await confirmClose();
    } else if (choice === 'delete') {
      await confirmDelete();
    }
  }

  return (
    <IconButton
      icon="dots-horizontal"
      label={`Manage poll: ${poll.question}`}
      color={colors.secondaryText}
      onPress={showOptions}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target without making the question's row taller.
  button: { margin: -11 },
});
