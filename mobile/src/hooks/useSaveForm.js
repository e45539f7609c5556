import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { normalizeError } from '../api/apiError';

/** A screen reader does not read a message that appears beside a field. */
function announceFieldMessages(messages) {
  AccessibilityInfo.announceForAccessibility(messages.join(' '));
}

function announceValidationErrors(errorsByName) {
  // The error of an array field is a sparse array of its items' errors.
  const errors = Object.values(errorsByName).flat().filter(Boolean);
  announceFieldMessages(errors.map((error) => error.message));
}

/**
 * A react-hook-form form validated by a contract `schema`.
 *
 * `onSave(values)` does the write. If it rejects, the fields keep their values: the server's field messages
 * appear beside them, and any other failure becomes `saveError`. Otherwise `onSaved(result)` runs.
 */
export function useSaveForm({ schema, defaultValues, onSave, onSaved }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const [saveError, setSaveError] = useState(null);
  // Refs, because a second tap or the navigation in `onSaved` can come before the next render.
  const isSavingRef = useRef(false);
  const savedValuesRef = useRef(null);

  function showError(apiError) {
    const fieldMessages = Object.entries(apiError.fields ?? {}).filter(([name]) => name in defaultValues);
    fieldMessages.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldMessages.length > 0) {
      announceFieldMessages(fieldMessages.map(([, message]) => message));
    } else {
      setSaveError(apiError);
    }
  }

  async function saveValues(values) {
    try {
      const result = await onSave(values);
      savedValuesRef.current = JSON.stringify(form.getValues());
      Keyboard.dismiss();
      onSaved?.(result);
    } catch (error) {
      showError(normalizeError(error));
    }
  }

  async function submitForm() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setSaveError(null);
    await form.handleSubmit(saveValues, announceValidationErrors)();
    isSavingRef.current = false;
  }

  return {
    ...form,
    submitForm,
    saveError,
    isSaving: form.formState.isSubmitting,
    isSaved: () => savedValuesRef.current === JSON.stringify(form.getValues()),
  };
}
