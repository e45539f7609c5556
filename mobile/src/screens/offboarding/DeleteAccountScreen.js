import { accountDeletionSchema } from '@fanlight/contracts/offboarding';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/TextField';
import { ItemRow } from '../../components/ItemRow';
import { Notice } from '../../components/Notice';
import { useDeleteOwnAccountMutation } from '../../features/offboarding/offboardingApi';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { endSession } from '../../features/session/sessionThunks';
import { useSaveForm } from '../../hooks/useSaveForm';

const EFFECTS_BY_STATUS = {
  active: [
    {
      icon: 'key-remove',
      title: 'Your key card stops working',
      subtitle: 'You are signed out on every phone.',
    },
    {
      icon: 'calendar-remove-outline',
      title: 'Your plans are cancelled',
      subtitle: 'Visitor passes, RSVPs and listings go. Upcoming bookings are refunded.',
    },
    {
      icon: 'eraser',
      title: 'Your details are erased',
      subtitle: 'Your name, email, phone number, photos, posts and comments.',
    },
    {
      icon: 'forum-outline',
      tone: 'neutral',
      title: 'Messages and requests stay',
      subtitle: 'They show “Former resident” instead of your name.',
    },
  ],
  pending: [
    {
      icon: 'account-remove-outline',
      title: 'Your sign-up is withdrawn',
      subtitle: 'Management will no longer see it.',
    },
    {
      icon: 'eraser',
      title: 'Your details are erased',
      subtitle: 'You can sign up again later with the same email.',
    },
  ],
};

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const [deleteOwnAccount] = useDeleteOwnAccountMutation();
  const form = useSaveForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    onSave: (values) => deleteOwnAccount(values).unwrap(),
    onSaved: () => dispatch(endSession('deleted')),
  });

  return (
    <FormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
      offlineHint="Reconnect to delete your account"
    >
      <Notice tone="warning" message="Deleting your account cannot be undone." />
      <View>
        {EFFECTS_BY_STATUS[user.status].map((effect) => (
          <ItemRow key={effect.title} isExpanded {...effect} />
        ))}
      </View>
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint="Enter it to confirm that this is you."
        returnKeyType="done"
      />
    </FormScreen>
  );
}
