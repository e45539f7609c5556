import { setStringAsync } from 'expo-clipboard';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/artwork/Logo';
import { Button } from '../../components/Button';
import { BrandBand } from '../../components/layout/BrandBand';
import { useAction } from '../../hooks/useAction';
import { useBuilding, useDeviceAdapters } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { formatInZone } from '../../utils/timeFormat';
import { PassCode } from './PassCode';

const IMAGE_WIDTH = 360;
// The image is read on a later day, so it names dates instead of "Today".
const WINDOW_PATTERN = 'EEE, MMM d, h:mm a';

/** Rendered off screen, only to be captured. */
function PassImage({ ref, visitor }) {
  const building = useBuilding();
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <BrandBand style={styles.band}>
          <View style={styles.building}>
            <Logo width={28} color={colors.inverseText} />
            <AppText variant="bodyStrong" color={colors.inverseText}>
              {building.name}
            </AppText>
          </View>
          <AppText variant="display" color={colors.inverseText}>
            {visitor.name}
          </AppText>
          <AppText color={colors.inverseText}>
            From {formatInZone(visitor.windowStart, building.timeZone, WINDOW_PATTERN)}
            {'\n'}
            Until {formatInZone(visitor.windowEnd, building.timeZone, WINDOW_PATTERN)}
          </AppText>
        </BrandBand>
        <PassCode passCode={visitor.passCode} />
      </View>
    </View>
  );
}

export function SharePassButtons({ visitor }) {
  const { sharing } = useDeviceAdapters();
  const imageRef = useRef(null);
  const [copyCode] = useAction(() => setStringAsync(visitor.passCode), { successMessage: 'Code copied' });
  const [sharePass, isSharing] = useAction(async () => {
    const uri = await captureRef(imageRef, { format: 'png', fileName: 'visitor-pass' });
    await sharing.shareFile({ uri, mimeType: 'image/png', title: 'Visitor pass' });
  });

  return (
    <View style={styles.buttons}>
      <PassImage ref={imageRef} visitor={visitor} />
      <Button label="Copy" aria-label="Copy code" icon="content-copy" variant="tinted" onPress={copyCode} />
      <Button
        label="Share pass"
        icon="export-variant"
        isBusy={isSharing}
        onPress={sharePass}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
  offScreen: { position: 'absolute', bottom: 0, left: -4 * IMAGE_WIDTH },
  image: { width: IMAGE_WIDTH, paddingBottom: spacing.xxl, backgroundColor: colors.surface },
  band: { gap: spacing.xs, padding: spacing.xl },
  building: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
});
