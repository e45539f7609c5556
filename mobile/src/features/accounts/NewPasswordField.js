import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@fanlight/contracts/sessions';
import { PasswordField } from '../../components/forms/TextField';

/** The last field of its form, so the return key submits. */
export function NewPasswordField({ form, ...fieldProps }) {
  return (
    <PasswordField
      form={form}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
      {...fieldProps}
    />
  );
}
