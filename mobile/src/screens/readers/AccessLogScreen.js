import { useCallback, useState } from 'react';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { describeEmptySearch, PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { TextButton } from '../../components/TextButton';
import { AccessEventRow } from '../../features/readers/AccessEventRow';
import { readerApi } from '../../features/readers/readerApi';
import { ReaderArtwork } from '../../features/readers/ReaderArtwork';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel } from '../../utils/timeFormat';

const RESULT_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'refused', label: 'Refused' },
];

const EMPTY_TEXTS_BY_RESULT = {
  all: { title: 'No entries yet', hint: 'Each use of a key card appears here.' },
  refused: { title: 'No one was refused', hint: 'Cards that do not open a door appear here.' },
};

function renderEvent(event) {
  return <AccessEventRow event={event} />;
}

export function AccessLogScreen({ navigation }) {
  const { timeZone } = useBuilding();
  const [result, setResult] = useState('all');
  const [search, setSearch] = useState('');
  const list = useCachedList(readerApi.endpoints.listAccessEvents, { result, search });
  const getSectionTitle = useCallback((event) => formatDayLabel(event.createdAt, timeZone), [timeZone]);

  return (
    <Screen
      title="Access log"
      headerAction={<TextButton label="Audit log" onPress={() => navigation.replace('AuditLog')} />}
      headerContent={
        <>
          <SearchField placeholder="Name or unit" onSearch={setSearch} />
          <FilterPills options={RESULT_OPTIONS} value={result} onChange={setResult} />
        </>
      }
    >
      <PagedList
        key={result}
        list={list}
        renderItem={renderEvent}
        getSectionTitle={getSectionTitle}
        empty={
          search
            ? describeEmptySearch(search)
            : { ...EMPTY_TEXTS_BY_RESULT[result], artwork: <ReaderArtwork /> }
        }
      />
    </Screen>
  );
}
