import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ItemRow } from '../../components/ItemRow';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { formatCount } from '../../utils/textFormat';
import { useDeleteUpdateMutation, useUnpinUpdateMutation } from './updateApi';

const DELETE_CONFIRMATION = {
  title: 'Delete this update?',
  message: 'It will be removed for everyone in the building.',
  confirmLabel: 'Yes, delete it',
  cancelLabel: 'Keep update',
  isDestructive: true,
};

function PinRow({ update }) {
  const [unpinUpdate] = useUnpinUpdateMutation();
  const [runUnpin, isUnpinning] = useAction(() => unpinUpdate(update.id).unwrap(), {
    successMessage: 'Update unpinned',
  });
  return (
    <ItemRow
      icon="pin-outline"
      title="Pinned to the top"
      subtitle="Unpin it once it is over"
      action={<Button label="Unpin" variant="tinted" isCompact isBusy={isUnpinning} onPress={runUnpin} />}
    />
  );
}

function DeleteUpdateButton({ update }) {
  const closeScreen = useCloseScreen();
  const [deleteUpdate] = useDeleteUpdateMutation();
  const [runDelete, isDeleting] = useAction(
    async () => {
      await deleteUpdate(update.id).unwrap();
      closeScreen();
    },
    { confirmation: DELETE_CONFIRMATION, successMessage: 'Update deleted' },
  );
  return <TextButton label="Delete update" tone="danger" disabled={isDeleting} onPress={runDelete} />;
}

export function UpdateManagerTools({ update }) {
  const { readCount } = update;
  return (
    <View>
      <Divider />
      <ItemRow
        icon="eye-outline"
        tone="info"
        title={
          readCount > 0 ? `Read by ${formatCount(readCount, 'person', 'people')}` : 'No one has read it yet'
        }
        subtitle="Only managers see this"
      />
      {update.isPinned && <PinRow update={update} />}
      <DeleteUpdateButton update={update} />
    </View>
  );
}
