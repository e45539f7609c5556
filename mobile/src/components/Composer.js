import { countCharacters } from '@fanlight/contracts/fields';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import { colors, radii, sizes, spacing, tones, typography } from '../styles/tokens';
import { Caption, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

const DISCARD_CONFIRMATION = {
  title: 'Discard what you wrote?',
  message: 'It has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

/** A text box with a send button, for a Screen's `footer`. The text is cleared only once `onSend(text)` resolves. */
export function Composer({ placeholder, maxLength, onSend }) {
  const [text, setText] = useState('');
  const [sendText, isSending] = useAction(async () => {
    await onSend(text.trim());
    // Keeps what was typed while the send was in flight.
    setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : currentText));
  });
  const isTooLong = text.length > maxLength && countCharacters(text.trim()) > maxLength;
  const hasDraft = text.trim() !== '' && !isSending;
  const canSend = hasDraft && !isTooLong;
  useLeaveConfirmation({ isEnabled: hasDraft, confirmation: DISCARD_CONFIRMATION });

  return (
    <>
      {isTooLong && (
        <Caption role="alert" color={tones.danger.text}>
          Use at most {maxLength} characters.
        </Caption>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color={canSend ? colors.inverseText : colors.primary}
          fill={canSend ? colors.primary : colors.primarySoft}
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
