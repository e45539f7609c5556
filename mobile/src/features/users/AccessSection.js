import { ItemRow } from '../../components/ItemRow';
import { MenuLink, MenuSection } from '../../components/MenuSection';
import { useAction } from '../../hooks/useAction';
import { useSuspendUserMutation } from './userApi';

function SuspensionRow({ user }) {
  const [suspendUser] = useSuspendUserMutation();
  const [runSuspension, isSuspending] = useAction(() => suspendUser(user.id).unwrap(), {
    successMessage: `${user.name} is suspended`,
    confirmation: {
      title: 'Suspend this account?',
      message: `${user.name} is signed out at once. Their key card stops working and their expected visitors are cancelled.`,
      confirmLabel: 'Suspend account',
      isDestructive: true,
    },
  });
  return (
    <ItemRow
      icon="account-lock-outline"
      tone="danger"
      title="Suspend"
      subtitle={isSuspending ? 'Suspending…' : 'You can reinstate them later'}
      onPress={runSuspension}
    />
  );
}

/** The ways to end the access of an approved `user`. Renders nothing when none is left. */
export function AccessSection({ user }) {
  const canSuspend = user.status === 'active';
  const canMoveOut = user.status !== 'pending' && user.unitId !== null;
  if (!canSuspend && !canMoveOut) {
    return null;
  }
  return (
    <MenuSection title="End access">
      {canSuspend && <SuspensionRow user={user} />}
      {canMoveOut && (
        <MenuLink
          routeName="MoveOut"
          params={{ id: user.id }}
          icon="truck-outline"
          tone="danger"
          title="Move out"
          subtitle="See what will happen first"
        />
      )}
    </MenuSection>
  );
}
