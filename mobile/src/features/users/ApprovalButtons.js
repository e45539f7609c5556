import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/tokens';
import { useApproveUserMutation, useRejectUserMutation } from './userApi';

export function ApprovalButtons({ user, isCompact = false, onRejected }) {
  const [approveUser] = useApproveUserMutation();
  const [rejectUser] = useRejectUserMutation();
  const [runApproval, isApproving] = useAction(() => approveUser(user.id).unwrap(), {
    successMessage: `${user.name} is approved`,
    waitsForRefetch: true,
  });
  const [runRejection, isRejecting] = useAction(
    async () => {
      await rejectUser(user.id).unwrap();
      onRejected?.();
    },
    {
      successMessage: 'Sign-up rejected',
      confirmation: {
        title: 'Reject this sign-up?',
        message: `This deletes the account of ${user.name}. They can sign up again, for example with the right unit.`,
        confirmLabel: 'Reject sign-up',
        isDestructive: true,
      },
    },
  );

  return (
    <View style={styles.buttons}>
      <Button
        label="Reject"
        aria-label={`Reject ${user.name}`}
        variant="neutral"
        isCompact={isCompact}
        isBusy={isRejecting}
        onPress={runRejection}
        style={styles.rejectButton}
      />
      <Button
        label="Approve"
        aria-label={`Approve ${user.name}`}
        isCompact={isCompact}
        isBusy={isApproving}
        onPress={runApproval}
        style={styles.approveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rejectButton: { flexGrow: 1 },
  approveButton: { flexGrow: 3 },
});
