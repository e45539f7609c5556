import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { callPhoneNumber } from '../../components/links';
import { TextButton } from '../../components/TextButton';
import { ApprovalSteps } from '../../features/accounts/ApprovalSteps';
import { useSignOut } from '../../features/accounts/useSignOut';
import { AuthLayout } from '../../features/session/AuthLayout';
import { sessionApi } from '../../features/session/sessionApi';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useBuilding } from '../../hooks/useAppContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { radii, spacing } from '../../styles/tokens';

// A pending account cannot open a socket.
const POLLING_INTERVAL_MS = 5000;

export function WaitingScreen({ navigation }) {
  const user = useCurrentUser();
  const building = useBuilding();
  const signOut = useSignOut();
  // The first response that is not 403 stores an active user, which makes the navigator open Home.
  const { refetch } = sessionApi.useGetCurrentUserQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  useForegroundEffect(refetch);

  return (
    <AuthLayout title="Waiting for approval" subtitle={`Management at ${building.name} has your sign-up.`}>
      <OfflineBanner hint="We will check when you reconnect" style={styles.offlineBanner} />
      <ApprovalSteps user={user} />
      <View style={styles.actions}>
        {building.deskPhone && (
          <Button
            label="Call the front desk"
            icon="phone-outline"
            variant="tinted"
            onPress={() => callPhoneNumber(building.deskPhone)}
          />
        )}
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

const styles = StyleSheet.create({
  offlineBanner: { borderRadius: radii.control },
  actions: { marginTop: 'auto', gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xxl },
});
