import { isAfter } from 'date-fns';
import { useCallback, useState } from 'react';
import { DoorArtwork } from '../../components/artwork/DoorArtwork';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { DeskVisitorRow } from '../../features/visitors/DeskVisitorRow';
import { visitorApi } from '../../features/visitors/visitorApi';
import { useCachedList } from '../../hooks/useCachedQuery';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';

// The desk keeps this screen open all shift while residents add passes.
const POLLING_INTERVAL_MS = 20_000;

const EMPTY_TEXTS_BY_STATUS = {
  expected: { title: 'No one is expected', hint: 'Passes appear as residents add them.' },
  checked_in: { title: 'No check-ins yet', hint: 'Visitors you check in today are listed here.' },
  all: { title: 'No visitors today', hint: 'Passes appear as residents add them.' },
};

function renderVisitor(visitor) {
  return <DeskVisitorRow visitor={visitor} />;
}

export function VisitorDeskScreen({ navigation }) {
  const [status, setStatus] = useState('expected');
  const [search, setSearch] = useState('');
  const now = useCurrentTime(POLLING_INTERVAL_MS);
  // A search covers every status, so that the desk can tell a visitor why a code does not work.
  const listedStatus = search ? 'all' : status;
  const list = useCachedList(
    visitorApi.endpoints.listDeskVisitors,
    { status: listedStatus, search },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const getDueTitle = useCallback(
    (visitor) => (isAfter(visitor.windowStart, now) ? 'Later today' : 'Due now'),
    [now],
  );
  const counts = useLastDefinedValue(list.firstPage?.counts);
  const statusOptions = [
    { value: 'expected', label: 'Expected', count: counts?.expected },
    { value: 'checked_in', label: 'Checked in', count: counts?.checkedIn },
    { value: 'all', label: 'All' },
  ];

  return (
    <Screen
      title="Visitor desk"
      headerAction={<TextButton label="Add walk-in" onPress={() => navigation.navigate('WalkInForm')} />}
      headerContent={
        <>
          <SearchField placeholder="Code, name or unit" onSearch={setSearch} />
          {!search && <FilterPills options={statusOptions} value={status} onChange={setStatus} />}
        </>
      }
      footer={
        <Button
          label="Scan a pass"
          icon="qrcode-scan"
          variant="dark"
          onPress={() => navigation.navigate('ScanPass')}
        />
      }
    >
      <PagedList
        key={listedStatus}
        list={list}
        renderItem={renderVisitor}
        getSectionTitle={listedStatus === 'expected' ? getDueTitle : undefined}
        empty={
          search
            ? describeEmptySearch(search)
            : { ...EMPTY_TEXTS_BY_STATUS[status], artwork: <DoorArtwork /> }
        }
      />
    </Screen>
  );
}
