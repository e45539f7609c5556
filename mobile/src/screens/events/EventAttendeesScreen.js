import { useCallback } from 'react';
import { ItemRow } from '../../components/ItemRow';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { describeNeighbor } from '../../features/conversations/conversationLabels';
import { NeighborRow } from '../../features/conversations/NeighborRow';
import { DateTile } from '../../features/events/DateTile';
import { eventApi } from '../../features/events/eventApi';
import { EventArtwork } from '../../features/events/EventArtwork';
import { formatRsvpCount } from '../../features/events/eventLabels';
import { useBuilding } from '../../hooks/useAppContext';
import { useCachedList, useCachedQuery } from '../../hooks/useCachedQuery';
import { joinDetails } from '../../utils/textFormat';
import { formatAge } from '../../utils/timeFormat';

const NO_ATTENDEES = {
  artwork: <EventArtwork />,
  title: 'No RSVPs yet',
  hint: 'People appear here as they reply.',
};

export function EventAttendeesScreen({ route }) {
  const { timeZone } = useBuilding();
  const { data: event } = useCachedQuery(eventApi.endpoints.getEvent, route.params.id);
  const list = useCachedList(eventApi.endpoints.listAttendees, route.params.id);
  const renderAttendee = useCallback(
    (person) => (
      <NeighborRow
        person={person}
        subtitle={joinDetails(describeNeighbor(person), formatAge(person.respondedAt, timeZone))}
      />
    ),
    [timeZone],
  );
  const header = event && (
    <RowGroup>
      <ItemRow
        leading={<DateTile date={event.start} tone="primary" />}
        title={event.title}
        subtitle={formatRsvpCount(event)}
      />
    </RowGroup>
  );

  return (
    <Screen title="Guest list">
      <PagedList list={list} renderItem={renderAttendee} header={header} empty={NO_ATTENDEES} />
    </Screen>
  );
}
