import { formatMoney } from '@fanlight/contracts/money';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';

function Total({ label, cents, variant = 'heading', color = colors.inverseText, style }) {
  const { currency } = useBuilding();
  return (
    <View accessible style={style}>
      <Caption color={colors.inverseSecondaryText}>{label}</Caption>
      <AppText variant={variant} color={color}>
        {formatMoney(cents, currency)}
      </AppText>
    </View>
  );
}

export function MonthTotals({ totals }) {
  return (
    <Panel style={styles.panel}>
      <Total
        label="To bill"
        cents={totals.netCents}
        variant="display"
        color={colors.accent}
        style={styles.netTotal}
      />
      <Total label="Charged" cents={totals.chargedCents} />
      <Total label="Refunded" cents={totals.refundedCents} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    backgroundColor: colors.darkSurface,
  },
  netTotal: { flexGrow: 1 },
});
