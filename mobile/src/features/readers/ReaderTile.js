import { differenceInHours } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing, tones } from '../../styles/tokens';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { useRevokeReaderMutation } from './readerApi';
import { ReaderDoorArtwork } from './ReaderDoorArtwork';

const IDLE_AFTER_HOURS = 24;

function getConnectionPill({ lastSeenAt }, now = new Date()) {
  if (!lastSeenAt) {
    return { label: 'Not connected', tone: 'neutral' };
  }
  const isIdle = differenceInHours(now, lastSeenAt) >= IDLE_AFTER_HOURS;
  return isIdle ? { label: 'Idle', tone: 'warning' } : { label: 'In use', tone: 'success' };
}

export function ReaderTile({ reader }) {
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
    <Panel style={styles.tile}>
      <View style={styles.picture}>
        <ReaderDoorArtwork isConnected={Boolean(reader.lastSeenAt)} />
      </View>
      <View accessible style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {reader.name}
        </AppText>
        <Caption>
          {reader.lastSeenAt
            ? `Seen ${formatDayAndTimeInSentence(reader.lastSeenAt, timeZone)}`
            : 'Token not used yet'}
        </Caption>
      </View>
      <View style={styles.footer}>
        <StatusPill {...getConnectionPill(reader)} />
      </View>
      <IconButton
        icon="trash-can-outline"
        iconSize={20}
        label={`Remove ${reader.name}`}
        color={tones.neutral.text}
        disabled={isRemoving}
        onPress={removeReader}
        style={styles.removeButton}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: 0, paddingBottom: spacing.md },
  picture: {
    height: 116,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  details: { paddingHorizontal: spacing.md },
  footer: { flexDirection: 'row', marginTop: 'auto', paddingHorizontal: spacing.md },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
