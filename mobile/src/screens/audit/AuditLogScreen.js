import { useCallback, useState } from 'react';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TextButton } from '../../components/TextButton';
import { auditApi } from '../../features/audit/auditApi';
import { AuditArtwork } from '../../features/audit/AuditArtwork';
import { AUDIT_CATEGORIES } from '../../features/audit/auditDescriptions';
import { AuditEntryRow } from '../../features/audit/AuditEntryRow';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel } from '../../utils/timeFormat';

const CATEGORY_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(AUDIT_CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

const NO_ENTRIES = {
  artwork: <AuditArtwork />,
  title: 'Nothing recorded yet',
  hint: 'What managers and staff do is listed here.',
};

function renderEntry(entry) {
  return <AuditEntryRow entry={entry} />;
}

export function AuditLogScreen({ navigation }) {
  const { timeZone } = useBuilding();
  const [category, setCategory] = useState('all');
  const list = useCachedList(auditApi.endpoints.listAuditEntries, { category });
  const getSectionTitle = useCallback((entry) => formatDayLabel(entry.createdAt, timeZone), [timeZone]);

  return (
    <Screen
      title="Audit log"
      headerAction={<TextButton label="Access log" onPress={() => navigation.replace('AccessLog')} />}
      headerContent={<FilterPills options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />}
    >
      <PagedList
        key={category}
        list={list}
        renderItem={renderEntry}
        getSectionTitle={getSectionTitle}
        empty={NO_ENTRIES}
      />
    </Screen>
  );
}
