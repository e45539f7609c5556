import { processRefund } from '@fanlight/server/src/domains/payments/paymentService.js';
import { addHours, min, subDays, subHours } from 'date-fns';
import { DEMO_AMENITIES } from './demoAmenities.js';

const BOOKINGS = [
  { person: 'maya', amenity: 'suite', dayOffset: -16, time: '15:00' },
  { person: 'theo', amenity: 'terrace', dayOffset: -9, time: '20:00' },
  { person: 'maya', amenity: 'pool', dayOffset: -5, time: '07:30' },
  { person: 'elena', amenity: 'terrace', dayOffset: -2, time: '18:00' },
  { person: 'maya', amenity: 'gym', dayOffset: -1, time: '07:00' },
  { person: 'ruth', amenity: 'pool', dayOffset: 0, time: '09:00' },
  { person: 'amara', amenity: 'suite', dayOffset: 0, time: '15:00' },
  { person: 'maya', amenity: 'terrace', dayOffset: 0, time: '18:00' },
  { person: 'kenji', amenity: 'gym', dayOffset: 0, time: '18:00' },
  { person: 'omar', amenity: 'gym', dayOffset: 0, time: '18:00' },
  { person: 'priya', amenity: 'gym', dayOffset: 0, time: '18:00' },
  { person: 'sam', amenity: 'gym', dayOffset: 0, time: '19:00' },
  { person: 'maya', amenity: 'gym', dayOffset: 1, time: '09:00' },
  { person: 'priya', amenity: 'terrace', dayOffset: 1, time: '14:00' },
  { person: 'omar', amenity: 'terrace', dayOffset: 1, time: '20:00' },
  { person: 'zoe', amenity: 'terrace', dayOffset: 2, time: '12:00' },
  { person: 'theo', amenity: 'terrace', dayOffset: 2, time: '18:00' },
  { person: 'maya', amenity: 'pool', dayOffset: 4, time: '07:30' },
  { person: 'maya', amenity: 'terrace', dayOffset: 6, time: '16:00', isCancelled: true },
  { person: 'maya', amenity: 'suite', dayOffset: 8, time: '15:00' },
];

async function createAmenities({ now, requestAs, setClock }) {
  const amenityIds = {};
  for (const [index, [amenityKey, input]] of Object.entries(DEMO_AMENITIES).entries()) {
    setClock(addHours(subDays(now, 25), index));
    amenityIds[amenityKey] = (await requestAs('dana', 'POST /amenities', input)).id;
  }
  return amenityIds;
}

export async function seedAmenities(demo) {
  const { context, now, requestAs, setClock, getLocalTime } = demo;
  const amenityIds = await createAmenities(demo);

  for (const [index, { person, amenity, dayOffset, time, isCancelled }] of BOOKINGS.entries()) {
    const start = getLocalTime(dayOffset, time);
    const createdAt = subHours(min([start, now]), (BOOKINGS.length - index) * 5);
    setClock(createdAt);
    const booking = await requestAs(person, 'POST /bookings', { amenityId: amenityIds[amenity], start });
    if (booking.status === 'pending_payment') {
      await requestAs(person, `POST /bookings/${booking.id}/pay`);
    }
    if (isCancelled) {
      setClock(addHours(createdAt, 2));
      const { paymentId, userId } = await requestAs(person, `POST /bookings/${booking.id}/cancel`);
      // No job runner is started while seeding.
      await processRefund(context, { paymentId, actorId: userId });
    }
  }

  setClock(now);
  await requestAs('dana', `POST /amenities/${amenityIds.terrace}/closures`, {
    start: getLocalTime(3, '10:00'),
    end: getLocalTime(3, '22:00'),
    reason: 'The deck is being resealed',
  });
}
