import { isManager } from '@fanlight/contracts/roles';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { TextButton } from '../../components/TextButton';
import { eventApi, useCancelEventMutation } from '../../features/events/eventApi';
import { EventDetails } from '../../features/events/EventDetails';
import { EventHeading } from '../../features/events/EventHeading';
import { getRsvpState, isEventClosed } from '../../features/events/eventLabels';
import { RsvpFooter } from '../../features/events/RsvpFooter';
import { ScenePicture } from '../../features/scenes/ScenePicture';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';

const HERO_HEIGHT = 216;

const NOTICES_BY_RSVP_STATE = {
  attending: { tone: 'success', icon: 'bell-outline', message: 'We will tell you if the plans change.' },
  cancelled: { tone: 'danger', icon: 'calendar-remove-outline', message: 'This event was cancelled.' },
  ended: { tone: 'neutral', icon: 'calendar-check-outline', message: 'This event has ended.' },
};

function CancelEventButton({ event }) {
  const [cancelEvent] = useCancelEventMutation();
  const [runCancellation, isCancelling] = useAction(() => cancelEvent(event.id).unwrap(), {
    successMessage: 'Event cancelled',
    confirmation: {
      title: 'Cancel this event?',
      message: 'We will tell everyone who is going. This cannot be undone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep event',
      isDestructive: true,
    },
  });
  return <TextButton label="Cancel event" tone="danger" disabled={isCancelling} onPress={runCancellation} />;
}

function EventContent({ event, navigation, onRefresh }) {
  const canManage = isManager(useCurrentUser());
  const isClosed = isEventClosed(event);
  const isEditable = canManage && !isClosed;
  const notice = NOTICES_BY_RSVP_STATE[getRsvpState(event)];
  const openForm = () => navigation.navigate('EventForm', { event });
  const openAttendees = () => navigation.navigate('EventAttendees', { id: event.id });

  return (
    <HeroScreen
      title={event.title}
      hero={<ScenePicture scene={event.scene} style={StyleSheet.absoluteFill} />}
      heroHeight={HERO_HEIGHT}
      offlineHint={isClosed ? undefined : 'Reconnect to RSVP'}
      headerAction={isEditable && { icon: 'pencil-outline', label: 'Edit event', onPress: openForm }}
      footer={!isClosed && <RsvpFooter event={event} />}
      onRefresh={onRefresh}
    >
      <EventHeading event={event} />
      {notice && <Notice {...notice} />}
      <EventDetails event={event} onOpenAttendees={canManage ? openAttendees : undefined} />
      {event.description !== null && (
        <>
          <SectionHeading title="About" />
          <AppText selectable>{event.description}</AppText>
        </>
      )}
      {isEditable && <CancelEventButton event={event} />}
    </HeroScreen>
  );
}

export function EventScreen({ navigation, route }) {
  const query = useCachedQuery(eventApi.endpoints.getEvent, route.params.id);
  return (
    <QueryScreen title="Event" query={query}>
      {(event) => <EventContent event={event} navigation={navigation} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
