import { findHourKey, getWindowIndex, WINDOW_DURATION_MS } from '@fanlight/contracts/keycards';
import { captureException } from '@sentry/react-native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText, Caption } from '../../components/AppText';
import { QrCode } from '../../components/QrCode';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, radii, spacing } from '../../styles/tokens';
import { useCodeSize } from './KeyCardFace';
import { getServerTime, signPayload } from './keyCardPayload';
import { useFullBrightness } from './useFullBrightness';

const TICK_INTERVAL_MS = 1000;
const TICK_ANIMATION = { duration: TICK_INTERVAL_MS, easing: Easing.linear };
// A payload of 92 characters needs QR version 6.
const QR_MODULE_COUNT = 41;
// The countdown bar is as wide as the code without its quiet zone.
const BAR_WIDTH_RATIO = QR_MODULE_COUNT / (QR_MODULE_COUNT + 8);

function usePayload(credential, windowIndex) {
  const [payload, setPayload] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    // For up to one tick after expiry or a refresh, `windowIndex` can lie outside the credential's hours.
    if (findHourKey(credential, windowIndex)) {
      signPayload(credential, windowIndex).then((text) => isCurrent && setPayload(text), captureException);
    }
    return () => {
      isCurrent = false;
    };
  }, [credential, windowIndex]);
  return payload;
}

function CountdownBar({ width, remainingMs }) {
  const elapsedWidth = width * (1 - remainingMs / WINDOW_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(-elapsedWidth, TICK_ANIMATION) }],
  }));
  return (
    <View style={[styles.track, { width }]}>
      <Animated.View style={[styles.fill, slideStyle]} />
    </View>
  );
}

/** The QR code of the current window, computed on the phone with no request. */
export function RotatingCode({ credential }) {
  const size = useCodeSize();
  const serverTime = getServerTime(credential, useCurrentTime(TICK_INTERVAL_MS));
  const payload = usePayload(credential, getWindowIndex(serverTime));
  const remainingMs = WINDOW_DURATION_MS - (serverTime.getTime() % WINDOW_DURATION_MS);
  useFullBrightness();

  return (
    <View style={styles.container}>
      <View style={{ height: size }}>
        {payload && (
          <QrCode value={payload} size={size} moduleCount={QR_MODULE_COUNT} label="Key card QR code" />
        )}
      </View>
      <CountdownBar width={size * BAR_WIDTH_RATIO} remainingMs={remainingMs} />
      <AppText variant="bodyStrong" align="center">
        Show this to the door reader
      </AppText>
      <Caption style={styles.countdown}>New code in {Math.ceil(remainingMs / 1000)} s</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
  track: {
    height: 5,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralFill,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.brand },
  countdown: { fontVariant: ['tabular-nums'] },
});
