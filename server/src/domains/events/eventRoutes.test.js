import { addHours, subHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildEventInput, createEvent, createRsvp } from '../../../test/eventFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function createAttendee(event) {
  const resident = await createResident();
  await createRsvp(resident, event);
  return resident;
}

describe('event permissions', () => {
  it.each([
    ['post', '/events'],
    ['patch', '/events/:id'],
    ['post', '/events/:id/cancel'],
    ['get', '/events/:id/attendees'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const event = await createEvent(manager);
    const staff = await createStaff();

    const response = await staff.client[method](path.replace(':id', event.id));

    expect(response.status).toBe(403);
  });
});

describe('the scene of an event', () => {
  it('defaults to lounge', async () => {
    const event = await createEvent(manager);

    expect(event.scene).toBe('lounge');
  });

  it.each([
    [{ scene: 'gym' }, 'gym'],
    [{ title: 'Spring social' }, 'party'],
  ])('after PATCH %j of a party is %s', async (changes, expectedScene) => {
    const event = await createEvent(manager, { scene: 'party' });

    await manager.client.patch(`/events/${event.id}`, changes);

    const response = await manager.client.get(`/events/${event.id}`);
    expect(response.body.scene).toBe(expectedScene);
  });

  it('must be one of EVENT_SCENES', async () => {
    const response = await manager.client.post('/events', buildEventInput({ scene: 'volcano' }));

    expect(response.body.error.fields).toHaveProperty('scene');
  });
});

describe('POST /events', () => {
  it('creates an event with no capacity by default', async () => {
    const response = await manager.client.post('/events', buildEventInput());

    expect(response).toMatchObject({
      status: 201,
      body: { title: 'Winter social', capacity: null, rsvpIds: [] },
    });
  });

  it('announces the start in the time zone of the building', async () => {
    const resident = await createResident();

    await createEvent(manager);

    expect(await listNotifications(resident)).toMatchObject([{ body: 'Fri, Jan 8 at 7:00 PM · Lounge' }]);
  });

  it.each([
    ['end', 'equals start', { start: addHours(NOW, 1), end: addHours(NOW, 1) }],
    ['end', 'has passed', { start: subHours(NOW, 2), end: subHours(NOW, 1) }],
    ['capacity', 'is zero', { capacity: 0 }],
  ])('returns 422 when %s %s', async (fieldName, _description, overrides) => {
    const response = await manager.client.post('/events', buildEventInput(overrides));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('GET /events', () => {
  it('lists upcoming events by start', async () => {
    const laterEvent = await createEvent(manager, { start: addHours(NOW, 2) });
    const earlierEvent = await createEvent(manager, { start: addHours(NOW, 1) });

    const response = await manager.client.get('/events');

    expect(response.body.items).toEqual([earlierEvent, laterEvent]);
  });

  it('lists an event as past only after its end', async () => {
    const endedEvent = await createEvent(manager, { start: NOW, end: addHours(NOW, 1) });
    await createEvent(manager, { start: NOW, end: addHours(NOW, 3) });
    advanceClock({ hours: 2 });

    const response = await manager.client.get('/events', { period: 'past' });

    expect(response.body.items).toEqual([endedEvent]);
  });

  it('hides other attendees from a resident', async () => {
    await createAttendee(await createEvent(manager));
    const resident = await createResident();

    const response = await resident.client.get('/events');

    expect(response.body.items).toMatchObject([{ rsvpCount: 1, rsvpIds: [], isAttending: false }]);
  });
});

describe('PATCH /events/:id', () => {
  it('notifies an attendee of a new place', async () => {
    const event = await createEvent(manager);
    const attendee = await createAttendee(event);

    await manager.client.patch(`/events/${event.id}`, { place: 'Roof' });

    expect(await listNotifications(attendee)).toMatchObject([
      { title: 'Event changed: Winter social', body: 'Fri, Jan 8 at 7:00 PM · Roof' },
    ]);
  });

  it('notifies no one when only the capacity changes', async () => {
    const event = await createEvent(manager);
    const attendee = await createAttendee(event);

    await manager.client.patch(`/events/${event.id}`, buildEventInput({ capacity: 1 })).expect(200);

    expect(await listNotifications(attendee)).toEqual([]);
  });

  it('returns 409 for a capacity below the RSVP count', async () => {
    const event = await createEvent(manager);
    await Promise.all([createAttendee(event), createAttendee(event)]);

    const response = await manager.client.patch(`/events/${event.id}`, { capacity: 1 });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'capacity_below_rsvp_count' } } });
  });

  it('returns 409 for a cancelled event', async () => {
    const event = await createEvent(manager);
    await manager.client.post(`/events/${event.id}/cancel`);

    const response = await manager.client.patch(`/events/${event.id}`, { place: 'Roof' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'event_cancelled' } } });
  });

  it('removes the limit for a null capacity', async () => {
    const event = await createEvent(manager, { capacity: 5 });

    await manager.client.patch(`/events/${event.id}`, { capacity: null });

    const response = await manager.client.get(`/events/${event.id}`);
    expect(response.body.capacity).toBeNull();
  });
});

describe('POST /events/:id/cancel', () => {
  it('notifies an attendee once when repeated', async () => {
    const event = await createEvent(manager);
    const attendee = await createAttendee(event);

    await manager.client.post(`/events/${event.id}/cancel`);
    await manager.client.post(`/events/${event.id}/cancel`);

    expect(await listNotifications(attendee)).toMatchObject([{ title: 'Event cancelled: Winter social' }]);
  });

  it('returns 409 after the end', async () => {
    const event = await createEvent(manager);
    advanceClock({ days: 1 });

    const response = await manager.client.post(`/events/${event.id}/cancel`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'event_ended' } } });
  });
});

describe('GET /events/:id/attendees', () => {
  it('lists each attendee with their unit', async () => {
    const event = await createEvent(manager);
    const { id, name, unitLabel } = await createAttendee(event);

    const response = await manager.client.get(`/events/${event.id}/attendees`);

    expect(response.body.items).toMatchObject([{ id, name, unitLabel }]);
  });
});
