import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ItemRow } from '../../components/ItemRow';
import { Panel } from '../../components/Panel';
import { PressArea } from '../../components/PressArea';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatInZone } from '../../utils/timeFormat';
import { ScenePicture } from '../scenes/ScenePicture';
import { DateTile } from './DateTile';
import {
  formatAvailability,
  formatRsvpCount,
  getRsvpState,
  isEventClosed,
  RSVP_STATE_PILLS,
} from './eventLabels';
import { RsvpButton } from './RsvpButtons';

/** `isFeatured` adds the illustration above the row. */
export function EventCard({ event, isFeatured }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const rsvpState = getRsvpState(event);
  const isClosed = isEventClosed(event);
  const startText = formatInZone(event.start, timeZone, 'EEE h:mm a').replace(':00', '');
  const attendanceText = isClosed ? formatRsvpCount(event) : formatAvailability(event);
  const openEvent = () => navigation.navigate('Event', { id: event.id });

  return (
    <Panel style={styles.card}>
      {isFeatured && (
        <PressArea aria-label={`Open ${event.title}`} onPress={openEvent} style={styles.artwork}>
          <ScenePicture scene={event.scene} style={StyleSheet.absoluteFill} />
        </PressArea>
      )}
      <ItemRow
        isExpanded
        leading={<DateTile date={event.start} tone={isClosed ? 'neutral' : 'primary'} />}
        title={event.title}
        subtitle={`${joinDetails(startText, event.place)}\n${attendanceText}`}
        status={RSVP_STATE_PILLS[rsvpState]}
        action={
          rsvpState === 'open' && <RsvpButton key={event.id} event={event} variant="tinted" isCompact />
        }
        onPress={openEvent}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  artwork: {
    aspectRatio: 2.4,
    marginHorizontal: -spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
});
