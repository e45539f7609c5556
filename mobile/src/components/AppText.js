import { Text } from 'react-native';
import { colors, typography } from '../styles/tokens';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live` for the platform.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

export function Caption(textProps) {
  return <AppText variant="caption" color={colors.secondaryText} {...textProps} />;
}
