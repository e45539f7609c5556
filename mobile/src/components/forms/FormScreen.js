import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { colors, spacing } from '../../styles/tokens';
import { OfflineBanner } from '../layout/OfflineBanner';
import { ScreenFooter } from '../layout/ScreenFrame';
import { ScreenHeader } from '../layout/ScreenHeader';
import { InvalidFieldsContext, useScrollToInvalidField } from './invalidFieldScrolling';
import { SubmitButton } from './SubmitButton';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen of an edited, unsaved `form` is left. */
export function useDiscardConfirmation(form) {
  useLeaveConfirmation({
    isEnabled: form.formState.isDirty,
    confirmation: DISCARD_CONFIRMATION,
    canSkip: form.isSaved,
  });
}

/** A screen for a `useSaveForm` form. The focused field and the button stay above the keyboard. */
export function FormScreen({
  title,
  headerAction,
  form,
  submitLabel,
  submitVariant,
  offlineHint = 'Reconnect to save',
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { invalidFields, scrollViewRef, contentRef } = useScrollToInvalidField(form.formState.submitCount);
  useDiscardConfirmation(form);

  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} action={headerAction} />
      <OfflineBanner hint={offlineHint} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
        </ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  fields: { gap: spacing.lg, padding: spacing.lg },
});
