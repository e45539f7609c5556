import { StyleSheet } from 'react-native';
import { sizes, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { PressArea } from './PressArea';

/** A secondary action shown as text, such as "See all" or, with `tone="danger"`, "Cancel pass". */
export function TextButton({ label, tone = 'primary', style, ...pressProps }) {
  return (
    <PressArea style={[styles.button, pressProps.disabled && styles.disabled, style]} {...pressProps}>
      <AppText variant="control" color={tones[tone].text} align="center">
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
