import { createAppStore } from '../../app/createAppStore';
import { eventApi } from './eventApi';
import { startEventSync } from './eventSync';

const EVENT = { id: 'event-1', capacity: 6, rsvpCount: 4, revision: 4, isAttending: false };

/** Returns the cached EVENT after one `event:rsvp` payload. */
function receiveAttendance(attendance) {
  jest.useFakeTimers();
  const store = createAppStore({});
  const socketClient = { subscribe: jest.fn() };
  store.dispatch(
    eventApi.util.upsertQueryEntries([{ endpointName: 'getEvent', arg: EVENT.id, value: EVENT }]),
  );
  startEventSync({ store, socketClient });
  const [, listener] = socketClient.subscribe.mock.lastCall;
  listener({ eventId: EVENT.id, capacity: EVENT.capacity, ...attendance });
  return eventApi.endpoints.getEvent.select(EVENT.id)(store.getState()).data;
}

describe('startEventSync', () => {
  it('applies the count of a newer revision', () => {
    expect(receiveAttendance({ rsvpCount: 5, revision: 5 }).rsvpCount).toBe(5);
  });

  it('discards the count of an older revision', () => {
    expect(receiveAttendance({ rsvpCount: 3, revision: 3 }).rsvpCount).toBe(4);
  });

  it('applies an RSVP made on another device', () => {
    expect(receiveAttendance({ rsvpCount: 5, revision: 5, isAttending: true }).isAttending).toBe(true);
  });
});
