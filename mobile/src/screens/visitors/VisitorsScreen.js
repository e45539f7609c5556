import { useCallback, useState } from 'react';
import { DoorArtwork } from '../../components/artwork/DoorArtwork';
import { Button } from '../../components/Button';
import { FilterPills } from '../../components/FilterPills';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { UpcomingPassCard } from '../../features/visitors/UpcomingPassCard';
import { visitorApi } from '../../features/visitors/visitorApi';
import { VisitorRow } from '../../features/visitors/VisitorRow';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList } from '../../hooks/useCachedQuery';
import { formatDayLabel } from '../../utils/timeFormat';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_TEXTS_BY_PERIOD = {
  upcoming: { title: 'No one is expected', hint: 'Add a visitor and share their pass.' },
  past: { title: 'No past visitors', hint: 'People you have invited will be listed here.' },
};

function renderUpcomingVisitor(visitor) {
  return <UpcomingPassCard visitor={visitor} />;
}

function renderPastVisitor(visitor) {
  return <VisitorRow visitor={visitor} />;
}

export function VisitorsScreen({ navigation }) {
  const { timeZone } = useBuilding();
  const [period, setPeriod] = useState('upcoming');
  const list = useCachedList(visitorApi.endpoints.listVisitors, { period });
  const getSectionTitle = useCallback((visitor) => formatDayLabel(visitor.windowStart, timeZone), [timeZone]);
  const addAction = { label: 'Add visitor', icon: 'plus', onPress: () => navigation.navigate('VisitorForm') };

  return (
    <Screen
      title="Visitors"
      headerContent={<FilterPills options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      footer={list.items?.length > 0 && <Button {...addAction} />}
    >
      <PagedList
        key={period}
        list={list}
        layout={period === 'upcoming' ? 'cards' : 'rows'}
        renderItem={period === 'upcoming' ? renderUpcomingVisitor : renderPastVisitor}
        getSectionTitle={getSectionTitle}
        empty={{ ...EMPTY_TEXTS_BY_PERIOD[period], artwork: <DoorArtwork />, action: addAction }}
      />
    </Screen>
  );
}
