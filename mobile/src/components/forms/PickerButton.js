import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressArea } from '../PressArea';
import { controlStyles } from './controlStyles';

/** A control that looks like a field and opens a picker. It shows `text`, or `placeholder` when there is none. */
export function PickerButton({ label, icon, text, placeholder, isInvalid, onPress, style }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <PressArea
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={handlePress}
      style={[controlStyles.box, isInvalid && controlStyles.invalid, style]}
    >
      <Icon name={icon} size={20} color={colors.primary} />
      <AppText color={text ? colors.text : colors.secondaryText} style={styles.text}>
        {text ?? placeholder}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, paddingVertical: spacing.sm },
});
