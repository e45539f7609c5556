import { signUpSchema } from '@fanlight/contracts/accounts';
import { useDispatch } from 'react-redux';
import { useDiscardConfirmation } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useSignUpMutation } from '../../features/accounts/accountApi';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { AuthLayout } from '../../features/session/AuthLayout';
import { useGetPublicBuildingQuery } from '../../features/session/sessionApi';
import { startSession } from '../../features/session/sessionThunks';
import { useSaveForm } from '../../hooks/useSaveForm';

/** `params` holds the `name` and `email` of a rejected sign-up. */
export function SignUpScreen({ route }) {
  const dispatch = useDispatch();
  const { data: building } = useGetPublicBuildingQuery();
  const [signUp] = useSignUpMutation();
  const form = useSaveForm({
    schema: signUpSchema,
    defaultValues: { name: '', unit: '', email: '', password: '', ...route.params },
    onSave: async (values) => dispatch(startSession(await signUp(values).unwrap())),
  });
  useDiscardConfirmation(form);

  return (
    <AuthLayout
      hasBackButton
      isCompact
      title="Create your account"
      subtitle={`For residents of ${building?.name ?? 'the building'}.`}
    >
      <TextField
        form={form}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        nextField="unit"
      />
      <TextField
        form={form}
        name="unit"
        label="Unit number"
        placeholder="As it appears on your door"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="email"
      />
      <EmailField form={form} textContentType="username" nextField="password" />
      <NewPasswordField form={form} name="password" label="Password" />
      <SubmitButton form={form} label="Create account" />
    </AuthLayout>
  );
}
