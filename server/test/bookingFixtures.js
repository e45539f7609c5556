import { getZonedInstant } from '@fanlight/contracts/calendarDates';
import { getSuccessBody, TIME_ZONE } from './testServer.js';
import { createManager } from './userFixtures.js';

/** Two days after NOW, so a booking on it is outside the default `cancelHours`. */
export const BOOKING_DATE = '2027-01-10';

export function getSlotStart(time, date = BOOKING_DATE) {
  return getZonedInstant(date, time, TIME_ZONE);
}

export const SLOT_START = getSlotStart('18:00');

export function buildAmenityInput(overrides = {}) {
  return {
    name: 'Roof terrace',
    rules: 'No glass.',
    slotMinutes: 60,
    openTime: '08:00',
    closeTime: '22:00',
    capacity: 1,
    feeCents: 0,
    maxActivePerUser: 5,
    cancelHours: 24,
    ...overrides,
  };
}

export async function createAmenity(overrides) {
  const manager = await createManager();
  return getSuccessBody(manager.client.post('/amenities', buildAmenityInput(overrides)));
}

export async function updateAmenity(amenity, changes) {
  const manager = await createManager();
  return getSuccessBody(manager.client.patch(`/amenities/${amenity.id}`, changes));
}

export function postBooking(user, amenity, start = SLOT_START) {
  return user.client.post('/bookings', { amenityId: amenity.id, start });
}

export function createAmenityBooking(user, amenity, start) {
  return getSuccessBody(postBooking(user, amenity, start));
}

export async function createPaidBooking(user, amenity, start) {
  const booking = await createAmenityBooking(user, amenity, start);
  return getSuccessBody(user.client.post(`/bookings/${booking.id}/pay`));
}

export function fetchBooking(user, booking) {
  return getSuccessBody(user.client.get(`/bookings/${booking.id}`));
}

export async function listSlots(user, amenity, date = BOOKING_DATE) {
  const { items } = await getSuccessBody(user.client.get(`/amenities/${amenity.id}/slots`, { date }));
  return items;
}

export async function findSlot(user, amenity, start = SLOT_START) {
  const slots = await listSlots(user, amenity);
  return slots.find((slot) => slot.start === start.toISOString());
}

/** Returns the user's charges and refunds in cents, largest first. */
export async function listChargeAmounts(user) {
  const { items } = await getSuccessBody(user.client.get('/charges'));
  return items.map((entry) => entry.amountCents).sort((first, second) => second - first);
}
