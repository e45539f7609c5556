import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useAction } from '../../hooks/useAction';
import { colors, spacing } from '../../styles/tokens';
import { DashedDivider } from './DashedDivider';
import { PassQrCode } from './PassCode';
import { formatPassCode } from './visitorLabels';
import { VisitorRow } from './VisitorRow';

/** An expected visitor with the code that they need. */
export function UpcomingPassCard({ visitor }) {
  const [copyCode] = useAction(() => setStringAsync(visitor.passCode), { successMessage: 'Code copied' });
  return (
    <Panel style={styles.card}>
      <VisitorRow visitor={visitor} />
      <DashedDivider />
      <View style={styles.codeRow}>
        <PassQrCode passCode={visitor.passCode} size={84} />
        <View accessible style={styles.code}>
          <Caption>Pass code</Caption>
          <AppText variant="display" adjustsFontSizeToFit numberOfLines={1} style={styles.digits}>
            {formatPassCode(visitor.passCode)}
          </AppText>
        </View>
        <IconButton
          icon="content-copy"
          iconSize={20}
          label={`Copy the code of ${visitor.name}`}
          color={colors.primary}
          fill={colors.primaryTint}
          onPress={copyCode}
        />
      </View>
      {visitor.note && (
        <Notice tone="neutral" icon="note-text-outline" message={visitor.note} style={styles.note} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  // The negative margin offsets the QR code's quiet zone.
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: -spacing.md },
  code: { flex: 1 },
  digits: { letterSpacing: 1 },
  note: { marginBottom: spacing.md },
});
