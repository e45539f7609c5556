import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, spacing, typography } from '../../styles/tokens';
import { MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { controlStyles } from './controlStyles';

/** An outlined TextInput that belongs to no form. */
export function TextBox({ icon, trailing, isInvalid = false, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[controlStyles.box, isFocused && controlStyles.active, isInvalid && controlStyles.invalid]}>
      {icon && <Icon name={icon} color={colors.secondaryText} />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: {
    minHeight: 108,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -spacing.md },
});
