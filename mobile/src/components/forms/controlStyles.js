import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../styles/tokens';

/** The outline that every form control shares. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: tones.danger.text, boxShadow: `0 0 0 1px ${tones.danger.text}` },
});
