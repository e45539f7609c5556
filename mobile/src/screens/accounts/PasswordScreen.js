import { passwordChangeSchema } from '@fanlight/contracts/accounts';
import { StyleSheet, View } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { announceSuccess } from '../../components/toasts';
import { useChangePasswordMutation } from '../../features/accounts/accountApi';
import { NewPasswordField } from '../../features/accounts/NewPasswordField';
import { PadlockArtwork } from '../../features/accounts/PadlockArtwork';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

export function PasswordScreen() {
  const [changePassword] = useChangePasswordMutation();
  const closeScreen = useCloseScreen();
  const form = useSaveForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSave: (values) => changePassword(values).unwrap(),
    onSaved() {
      announceSuccess('Password changed');
      closeScreen();
    },
  });

  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <View style={styles.artwork}>
        <PadlockArtwork />
      </View>
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        hint="Forgot it? Ask a manager for a one-time code."
        nextField="newPassword"
      />
      <NewPasswordField form={form} name="newPassword" label="New password" />
      <Notice
        tone="neutral"
        icon="cellphone-lock"
        message="Your other phones are signed out, and your key card stops working on them."
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
});
