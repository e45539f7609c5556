import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceAdapters } from '../hooks/useAppContext';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { colors, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { CameraArtwork } from './artwork/CameraArtwork';
import { ScrollContent } from './layout/ScrollContent';
import { EmptyState } from './states/EmptyState';

// The camera reports a code on every frame. It counts again only after it has been out of view this long.
const REPEAT_SCAN_DELAY_MS = 2000;

/** A QR viewfinder with its permission-denied state. It calls `onScan(text)` once for each code shown. */
export function CodeScanner({ hint, isPaused = false, onScan }) {
  const { scanner, systemSettings } = useDeviceAdapters();
  const isFocused = useIsFocused();
  const [hasPermission, setHasPermission] = useState(null);
  const lastScanRef = useRef({ text: null, time: 0 });

  useEffect(() => {
    scanner.requestPermission().then(setHasPermission);
  }, [scanner]);
  useForegroundEffect(() => scanner.hasPermission().then(setHasPermission));

  function handleScan(text) {
    const { text: lastText, time: lastTime } = lastScanRef.current;
    const isRepeat = text === lastText && Date.now() - lastTime < REPEAT_SCAN_DELAY_MS;
    if (isRepeat || !isPaused) {
      lastScanRef.current = { text, time: Date.now() };
    }
    if (!isRepeat && !isPaused) {
      onScan(text);
    }
  }

  if (hasPermission === false) {
    return (
      <ScrollContent>
        <EmptyState
          artwork={<CameraArtwork />}
          title="Camera access is off"
          hint="Allow the camera in Settings to scan codes."
          action={{ label: 'Open Settings', icon: 'cog-outline', onPress: systemSettings.openSettings }}
        />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.scanner}>
      {hasPermission && isFocused && <scanner.CameraPreview onScan={handleScan} />}
      <View style={styles.overlay}>
        <View style={styles.viewfinder} />
        <AppText variant="control" color={colors.inverseText} align="center" style={styles.hint}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.darkSurface, overflow: 'hidden' },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  viewfinder: {
    width: 240,
    height: 240,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkRaisedSurface,
  },
});
