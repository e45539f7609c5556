import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { ATTENDEES_TAG, eventApi, patchCachedEvent } from './eventApi';

function applyAttendance(event, { rsvpCount, capacity, revision, isAttending = event.isAttending }) {
  event.isAttending = isAttending;
  // Socket events of concurrent RSVPs can arrive out of order.
  if (revision > event.revision) {
    Object.assign(event, { rsvpCount, capacity, revision });
  }
}

export function startEventSync({ store: { dispatch }, socketClient }) {
  return socketClient.subscribe(SOCKET_EVENTS.eventRsvp, (attendance) => {
    dispatch(patchCachedEvent(attendance.eventId, (event) => applyAttendance(event, attendance)));
    // A response in flight can predate this socket event and would overwrite the patch.
    const hasRunningQuery = dispatch(eventApi.util.getRunningQueriesThunk()).length > 0;
    dispatch(eventApi.util.invalidateTags([hasRunningQuery ? 'Event' : ATTENDEES_TAG]));
  });
}
