import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { colors, radii, spacing } from '../../styles/tokens';
import { ScenePicture } from '../scenes/ScenePicture';
import { getBookingPhase } from './bookingLabels';
import { Confetti } from './Confetti';
import { HoldCountdown } from './HoldCountdown';

const BADGE_SIZE = 60;

const SUMMARIES_BY_PHASE = {
  unpaid: {
    icon: 'timer-sand',
    tone: 'warning',
    title: 'Waiting for payment',
    hint: 'This time is held until the fee is paid.',
  },
  confirmed: {
    icon: 'check-bold',
    tone: 'success',
    title: 'Booking confirmed',
    hint: 'It is on the front desk’s list for the day.',
  },
  ended: { icon: 'calendar-check-outline', tone: 'neutral', title: 'This booking has ended' },
  expired: {
    icon: 'timer-off-outline',
    tone: 'neutral',
    title: 'The time to pay ran out',
    hint: 'This time was released for others to book.',
  },
  cancelled: { icon: 'calendar-remove-outline', tone: 'danger', title: 'Booking cancelled' },
};

function getStatusSummary(booking, { isJustConfirmed }) {
  const summary = SUMMARIES_BY_PHASE[getBookingPhase(booking)];
  if (booking.cancelCause === 'management') {
    return { ...summary, title: 'Cancelled by management', hint: booking.cancelReason };
  }
  return isJustConfirmed
    ? { ...summary, title: 'You’re booked!', hint: 'Your spot is saved. Enjoy it.' }
    : summary;
}

export function BookingStatusPanel({ booking, isJustConfirmed, onRefresh }) {
  const { icon, tone, title, hint } = getStatusSummary(booking, { isJustConfirmed });
  return (
    <Panel style={styles.panel}>
      <ScenePicture scene={booking.amenityScene} imageUrl={booking.amenityImageUrl} style={styles.picture} />
      <View style={styles.body}>
        {isJustConfirmed && <Confetti />}
        <View style={styles.badge}>
          <IconCircle icon={icon} tone={tone} size={BADGE_SIZE} />
        </View>
        <AppText role="heading" variant={isJustConfirmed ? 'display' : 'title'} align="center">
          {title}
        </AppText>
        {hint && (
          <AppText color={colors.secondaryText} align="center">
            {hint}
          </AppText>
        )}
        {booking.status === 'pending_payment' && (
          <HoldCountdown expiresAt={booking.holdExpiresAt} onRefresh={onRefresh} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  picture: { aspectRatio: 2.5, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: 20 },
  badge: {
    marginTop: -BADGE_SIZE / 2 - spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
