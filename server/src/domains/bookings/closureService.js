import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { createClosure, getVisibleAmenity, setAmenityArchived } from '../amenities/amenityService.js';
import * as bookingListQueries from './bookingListQueries.js';
import * as bookingQueries from './bookingQueries.js';
import { serializeBooking } from './bookingService.js';
import { cancelAsManager } from './cancellationService.js';

const UNBOUNDED_PERIOD = { start: '-infinity', end: 'infinity' };

async function cancelAffectedBookings(context, transaction, { manager, amenityId, period, reason }) {
  const bookings = await bookingQueries.listAffectedBookingsForUpdate(transaction, {
    amenityId,
    period,
    now: context.clock.now(),
  });
  for (const booking of bookings) {
    await cancelAsManager(context, transaction, booking, { manager, reason });
  }
  return bookings.length;
}

/** Lists the bookings that closing the amenity from `start` to `end` would cancel, with their totals. */
export async function listAffectedBookings(context, manager, amenityId, { start, end, ...page }) {
  const { pool, clock } = context;
  await getVisibleAmenity(pool, manager, amenityId);
  const period = { start: start ?? UNBOUNDED_PERIOD.start, end: end ?? UNBOUNDED_PERIOD.end };
  const criteria = { amenityId, period, now: clock.now(), page };
  const [bookingPage, totals] = await Promise.all([
    bookingListQueries.listAffectedBookings(pool, criteria),
    bookingListQueries.sumAffectedBookings(pool, criteria),
  ]);
  return { ...mapPage(bookingPage, (booking) => serializeBooking(context, booking)), totals };
}

export function closeAmenity(context, manager, amenityId, input) {
  return runInTransaction(context.pool, async (transaction) => {
    const closure = await createClosure(context, transaction, { ...input, manager, amenityId });
    const cancelledCount = await cancelAffectedBookings(context, transaction, {
      manager,
      amenityId,
      period: closure,
      reason: closure.reason ?? 'The amenity is closed at that time.',
    });
    return { ...closure, cancelledCount };
  });
}

export function archiveAmenity(context, manager, amenityId) {
  return runInTransaction(context.pool, async (transaction) => {
    const amenity = await setAmenityArchived(context, transaction, { manager, amenityId, archived: true });
    const cancelledCount = await cancelAffectedBookings(context, transaction, {
      manager,
      amenityId,
      period: UNBOUNDED_PERIOD,
      reason: 'The amenity is no longer available.',
    });
    return { ...amenity, cancelledCount };
  });
}
