import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/tokens';

/** Shared by the ballot and the results, so that an option keeps its shape after the vote. */
export const pollOptionStyles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  chosenOption: { borderColor: colors.brand },
  text: { flexShrink: 1 },
});
