import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/tokens';
import { AppText, Caption } from './AppText';
import { IconCircle } from './IconCircle';

function StepListItem({ icon, tone, title, detail, isLast }) {
  return (
    <View accessible role="listitem" style={[styles.step, !isLast && styles.connectedStep]}>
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

/** The stages of a process, joined by a line. `steps` is `[{ icon, tone, title, detail }]`. */
export function StepList({ steps }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepListItem key={step.title} isLast={index === steps.length - 1} {...step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  connectedStep: { minHeight: 76 },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.md },
});
