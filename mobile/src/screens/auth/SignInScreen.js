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

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { data: building } = useGetPublicBuildingQuery();
  const [signIn] = useSignInMutation();
  const form = useSaveForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSave: async (credentials) => dispatch(startSession(await signIn(credentials).unwrap())),
  });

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
      <TextButton
        label="Forgot password?"
        onPress={() => navigation.navigate('EnterCode', { email: form.getValues('email') })}
        style={styles.forgotPassword}
      />
      <SubmitButton form={form} label="Sign in" />
      <View style={styles.signUp}>
        <AppText color={colors.secondaryText}>New to the building?</AppText>
        <TextButton label="Create an account" onPress={() => navigation.navigate('SignUp')} />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.md },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
