import { hasStaffAccess } from '@fanlight/contracts/roles';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { DeskPackageRow } from '../../features/packages/DeskPackageRow';
import { packageApi } from '../../features/packages/packageApi';
import { PackageArtwork } from '../../features/packages/PackageArtwork';
import { PackageRow } from '../../features/packages/PackageRow';
import { PickupBanner } from '../../features/packages/PickupBanner';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import { formatDayLabel } from '../../utils/timeFormat';

// The desk keeps this screen open while colleagues log packages. A notification refreshes a resident's list.
const DESK_POLLING_INTERVAL_MS = 30_000;

function describeEmptyList(status, isStaff) {
  const artwork = <PackageArtwork />;
  if (status === 'collected') {
    return { artwork, title: 'Nothing collected yet', hint: 'Collected packages will be listed here.' };
  }
  const hint = isStaff ? 'Log a delivery and its residents are told.' : 'We will tell you when one arrives.';
  return { artwork, title: 'No packages waiting', hint };
}

function renderDeskPackage(parcel) {
  return <DeskPackageRow parcel={parcel} />;
}

function renderOwnPackage(parcel) {
  return <PackageRow parcel={parcel} />;
}

export function PackagesScreen({ navigation }) {
  const isStaff = hasStaffAccess(useCurrentUser());
  const { timeZone } = useBuilding();
  const [status, setStatus] = useState('waiting');
  const [search, setSearch] = useState('');
  const list = useCachedList(
    packageApi.endpoints.listPackages,
    { status, search },
    { pollingInterval: isStaff ? DESK_POLLING_INTERVAL_MS : 0 },
  );
  const getDayTitle = useCallback(
    (parcel) => formatDayLabel(parcel.collectedAt ?? parcel.createdAt, timeZone),
    [timeZone],
  );
  const counts = useLastDefinedValue(list.firstPage?.counts);
  // The counts cover every package, so they would contradict search results.
  const { waiting, collectedToday } = counts && !search ? counts : {};
  const statusOptions = [
    { value: 'waiting', label: 'Waiting', count: waiting },
    { value: 'collected', label: 'Collected', count: collectedToday > 0 && `${collectedToday} today` },
  ];

  return (
    <Screen
      title="Packages"
      headerContent={
        <>
          {isStaff && <SearchField placeholder="Unit, name or carrier" onSearch={setSearch} />}
          <FilterPills options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      footer={
        isStaff && (
          <Button label="Log a package" icon="plus" onPress={() => navigation.navigate('PackageForm')} />
        )
      }
    >
      <PagedList
        key={status}
        list={list}
        renderItem={isStaff ? renderDeskPackage : renderOwnPackage}
        getSectionTitle={isStaff ? getDayTitle : undefined}
        header={!isStaff && status === 'waiting' && waiting > 0 && <PickupBanner packageCount={waiting} />}
        empty={search ? describeEmptySearch(search) : describeEmptyList(status, isStaff)}
      />
    </Screen>
  );
}
