import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/tokens';
import { AppText, Caption } from './AppText';

/** Values side by side, each above its label. `facts` is `[{ label, value }]`; a null value is left out. */
export function FactColumns({ facts, valueVariant = 'heading' }) {
  return (
    <View style={styles.row}>
      {facts
        .filter((fact) => fact.value !== null)
        .map(({ label, value }, index) => (
          <View key={label} accessible style={[styles.column, index > 0 && styles.dividedColumn]}>
            <AppText variant={valueVariant} align="center" maxFontSizeMultiplier={1.3}>
              {value}
            </AppText>
            <Caption align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Caption>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.lg },
  column: { flex: 1, paddingHorizontal: spacing.xs },
  dividedColumn: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.border },
});
