import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CallDeskButton } from '../../components/CallDeskButton';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { StepList } from '../../components/StepList';
import { TextButton } from '../../components/TextButton';
import { listPendingSteps, listRejectedSteps } from '../../features/accounts/approvalSteps';
import { useSignOut } from '../../features/accounts/useSignOut';
import { AuthLayout } from '../../features/session/AuthLayout';
import { sessionApi } from '../../features/session/sessionApi';
import { selectRejectedUser, useCurrentUser } from '../../features/session/sessionSlice';
import { useBuilding } from '../../hooks/useAppContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { spacing } from '../../styles/tokens';

// A pending account cannot open a socket.
const POLLING_INTERVAL_MS = 5000;

function PendingSignUp({ navigation }) {
  const user = useCurrentUser();
  const building = useBuilding();
  const signOut = useSignOut();
  // The first response that is not 403 stores an active user, which makes the navigator open Home.
  const { refetch } = sessionApi.useGetCurrentUserQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  useForegroundEffect(refetch);

  return (
    <AuthLayout title="Waiting for approval" subtitle={`Management at ${building.name} has your sign-up.`}>
      <OfflineBanner hint="We will check when you reconnect" isInset />
      <StepList steps={listPendingSteps(user)} />
      <View style={styles.actions}>
        {building.deskPhone && <CallDeskButton deskPhone={building.deskPhone} />}
        <View style={styles.links}>
          <TextButton label="Sign out" tone="neutral" onPress={signOut} />
          <TextButton
            label="Delete my account"
            tone="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </View>
    </AuthLayout>
  );
}

function RejectedSignUp({ user, navigation }) {
  const { name, email, building } = user;
  return (
    <AuthLayout title="Sign-up not approved" subtitle={`Management at ${building.name} can tell you why.`}>
      <StepList steps={listRejectedSteps(user)} />
      <View style={styles.actions}>
        <Button label="Sign up again" onPress={() => navigation.navigate('SignUp', { name, email })} />
        {building.deskPhone && <CallDeskButton deskPhone={building.deskPhone} />}
        <TextButton label="Go to sign in" tone="neutral" onPress={() => navigation.replace('SignIn')} />
      </View>
    </AuthLayout>
  );
}

export function WaitingScreen({ navigation }) {
  const rejectedUser = useSelector(selectRejectedUser);
  if (rejectedUser) {
    return <RejectedSignUp user={rejectedUser} navigation={navigation} />;
  }
  return <PendingSignUp navigation={navigation} />;
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
