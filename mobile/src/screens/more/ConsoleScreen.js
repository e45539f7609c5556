import { FactColumns } from '../../components/FactColumns';
import { BandScreen } from '../../components/layout/BandScreen';
import { MenuLink, MenuSection } from '../../components/MenuSection';
import { Panel } from '../../components/Panel';
import { userApi } from '../../features/users/userApi';
import { getPendingCountPill } from '../../features/users/userLabels';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';

const UNKNOWN_COUNTS = { residents: '–', team: '–', pending: '–' };

function UserCountsCard({ counts = UNKNOWN_COUNTS }) {
  const facts = [
    { label: 'Residents', value: counts.residents },
    { label: 'Team', value: counts.team },
    { label: 'To approve', value: counts.pending },
  ];
  return (
    <Panel>
      <FactColumns facts={facts} valueVariant="display" />
    </Panel>
  );
}

export function ConsoleScreen() {
  const building = useBuilding();
  const { data: counts, refetch } = useCachedQuery(userApi.endpoints.getUserCounts);
  return (
    <BandScreen
      overline={building.name}
      title="Manager console"
      topCards={<UserCountsCard counts={counts} />}
      onRefresh={refetch}
    >
      <MenuSection title="Community">
        <MenuLink
          routeName="Approvals"
          icon="account-clock-outline"
          title="Approvals"
          subtitle="New sign-ups"
          status={getPendingCountPill(counts)}
        />
        <MenuLink
          routeName="People"
          icon="account-group-outline"
          title="People"
          subtitle="Roles, units, codes and move-outs"
        />
        <MenuLink
          routeName="InviteStaff"
          icon="account-plus-outline"
          title="Invite staff"
          subtitle="Desk, maintenance or a manager"
        />
        <MenuLink
          routeName="Reports"
          icon="flag-outline"
          title="Reports"
          subtitle="Reported posts and listings"
        />
      </MenuSection>
      <MenuSection title="Doors">
        <MenuLink
          routeName="KeyCards"
          icon="card-account-details-outline"
          tone="info"
          title="Key cards"
          subtitle="Revoke or reissue"
        />
        <MenuLink
          routeName="Readers"
          icon="contactless-payment"
          tone="info"
          title="Door readers"
          subtitle="Add or remove a reader"
        />
        <MenuLink
          routeName="AccessLog"
          icon="door-open"
          tone="info"
          title="Access log"
          subtitle="Who opened which door"
        />
      </MenuSection>
      <MenuSection title="Building">
        <MenuLink
          routeName="BuildingSettings"
          icon="office-building-cog-outline"
          tone="success"
          title="Building settings"
          subtitle="Name, time zone and desk phone"
        />
        <MenuLink
          routeName="Units"
          icon="door"
          tone="success"
          title="Units"
          subtitle="Add, generate or import"
        />
        <MenuLink
          routeName="BuildingCharges"
          icon="receipt-text-outline"
          tone="success"
          title="Amenity charges"
          subtitle="Export a month for billing"
        />
        <MenuLink
          routeName="AuditLog"
          icon="clipboard-text-clock-outline"
          tone="success"
          title="Audit log"
          subtitle="What managers and staff did"
        />
      </MenuSection>
    </BandScreen>
  );
}
