import { ONE_TIME_CODE_LIFETIME_HOURS } from '@fanlight/contracts/accounts';
import { STAFF_ROLES } from '@fanlight/contracts/roles';
import { invitationSchema } from '@fanlight/contracts/users';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { EmailField, TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { PeopleArtwork } from '../../features/users/PeopleArtwork';
import { useInviteUserMutation } from '../../features/users/userApi';
import { getRoleOption } from '../../features/users/userLabels';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const STAFF_ROLE_OPTIONS = STAFF_ROLES.map(getRoleOption);

export function InviteStaffScreen() {
  const replaceScreen = useReplaceScreen();
  const [inviteUser] = useInviteUserMutation();
  const form = useSaveForm({
    schema: invitationSchema,
    defaultValues: { name: '', email: '', role: 'staff' },
    onSave: (values) => inviteUser(values).unwrap(),
    onSaved: (issuedCode) => replaceScreen('IssuedCode', issuedCode),
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen title="Invite staff" form={form} submitLabel="Create invitation">
      <View style={styles.artwork}>
        <PeopleArtwork size={132} />
      </View>
      <TextField
        form={form}
        name="name"
        label="Full name"
        autoComplete="off"
        autoCapitalize="words"
        nextField="email"
      />
      <EmailField form={form} autoComplete="off" hint="They sign in with it." returnKeyType="done" />
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        options={STAFF_ROLE_OPTIONS}
        hint={getRoleOption(role).description}
      />
      <Notice
        tone="neutral"
        message={`No email is sent. You get a code to give them, which works once within ${ONE_TIME_CODE_LIFETIME_HOURS} hours.`}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
});
