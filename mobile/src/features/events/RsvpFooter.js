import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatDayAndTime } from '../../utils/timeFormat';
import { formatAvailability, getRsvpState } from './eventLabels';
import { RsvpButton, WithdrawRsvpButton } from './RsvpButtons';

export function RsvpFooter({ event }) {
  const { timeZone } = useBuilding();
  const rsvpState = getRsvpState(event);
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <AppText variant="heading" aria-live="polite">
          {event.isAttending ? 'You’re going' : formatAvailability(event)}
        </AppText>
        <Caption>{formatDayAndTime(event.start, timeZone)}</Caption>
      </View>
      <View style={styles.column}>
        {rsvpState === 'open' && <RsvpButton event={event} />}
        {rsvpState === 'attending' && <WithdrawRsvpButton event={event} />}
        {rsvpState === 'full' && <Button label="Event full" disabled />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
});
