import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../styles/tokens';

const QUIET_ZONE_MODULE_COUNT = 4;

/** A dark-on-white code. `size` includes the quiet zone, and `moduleCount` is the modules on a side for `value`. */
export function QrCode({ value, size, moduleCount, label }) {
  const quietZoneSize = (size * QUIET_ZONE_MODULE_COUNT) / (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT);
  return (
    <View accessible role="img" aria-label={label} style={[styles.quietZone, { padding: quietZoneSize }]}>
      <QRCode
        value={value}
        size={size - 2 * quietZoneSize}
        color={colors.text}
        backgroundColor={colors.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { backgroundColor: colors.surface },
});
