import { ItemRow } from '../../components/ItemRow';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { useRevokeReaderMutation } from './readerApi';

export function ReaderRow({ reader }) {
  const { timeZone } = useBuilding();
  const [revokeReader] = useRevokeReaderMutation();
  const [removeReader, isRemoving] = useAction(() => revokeReader(reader.id).unwrap(), {
    successMessage: 'Reader removed',
    confirmation: {
      title: `Remove ${reader.name}?`,
      message:
        'Its token stops working right away. A reader that works offline can still accept cards for up to 24 hours, so disconnect it too.',
      confirmLabel: 'Remove reader',
      cancelLabel: 'Keep reader',
      isDestructive: true,
    },
  });

  return (
    <ItemRow
      icon={reader.lastSeenAt ? 'access-point' : 'access-point-off'}
      tone={reader.lastSeenAt ? 'success' : 'neutral'}
      title={reader.name}
      subtitle={
        reader.lastSeenAt
          ? `Seen ${formatDayAndTimeInSentence(reader.lastSeenAt, timeZone)}`
          : 'Not connected yet'
      }
      action={
        <TextButton
          label="Remove"
          aria-label={`Remove ${reader.name}`}
          tone="danger"
          disabled={isRemoving}
          onPress={removeReader}
        />
      }
    />
  );
}
