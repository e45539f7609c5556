import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { KeyCardPanel } from '../../features/keycards/KeyCardPanel';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { AccessSection } from '../../features/users/AccessSection';
import { AccountSettingsSection } from '../../features/users/AccountSettingsSection';
import { ApprovalButtons } from '../../features/users/ApprovalButtons';
import { PersonSummary } from '../../features/users/PersonSummary';
import { UnitOccupancyNotice } from '../../features/users/UnitOccupancyNotice';
import { userApi, useReinstateUserMutation } from '../../features/users/userApi';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';

function ReinstateButton({ user }) {
  const [reinstateUser] = useReinstateUserMutation();
  const [runReinstatement, isReinstating] = useAction(() => reinstateUser(user.id).unwrap(), {
    successMessage: `${user.name} is reinstated`,
    confirmation: {
      title: 'Reinstate this account?',
      message: `${user.name} can sign in again and gets a new key card.`,
      confirmLabel: 'Reinstate account',
    },
  });
  return (
    <Button
      label="Reinstate"
      icon="account-reactivate-outline"
      isBusy={isReinstating}
      onPress={runReinstatement}
    />
  );
}

export function PersonScreen({ route }) {
  const closeScreen = useCloseScreen();
  const isOwnAccount = useCurrentUser().id === route.params.id;
  const query = useCachedQuery(userApi.endpoints.getUser, route.params.id);

  function renderFooter(user) {
    if (user.status === 'pending') {
      return <ApprovalButtons user={user} onRejected={closeScreen} />;
    }
    return user.status === 'suspended' && <ReinstateButton user={user} />;
  }

  return (
    <QueryScreen title="Account" query={query}>
      {(user) => (
        <Screen title={user.name} footer={renderFooter(user)}>
          <ScrollContent onRefresh={query.refetch}>
            <PersonSummary user={user} />
            {user.status === 'pending' && <UnitOccupancyNotice user={user} />}
            {user.role === 'resident' && user.status !== 'suspended' && !user.unitId && (
              <Notice
                tone="warning"
                message="A resident needs a unit for packages, requests and paid bookings."
              />
            )}
            {user.keyCard && <KeyCardPanel card={user.keyCard} />}
            <AccountSettingsSection user={user} />
            {!isOwnAccount && <AccessSection user={user} />}
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
