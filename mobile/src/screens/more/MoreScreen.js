import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { ItemRow } from '../../components/ItemRow';
import { BandScreen } from '../../components/layout/BandScreen';
import { callPhoneNumber } from '../../components/links';
import { MenuLink, MenuSection } from '../../components/MenuSection';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { CurrentUserCard } from '../../features/accounts/CurrentUserCard';
import { useSignOut } from '../../features/accounts/useSignOut';
import { sessionApi } from '../../features/session/sessionApi';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { userApi } from '../../features/users/userApi';
import { getPendingCountPill } from '../../features/users/userLabels';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';

function ConsoleLink() {
  const { data: counts } = useCachedQuery(userApi.endpoints.getUserCounts);
  return (
    <RowGroup>
      <MenuLink
        routeName="Console"
        icon="shield-account-outline"
        title="Manager console"
        subtitle="People, doors, settings"
        status={getPendingCountPill(counts)}
      />
    </RowGroup>
  );
}

function FrontDeskSection() {
  return (
    <MenuSection title="Front desk">
      <MenuLink routeName="VisitorDesk" icon="account-check-outline" tone="info" title="Visitor desk" />
      <MenuLink routeName="Packages" icon="package-variant-closed" tone="info" title="Packages" />
      <MenuLink
        routeName="ResidentLookup"
        icon="account-search-outline"
        tone="info"
        title="Resident lookup"
      />
      <MenuLink routeName="DayBookings" icon="calendar-today-outline" tone="info" title="Today’s bookings" />
      <MenuLink routeName="ScanKeyCard" icon="qrcode-scan" tone="info" title="Scan a key card" />
    </MenuSection>
  );
}

function PersonalSection({ user }) {
  return (
    <MenuSection title={user.unitId ? 'My home' : 'For me'}>
      <MenuLink routeName="KeyCard" icon="key-outline" title="Key card" />
      <MenuLink routeName="Visitors" icon="account-multiple-plus-outline" title="My visitors" />
      {!hasStaffAccess(user) && (
        <MenuLink routeName="Packages" icon="package-variant-closed" title="My packages" />
      )}
      <MenuLink routeName="Bookings" icon="calendar-check-outline" title="My bookings" />
      {user.unitId && <MenuLink routeName="Charges" icon="receipt-text-outline" title="My charges" />}
    </MenuSection>
  );
}

function BuildingSection() {
  const { deskPhone } = useBuilding();
  return (
    <MenuSection title="Building">
      <MenuLink routeName="Updates" icon="bullhorn-outline" tone="warning" title="Updates" />
      <MenuLink routeName="Inbox" icon="bell-outline" tone="warning" title="Notifications" />
      {deskPhone && (
        <ItemRow
          icon="phone-outline"
          tone="success"
          title="Call the front desk"
          subtitle={deskPhone}
          onPress={() => callPhoneNumber(deskPhone)}
        />
      )}
    </MenuSection>
  );
}

function SettingsSection() {
  const signOut = useSignOut();
  return (
    <MenuSection title="Settings">
      <MenuLink
        routeName="NotificationSettings"
        icon="bell-cog-outline"
        tone="neutral"
        title="Notification settings"
      />
      <MenuLink routeName="Password" icon="lock-outline" tone="neutral" title="Change password" />
      <MenuLink
        routeName="BlockedPeople"
        icon="account-cancel-outline"
        tone="neutral"
        title="Blocked people"
      />
      <ItemRow icon="logout" tone="neutral" title="Sign out" trailing={null} onPress={signOut} />
    </MenuSection>
  );
}

export function MoreScreen({ navigation }) {
  const user = useCurrentUser();
  const [fetchCurrentUser] = sessionApi.useLazyGetCurrentUserQuery();
  return (
    <BandScreen
      isTabRoot
      overline={user.building.name}
      title="More"
      topCards={<CurrentUserCard user={user} />}
      onRefresh={fetchCurrentUser}
    >
      {isManager(user) && <ConsoleLink />}
      {hasStaffAccess(user) && <FrontDeskSection />}
      <PersonalSection user={user} />
      <BuildingSection />
      <SettingsSection />
      <TextButton
        label="Delete my account"
        tone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </BandScreen>
  );
}
