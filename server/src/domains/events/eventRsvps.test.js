import { randomUUID } from 'node:crypto';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { listSortedStatuses, runConcurrently } from '../../../test/concurrency.js';
import { createEvent, createRsvp } from '../../../test/eventFixtures.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { advanceClock, getContext, getSuccessBody, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';
import { runInTransaction } from '../../db/transaction.js';
import { withdrawFutureRsvps } from './rsvpService.js';

setUpTestServer();

let manager;
let resident;

beforeEach(async () => {
  manager = await createManager();
  resident = await createResident();
});

function fetchEvent(event) {
  return getSuccessBody(manager.client.get(`/events/${event.id}`));
}

describe('PUT /events/:id/rsvp', () => {
  it('adds the user to the event', async () => {
    const event = await createEvent(manager);

    const response = await resident.client.put(`/events/${event.id}/rsvp`);

    expect(response.body).toMatchObject({ isAttending: true, rsvpCount: 1, rsvpIds: [resident.id] });
  });

  it('returns "Event full" at capacity', async () => {
    const event = await createEvent(manager, { capacity: 1 });
    await createRsvp(manager, event);

    const response = await resident.client.put(`/events/${event.id}/rsvp`);

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'event_full', message: 'Event full' } },
    });
  });

  it('admits exactly the capacity from concurrent users', async () => {
    const event = await createEvent(manager, { capacity: 3 });
    const residents = await runConcurrently(30, () => createResident());

    const responses = await Promise.all(
      residents.map(({ client }) => client.put(`/events/${event.id}/rsvp`)),
    );

    expect(listSortedStatuses(responses)).toEqual([...Array(3).fill(200), ...Array(27).fill(409)]);
  });

  it('counts concurrent RSVPs of one user once', async () => {
    const event = await createEvent(manager, { capacity: 1 });

    await runConcurrently(8, () => createRsvp(resident, event));

    expect(await fetchEvent(event)).toMatchObject({ rsvpCount: 1, rsvpIds: [resident.id] });
  });

  it('returns 409 for a cancelled event', async () => {
    const event = await createEvent(manager);
    await manager.client.post(`/events/${event.id}/cancel`);

    const response = await resident.client.put(`/events/${event.id}/rsvp`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'event_cancelled' } } });
  });

  it('returns 409 after the end', async () => {
    const event = await createEvent(manager);
    advanceClock({ days: 1 });

    const response = await resident.client.put(`/events/${event.id}/rsvp`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'event_ended' } } });
  });

  it('returns 404 for an unknown id', async () => {
    const response = await resident.client.put(`/events/${randomUUID()}/rsvp`);

    expect(response.status).toBe(404);
  });
});

describe('DELETE /events/:id/rsvp', () => {
  it('frees the spot for another user', async () => {
    const event = await createEvent(manager, { capacity: 1 });
    await createRsvp(resident, event);

    await resident.client.delete(`/events/${event.id}/rsvp`);

    expect(await createRsvp(manager, event)).toMatchObject({ rsvpIds: [manager.id] });
  });

  it('returns 409 after the end', async () => {
    const event = await createEvent(manager);
    await createRsvp(resident, event);
    advanceClock({ days: 1 });

    const response = await resident.client.delete(`/events/${event.id}/rsvp`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'event_ended' } } });
  });

  it('keeps the count when the user has no RSVP', async () => {
    const event = await createEvent(manager);
    await createRsvp(manager, event);

    await resident.client.delete(`/events/${event.id}/rsvp`).expect(204);

    expect(await fetchEvent(event)).toMatchObject({ rsvpCount: 1 });
  });
});

describe('event:rsvp', () => {
  it('gives other users the count without the attendee', async () => {
    const event = await createEvent(manager, { capacity: 5 });
    const payload = waitForEvent(await connectSocket(await createResident()), SOCKET_EVENTS.eventRsvp);

    await createRsvp(resident, event);

    expect(await payload).toEqual({ eventId: event.id, rsvpCount: 1, capacity: 5, revision: 1 });
  });

  it('gives the devices of the attendee their own state', async () => {
    const event = await createEvent(manager);
    const payload = waitForEvent(await connectSocket(resident), SOCKET_EVENTS.eventRsvp);

    await createRsvp(resident, event);

    expect(await payload).toMatchObject({ isAttending: true });
  });

  it('carries a changed capacity', async () => {
    const event = await createEvent(manager, { capacity: 5 });
    const payload = waitForEvent(await connectSocket(resident), SOCKET_EVENTS.eventRsvp);

    await manager.client.patch(`/events/${event.id}`, { capacity: 8 });

    expect(await payload).toMatchObject({ capacity: 8 });
  });
});

describe('withdrawFutureRsvps', () => {
  it('withdraws only from events that have not ended', async () => {
    const context = getContext();
    const events = [
      await createEvent(manager, { start: NOW, end: addHours(NOW, 1) }),
      await createEvent(manager),
    ];
    await Promise.all(events.map((event) => createRsvp(resident, event)));
    advanceClock({ hours: 2 });

    await runInTransaction(context.pool, (transaction) =>
      withdrawFutureRsvps(context, transaction, resident.id),
    );

    expect(await Promise.all(events.map(fetchEvent))).toMatchObject([{ rsvpCount: 1 }, { rsvpCount: 0 }]);
  });
});
