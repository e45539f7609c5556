import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isTransientError } from '../../api/apiError';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** The button of a `useSaveForm` form. After a failed save it shows the reason and offers a retry. */
export function SubmitButton({ form, label, ...buttonProps }) {
  const { saveError } = form;

  useEffect(() => {
    if (saveError) {
      AccessibilityInfo.announceForAccessibility(saveError.message);
    }
  }, [saveError]);

  return (
    <>
      {saveError && <Notice tone="danger" message={saveError.message} />}
      <Button
        label={saveError && isTransientError(saveError) ? 'Try again' : label}
        isBusy={form.isSaving}
        onPress={form.submitForm}
        {...buttonProps}
      />
    </>
  );
}
