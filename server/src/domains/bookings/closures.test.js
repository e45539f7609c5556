import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  createAmenity,
  createPaidBooking,
  findSlot,
  getSlotStart,
  listChargeAmounts,
  fetchBooking,
  postBooking,
} from '../../../test/bookingFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { getSuccessBody, runQueuedJobs, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

const PERIOD = { start: getSlotStart('12:00').toISOString(), end: getSlotStart('19:00').toISOString() };

async function createBookedAmenity() {
  const resident = await createResident();
  const manager = await createManager();
  const amenity = await createAmenity({ feeCents: 4000 });
  return { resident, manager, amenity, booking: await createPaidBooking(resident, amenity) };
}

function closeAmenity(manager, amenity) {
  return getSuccessBody(
    manager.client.post(`/amenities/${amenity.id}/closures`, { ...PERIOD, reason: 'Repairs' }),
  );
}

describe('GET /amenities/:id/bookings', () => {
  it.each([
    ['in the period', PERIOD, { bookingCount: 1, refundCents: 4000 }],
    ['at any time without a period', {}, { bookingCount: 2, refundCents: 8000 }],
  ])('totals the bookings %s', async (_description, query, expectedTotals) => {
    const { resident, manager, amenity } = await createBookedAmenity();
    await createPaidBooking(resident, amenity, getSlotStart('19:00'));

    const response = await manager.client.get(`/amenities/${amenity.id}/bookings`, query);

    expect(response.body.totals).toEqual(expectedTotals);
  });
});

describe('POST /amenities/:id/closures', () => {
  it('cancels an overlapping booking with the reason', async () => {
    const { resident, manager, amenity, booking } = await createBookedAmenity();

    await closeAmenity(manager, amenity);

    expect(await fetchBooking(resident, booking)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Repairs',
    });
  });

  it('keeps a booking that starts when the closure ends', async () => {
    const { resident, manager, amenity } = await createBookedAmenity();
    const booking = await createPaidBooking(resident, amenity, getSlotStart('19:00'));

    await closeAmenity(manager, amenity);

    expect(await fetchBooking(resident, booking)).toMatchObject({ status: 'confirmed' });
  });

  it('refunds the fee', async () => {
    const { resident, manager, amenity } = await createBookedAmenity();

    await closeAmenity(manager, amenity);
    await runQueuedJobs();

    expect(await listChargeAmounts(resident)).toEqual([4000, -4000]);
  });

  it('notifies the resident', async () => {
    const { resident, manager, amenity, booking } = await createBookedAmenity();

    await closeAmenity(manager, amenity);

    expect(await listNotifications(resident)).toMatchObject([
      { targetType: 'booking', targetId: booking.id },
    ]);
  });

  it('makes the slots unavailable', async () => {
    const { resident, manager, amenity } = await createBookedAmenity();

    await closeAmenity(manager, amenity);

    expect(await findSlot(resident, amenity)).toMatchObject({
      available: false,
      unavailableReason: 'amenity_closed',
    });
  });

  it('leaves no booking that was made concurrently', async () => {
    const manager = await createManager();
    const amenity = await createAmenity({ capacity: 20 });
    const residents = await runConcurrently(12, () => createResident());

    await Promise.all([
      ...residents.map((resident) => postBooking(resident, amenity)),
      closeAmenity(manager, amenity),
    ]);

    const response = await manager.client.get('/bookings/day', { date: BOOKING_DATE });
    expect(response.body.items).toEqual([]);
  });

  it.each([
    ['ends before it starts', { start: PERIOD.end, end: PERIOD.start }],
    ['has already ended', { start: '2027-01-01T00:00Z', end: '2027-01-02T00:00Z' }],
    ['has no valid end', { start: PERIOD.start, end: { toString: 1 } }],
  ])('returns 422 for a period that %s', async (_description, period) => {
    const manager = await createManager();
    const amenity = await createAmenity();

    expect(await manager.client.post(`/amenities/${amenity.id}/closures`, period)).toMatchObject({
      status: 422,
    });
  });
});

describe('DELETE /amenity-closures/:id', () => {
  it('makes the slots available again', async () => {
    const { resident, manager, amenity } = await createBookedAmenity();
    const closure = await closeAmenity(manager, amenity);

    await manager.client.delete(`/amenity-closures/${closure.id}`);

    expect(await findSlot(resident, amenity)).toMatchObject({ available: true });
  });

  it('returns 404 for an unknown id', async () => {
    const manager = await createManager();

    const response = await manager.client.delete(`/amenity-closures/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe('an archived amenity', () => {
  async function createArchivedAmenity() {
    const records = await createBookedAmenity();
    await getSuccessBody(records.manager.client.post(`/amenities/${records.amenity.id}/archive`));
    return records;
  }

  it('has its upcoming bookings cancelled with a refund', async () => {
    const { resident, booking } = await createArchivedAmenity();

    expect(await fetchBooking(resident, booking)).toMatchObject({
      status: 'cancelled',
      refundStatus: 'pending',
    });
  });

  it.each([
    ['resident', 0],
    ['manager', 1],
  ])('gives a %s a list of %i', async (role, expectedCount) => {
    const records = await createArchivedAmenity();

    const response = await records[role].client.get('/amenities', { includeArchived: true });

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('cannot be booked', async () => {
    const { resident, amenity } = await createArchivedAmenity();

    expect(await postBooking(resident, amenity)).toMatchObject({ status: 404 });
  });

  it('cannot be booked by a manager, who still sees it', async () => {
    const { manager, amenity } = await createArchivedAmenity();

    const response = await postBooking(manager, amenity);

    expect(response.body.error.code).toBe('slot_not_offered');
  });

  it('can be booked once restored', async () => {
    const { resident, manager, amenity } = await createArchivedAmenity();

    await manager.client.post(`/amenities/${amenity.id}/restore`);

    expect(await postBooking(resident, amenity)).toMatchObject({ status: 201 });
  });
});
