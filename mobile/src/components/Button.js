import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressArea } from './PressArea';

const VARIANTS = {
  primary: { text: colors.inverseText, fill: colors.primary },
  tinted: tones.primary,
  neutral: { text: colors.text, fill: colors.neutralFill },
  dark: { text: colors.inverseText, fill: colors.darkSurface },
  darkRaised: { text: colors.inverseText, fill: colors.darkRaisedSurface },
  accent: { text: colors.text, fill: colors.accent },
  danger: { text: colors.inverseText, fill: tones.danger.text },
};

/** `isCompact` is for a button inside a row or a card. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...pressProps
}) {
  const { text, fill } = disabled ? tones.neutral : VARIANTS[variant];
  return (
    <PressArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
      {...pressProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={text} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 20 : 22} color={text} />}
      <AppText variant={isCompact ? 'control' : 'button'} color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
