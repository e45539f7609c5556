import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { QrCode } from '../../components/QrCode';
import { spacing } from '../../styles/tokens';
import { formatPassCode } from './visitorLabels';

// Six digits fit the smallest QR version.
const QR_MODULE_COUNT = 21;

export function PassQrCode({ passCode, size }) {
  return <QrCode value={passCode} size={size} moduleCount={QR_MODULE_COUNT} label="Pass QR code" />;
}

export function PassCode({ passCode, hint = 'Show it at the front desk' }) {
  return (
    <View style={styles.container}>
      <PassQrCode passCode={passCode} size={232} />
      <Caption>Pass code</Caption>
      <AppText variant="code" maxFontSizeMultiplier={1.2}>
        {formatPassCode(passCode)}
      </AppText>
      <Caption align="center">{hint}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
});
