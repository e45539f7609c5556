import { hasStaffAccess } from '@fanlight/contracts/roles';
import { BandScreen } from '../../components/layout/BandScreen';
import { SetupChecklist } from '../../features/building/SetupChecklist';
import { homeApi } from '../../features/home/homeApi';
import { HomePlaceholder } from '../../features/home/HomePlaceholder';
import { LatestUpdates } from '../../features/home/LatestUpdates';
import { PersonalSections } from '../../features/home/PersonalSections';
import { ShortcutPanel } from '../../features/home/ShortcutPanel';
import { StaffSections } from '../../features/home/StaffSections';
import { KeyCardButton } from '../../features/keycards/KeyCardButton';
import { InboxButton } from '../../features/notifications/InboxButton';
import { formatUnit, ROLE_LABELS } from '../../features/people/peopleLabels';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { joinDetails } from '../../utils/textFormat';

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
  const [firstName] = user.name.split(/\s+/);
  const roleOrUnit = hasStaffAccess(user) ? ROLE_LABELS[user.role] : formatUnit(user.unitLabel);

  return (
    <BandScreen
      isTabRoot
      overline={joinDetails(user.building.name, roleOrUnit)}
      title={`Hello, ${firstName}`}
      action={<InboxButton unreadCount={query.data?.unreadNotificationCount} />}
      topCards={
        <>
          <KeyCardButton />
          <ShortcutPanel user={user} />
        </>
      }
      onRefresh={query.refetch}
    >
      {query.data ? <HomeSections home={query.data} /> : <HomePlaceholder query={query} />}
    </BandScreen>
  );
}
