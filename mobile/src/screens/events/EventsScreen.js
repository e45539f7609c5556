import { isManager } from '@fanlight/contracts/roles';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/lists/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import { eventApi } from '../../features/events/eventApi';
import { EventArtwork } from '../../features/events/EventArtwork';
import { EventCard } from '../../features/events/EventCard';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedList } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';

const TEXTS_BY_PERIOD = {
  upcoming: {
    heading: 'Coming up',
    linkLabel: 'See upcoming',
    empty: { title: 'Nothing planned yet', hint: 'Events in your building will appear here.' },
  },
  past: {
    heading: 'Past events',
    linkLabel: 'See past events',
    empty: { title: 'No past events', hint: 'Events move here once they are over.' },
  },
};

export function EventsScreen({ navigation }) {
  const user = useCurrentUser();
  const [period, setPeriod] = useState('upcoming');
  const otherPeriod = period === 'upcoming' ? 'past' : 'upcoming';
  const list = useCachedList(eventApi.endpoints.listEvents, { period });
  const featuredEventId = list.items?.find((event) => !event.cancelledAt)?.id;
  const renderEvent = useCallback(
    (event) => <EventCard event={event} isFeatured={event.id === featuredEventId} />,
    [featuredEventId],
  );
  const createAction = isManager(user) && {
    label: 'New event',
    onPress: () => navigation.navigate('EventForm'),
  };

  return (
    <>
      <SectionHeading
        title={TEXTS_BY_PERIOD[period].heading}
        action={{ label: TEXTS_BY_PERIOD[otherPeriod].linkLabel, onPress: () => setPeriod(otherPeriod) }}
        style={styles.heading}
      />
      <PagedList
        key={period}
        list={list}
        layout="cards"
        renderItem={renderEvent}
        empty={{ ...TEXTS_BY_PERIOD[period].empty, artwork: <EventArtwork />, action: createAction }}
        floatingAction={createAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { zIndex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
