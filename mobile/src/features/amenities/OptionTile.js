import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressArea } from '../../components/PressArea';
import { colors, fonts, radii, tones } from '../../styles/tokens';

const VARIANTS = {
  plain: { title: colors.text, caption: colors.secondaryText, fill: colors.surface, border: colors.border },
  selected: { title: colors.inverseText, fill: colors.primary },
  muted: { title: tones.neutral.text, fill: tones.neutral.fill },
  disabled: { title: colors.icon, caption: tones.neutral.text, fill: tones.neutral.fill },
  success: { title: tones.success.text, fill: tones.success.fill },
};

/** A day of the day strip, or a slot of the slot grid. */
export function OptionTile({ title, caption, variant, style, ...pressProps }) {
  const palette = VARIANTS[variant];
  return (
    <PressArea
      aria-label={`${title}, ${caption}`}
      aria-selected={variant === 'selected'}
      disabled={variant === 'disabled'}
      style={[
        styles.tile,
        { backgroundColor: palette.fill, borderColor: palette.border ?? palette.fill },
        style,
      ]}
      {...pressProps}
    >
      <AppText color={palette.title} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color={palette.caption ?? palette.title} align="center" style={styles.caption}>
        {caption}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', paddingVertical: 10, borderWidth: 1, borderRadius: radii.control },
  title: { fontFamily: fonts.bold },
  caption: { fontFamily: fonts.regular },
});
