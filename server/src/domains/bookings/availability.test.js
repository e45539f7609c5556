import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  createAmenity,
  createAmenityBooking,
  findSlot,
  getSlotStart,
  listSlots,
  postBooking,
  SLOT_START,
} from '../../../test/bookingFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { advanceClock, setClock, setUpTestServer } from '../../../test/testServer.js';
import { createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

function buildConflict(code) {
  return { status: 409, body: { error: { code } } };
}

function countCreated(responses) {
  return responses.filter((response) => response.status === 201).length;
}

describe('GET /amenities/:id/slots', () => {
  it('subtracts bookings from remainingCount', async () => {
    const amenity = await createAmenity({ capacity: 3 });
    await createAmenityBooking(await createResident(), amenity);

    expect(await findSlot(await createResident(), amenity)).toMatchObject({
      available: true,
      remainingCount: 2,
    });
  });

  it('marks only the full slot as unavailable', async () => {
    const amenity = await createAmenity({ capacity: 1 });
    await createAmenityBooking(await createResident(), amenity);

    const slots = await listSlots(await createResident(), amenity);

    expect(slots.filter((slot) => !slot.available)).toMatchObject([{ start: SLOT_START.toISOString() }]);
  });

  it('links a slot to the booking that the user holds', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ capacity: 3 });
    const booking = await createAmenityBooking(resident, amenity);

    expect(await findSlot(resident, amenity)).toMatchObject({ available: false, ownBookingId: booking.id });
  });

  it('reports that the user has reached maxActivePerUser', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ maxActivePerUser: 1 });
    await createAmenityBooking(resident, amenity);

    const response = await resident.client.get(`/amenities/${amenity.id}/slots`, { date: BOOKING_DATE });

    expect(response.body.restriction.code).toBe('booking_limit_reached');
  });

  it('lists no slot as available to a user who cannot book', async () => {
    const slots = await listSlots(await createStaff(), await createAmenity({ feeCents: 4000 }));

    expect(slots.map((slot) => slot.available)).toEqual(Array(14).fill(false));
  });

  it.each(['2027-01-08', '2027-03-13', '2027-11-06', '2028-01-08'])(
    'lists as available exactly the bookable slots of %s',
    async (date) => {
      const resident = await createResident();
      const amenity = await createAmenity({ closeTime: '04:00', slotMinutes: 110, maxActivePerUser: 20 });
      const slots = await listSlots(resident, amenity, date);

      const responses = await Promise.all(slots.map((slot) => postBooking(resident, amenity, slot.start)));

      expect(countCreated(responses)).toBeGreaterThan(0);
      expect(responses.map((response) => response.ok)).toEqual(slots.map((slot) => slot.available));
    },
  );

  it('returns 422 for a date that does not exist', async () => {
    const resident = await createResident();
    const amenity = await createAmenity();

    const response = await resident.client.get(`/amenities/${amenity.id}/slots`, { date: '2027-02-30' });

    expect(response.status).toBe(422);
  });
});

describe('POST /bookings', () => {
  it('confirms a free booking at once', async () => {
    const response = await postBooking(await createResident(), await createAmenity());

    expect(response).toMatchObject({ status: 201, body: { status: 'confirmed', paymentId: null } });
  });

  it.each([
    ['off a slot boundary', getSlotStart('18:30'), 'slot_not_offered'],
    ['outside the opening hours', getSlotStart('22:00'), 'slot_not_offered'],
    ['in the past', getSlotStart('11:00', '2027-01-08'), 'slot_started'],
    ['beyond maxAdvanceDays', getSlotStart('18:00', '2027-01-16'), 'too_far_ahead'],
  ])('refuses a start %s', async (_description, start, expectedCode) => {
    const amenity = await createAmenity({ maxAdvanceDays: 7 });

    expect(await postBooking(await createResident(), amenity, start)).toMatchObject(
      buildConflict(expectedCode),
    );
  });

  it('returns 404 for an unknown amenityId', async () => {
    const response = await postBooking(await createResident(), { id: randomUUID() });

    expect(response.status).toBe(404);
  });

  it('refuses a paid booking to a user with no unit', async () => {
    const amenity = await createAmenity({ feeCents: 4000 });

    expect(await postBooking(await createStaff(), amenity)).toMatchObject(buildConflict('unit_required'));
  });

  it('does not count an ended booking toward maxActivePerUser', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ maxActivePerUser: 1 });
    const booking = await createAmenityBooking(resident, amenity);
    setClock(new Date(booking.end));

    const response = await postBooking(resident, amenity, getSlotStart('21:00'));

    expect(response.status).toBe(201);
  });

  it('lets a user book a cancelled slot again', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ maxActivePerUser: 1 });
    const booking = await createAmenityBooking(resident, amenity);
    await resident.client.post(`/bookings/${booking.id}/cancel`);

    const response = await postBooking(resident, amenity);

    expect(response.status).toBe(201);
  });
});

describe('concurrent bookings', () => {
  it.each([1, 3])('admits %i of 30 users to a slot of that capacity', async (capacity) => {
    const amenity = await createAmenity({ capacity });
    const residents = await runConcurrently(30, () => createResident());

    const responses = await Promise.all(residents.map((resident) => postBooking(resident, amenity)));

    const errorCodes = responses.filter((response) => !response.ok).map(({ body }) => body.error.code);
    expect(errorCodes).toEqual(Array(30 - capacity).fill('slot_full'));
  });

  it('never exceeds maxActivePerUser', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ maxActivePerUser: 2 });
    const slots = await listSlots(resident, amenity);

    const responses = await Promise.all(slots.map((slot) => postBooking(resident, amenity, slot.start)));

    expect(countCreated(responses)).toBe(2);
  });

  it('lets one user hold a slot once', async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ capacity: 10 });

    const responses = await runConcurrently(5, () => postBooking(resident, amenity));

    expect(countCreated(responses)).toBe(1);
  });
});

describe.each([
  ['9:59', { minutes: 9, seconds: 59 }, 409],
  ['10:01', { minutes: 10, seconds: 1 }, 201],
])('an unpaid hold after %s', (_description, elapsedDuration, expectedStatus) => {
  it(`gives another user ${expectedStatus} for its slot`, async () => {
    const amenity = await createAmenity({ feeCents: 4000 });
    await createAmenityBooking(await createResident(), amenity);
    advanceClock(elapsedDuration);

    const response = await postBooking(await createResident(), amenity);

    expect(response.status).toBe(expectedStatus);
  });

  it(`gives its user ${expectedStatus} when maxActivePerUser is 1`, async () => {
    const resident = await createResident();
    const amenity = await createAmenity({ feeCents: 4000, maxActivePerUser: 1 });
    await createAmenityBooking(resident, amenity);
    advanceClock(elapsedDuration);

    const response = await postBooking(resident, amenity, addHours(SLOT_START, 1));

    expect(response.status).toBe(expectedStatus);
  });
});
