import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit } from '../people/peopleLabels';

function ApprovalStep({ icon, tone, title, detail, isLast = false }) {
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <IconCircle icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

export function ApprovalSteps({ user }) {
  return (
    <View>
      <ApprovalStep
        icon="check-bold"
        tone="success"
        title="Account created"
        detail={joinDetails(formatUnit(user.unitLabel), user.email)}
      />
      <ApprovalStep
        icon="account-clock-outline"
        tone="warning"
        title="A manager checks your unit"
        detail="They have been notified"
      />
      <ApprovalStep
        isLast
        icon="key-outline"
        tone="neutral"
        title="Your key card is issued"
        detail="The app then opens by itself"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 76, flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.lg },
});
