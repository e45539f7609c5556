import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { QrCode } from '../../components/QrCode';
import { spacing } from '../../styles/tokens';
import { formatPassCode } from './visitorLabels';

// Six digits fit the smallest QR version.
const QR_MODULE_COUNT = 21;

export function PassCode({ passCode }) {
  return (
    <View style={styles.container}>
      <QrCode value={passCode} size={232} moduleCount={QR_MODULE_COUNT} label="Pass QR code" />
      <Caption>Pass code</Caption>
      <AppText variant="code" maxFontSizeMultiplier={1.2}>
        {formatPassCode(passCode)}
      </AppText>
      <Caption>Show it at the front desk</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
});
