import { passwordResetSchema } from '@fanlight/contracts/accounts';
import { useDispatch } from 'react-redux';
import { useDiscardConfirmation } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { EmailField, TextField } from '../../components/forms/TextField';
import { callPhoneNumber } from '../../components/links';
import { Notice } from '../../components/Notice';
import { useResetPasswordMutation } from '../../features/accounts/accountApi';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { AuthLayout } from '../../features/session/AuthLayout';
import { useGetPublicBuildingQuery } from '../../features/session/sessionApi';
import { startSession } from '../../features/session/sessionThunks';
import { useSaveForm } from '../../hooks/useSaveForm';

function CodeHelpNotice() {
  const deskPhone = useGetPublicBuildingQuery().data?.deskPhone;
  return (
    <Notice
      tone="primary"
      message="No code yet? A manager issues it to you. It is not sent by email."
      action={deskPhone && { label: 'Call the desk', onPress: () => callPhoneNumber(deskPhone) }}
    />
  );
}

export function EnterCodeScreen({ route }) {
  const dispatch = useDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useSaveForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params?.email ?? '', code: '', password: '' },
    onSave: async (values) => dispatch(startSession(await resetPassword(values).unwrap())),
  });
  useDiscardConfirmation(form);

  return (
    <AuthLayout hasBackButton isCompact title="Enter your code" subtitle="Use it to choose a new password.">
      <CodeHelpNotice />
      <EmailField form={form} textContentType="username" nextField="code" />
      <TextField
        form={form}
        name="code"
        label="One-time code"
        placeholder="XXXX-XXXX"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="password"
      />
      <NewPasswordField form={form} name="password" label="New password" />
      <SubmitButton form={form} label="Save and sign in" />
    </AuthLayout>
  );
}
