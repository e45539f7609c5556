import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { SetupChecklist } from '../../features/building/SetupChecklist';
import { GreetingBand } from '../../features/home/GreetingBand';
import { homeApi } from '../../features/home/homeApi';
import { HomeFrame } from '../../features/home/HomeFrame';
import { HomePlaceholder } from '../../features/home/HomePlaceholder';
import { LatestUpdates } from '../../features/home/LatestUpdates';
import { PersonalSections } from '../../features/home/PersonalSections';
import { ShortcutPanel } from '../../features/home/ShortcutPanel';
import { StaffSections } from '../../features/home/StaffSections';
import { KeyCardButton } from '../../features/keycards/KeyCardButton';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { radii } from '../../styles/tokens';

function HomeSections({ home: { updates, personal, desk, management } }) {
  return (
    <>
      {management?.setupChecklist && <SetupChecklist checklist={management.setupChecklist} />}
      {desk && <StaffSections desk={desk} management={management} />}
      <LatestUpdates updates={updates} />
      {personal && <PersonalSections personal={personal} dayTitle={desk ? 'Your day' : 'Today'} />}
    </>
  );
}

export function HomeTabScreen() {
  const user = useCurrentUser();
  // Home stays mounted, and the building's counts change with no event to announce it.
  const query = useCachedQuery(homeApi.endpoints.getHome, undefined, { staleAfterMs: 0 });

  return (
    <HomeFrame
      band={<GreetingBand user={user} unreadCount={query.data?.unreadNotificationCount} />}
      onRefresh={query.refetch}
    >
      <KeyCardButton />
      <ShortcutPanel user={user} />
      <OfflineBanner style={styles.offlineBanner} />
      {query.data ? <HomeSections home={query.data} /> : <HomePlaceholder query={query} />}
    </HomeFrame>
  );
}

const styles = StyleSheet.create({
  offlineBanner: { borderRadius: radii.control },
});
