import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing, tones } from '../../styles/tokens';

function PromoCode({ promoCode }) {
  const [copyCode] = useAction(() => setStringAsync(promoCode), { successMessage: 'Code copied' });
  return (
    <View style={styles.codeRow}>
      <View style={styles.codeText}>
        <Caption>Promo code</Caption>
        <AppText selectable variant="heading" style={styles.code}>
          {promoCode}
        </AppText>
      </View>
      <Button
        isCompact
        label="Copy"
        aria-label="Copy code"
        icon="content-copy"
        variant="dark"
        onPress={copyCode}
      />
    </View>
  );
}

/** With neither a deal nor a promo code it shows `placeholder`, or renders nothing. */
export function DealCoupon({ dealText, promoCode, placeholder }) {
  const building = useBuilding();
  const isEmpty = !dealText && !promoCode;
  if (isEmpty && !placeholder) {
    return null;
  }
  return (
    <View style={styles.coupon}>
      <AppText variant="captionStrong" color={colors.primary}>
        For residents of {building.name}
      </AppText>
      {isEmpty && <AppText color={tones.neutral.text}>{placeholder}</AppText>}
      {dealText !== '' && <AppText variant="title">{dealText}</AppText>}
      {Boolean(promoCode) && <PromoCode promoCode={promoCode} />}
    </View>
  );
}

const styles = StyleSheet.create({
  coupon: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  codeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  codeText: { flex: 1 },
  code: { letterSpacing: 1.5 },
});
