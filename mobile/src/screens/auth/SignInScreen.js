import { signInSchema } from '@fanlight/contracts/sessions';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { TextButton } from '../../components/TextButton';
import { AuthLayout } from '../../features/session/AuthLayout';
import { useGetPublicBuildingQuery, useSignInMutation } from '../../features/session/sessionApi';
import { SessionEndNotice } from '../../features/session/SessionEndNotice';
import { startSession } from '../../features/session/sessionThunks';
import { useSaveForm } from '../../hooks/useSaveForm';
import { colors, spacing } from '../../styles/tokens';

function LinkPrompt({ question, ...buttonProps }) {
  return (
    <View style={styles.linkPrompt}>
      <AppText color={colors.secondaryText}>{question}</AppText>
      <TextButton {...buttonProps} />
    </View>
  );
}

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { data: building } = useGetPublicBuildingQuery();
  const [signIn] = useSignInMutation();
  const form = useSaveForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSave: async (credentials) => dispatch(startSession(await signIn(credentials).unwrap())),
  });
  const openCodeForm = () => navigation.navigate('EnterCode', { email: form.getValues('email') });

  return (
    <AuthLayout title="Welcome home" subtitle={`Sign in to ${building?.name ?? 'your building'}.`}>
      {!form.formState.isSubmitted && <SessionEndNotice />}
      <EmailField form={form} textContentType="username" nextField="password" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <TextButton label="Forgot password?" onPress={openCodeForm} style={styles.forgotPassword} />
      <SubmitButton form={form} label="Sign in" />
      <View>
        <LinkPrompt
          question="New to the building?"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
        <LinkPrompt question="Joining the team?" label="Use a one-time code" onPress={openCodeForm} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.md },
  linkPrompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
