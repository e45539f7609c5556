import { PAYMENT_HOLD_MINUTES } from '@fanlight/contracts/bookings';
import { differenceInSeconds } from 'date-fns';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { FractionBar } from '../../components/FractionBar';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, spacing } from '../../styles/tokens';

const HOLD_SECONDS = PAYMENT_HOLD_MINUTES * 60;
const TICK_INTERVAL_MS = 1000;
const EXPIRY_POLLING_INTERVAL_MS = 3000;

/** The phone's clock can differ from the server's, so at zero it calls `onRefresh` until the server agrees. */
export function HoldCountdown({ expiresAt, onRefresh }) {
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const secondsToExpiry = differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' });
  const remainingSeconds = Math.min(Math.max(secondsToExpiry, 0), HOLD_SECONDS);
  const hasElapsed = remainingSeconds === 0;

  useEffect(() => {
    if (!hasElapsed) {
      return undefined;
    }
    onRefresh();
    const timer = setInterval(onRefresh, EXPIRY_POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasElapsed, onRefresh]);

  return (
    <View accessible role="timer" style={styles.container}>
      <View style={styles.labels}>
        <Caption style={styles.caption}>Time left to pay</Caption>
        <AppText variant="display" color={colors.primary} style={styles.digits}>
          {`${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`}
        </AppText>
      </View>
      <FractionBar value={remainingSeconds} total={HOLD_SECONDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline' },
  caption: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
