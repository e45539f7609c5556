import { getCancelDeadline, PAYMENT_HOLD_MINUTES } from '@fanlight/contracts/bookings';
import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { getDateRange } from '@fanlight/contracts/calendarDates';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { addMinutes } from 'date-fns';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { lockAmenity } from '../amenities/amenityService.js';
import { chargeBookingFee } from '../payments/paymentService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { signPhotoUrl } from '../uploads/photoUrls.js';
import { getBookableSlot, UNIT_REQUIRED } from './availabilityService.js';
import * as bookingListQueries from './bookingListQueries.js';
import * as bookingQueries from './bookingQueries.js';

export function serializeBooking(context, booking) {
  return {
    ...booking,
    user: serializeUserSummary(context, booking.user),
    amenityImageUrl: signPhotoUrl(context, booking.amenityImageId),
  };
}

function assertBookingVisible(booking, user) {
  if (!booking || (booking.userId !== user.id && !hasStaffAccess(user))) {
    throw new NotFoundError('This booking is no longer available.');
  }
}

function assertBookingPayable(booking, payer) {
  if (booking.cancelCause === 'expired') {
    throw new ConflictError(
      'hold_expired',
      'Your time to pay ran out, and nothing was charged. Please book again.',
    );
  }
  if (booking.status === 'cancelled') {
    throw new ConflictError('booking_cancelled', 'This booking was cancelled.');
  }
  if (!payer.unitId) {
    throw new ConflictError(UNIT_REQUIRED.code, UNIT_REQUIRED.message);
  }
}

function getTodayRange(now, { timeZone }) {
  return getDateRange(getCalendarDate(now, timeZone), timeZone);
}

export async function getBooking(context, user, bookingId, database = context.pool) {
  const booking = await bookingQueries.findBookingById(database, { bookingId, now: context.clock.now() });
  assertBookingVisible(booking, user);
  return serializeBooking(context, booking);
}

export async function lockBooking(transaction, user, { bookingId, now }) {
  const booking = await bookingQueries.findBookingForUpdate(transaction, { bookingId, now });
  assertBookingVisible(booking, user);
  return booking;
}

export async function listOwnBookings(context, user, { filter, includeCounts, ...page }) {
  const { pool, clock } = context;
  const criteria = { userId: user.id, filter, now: clock.now(), page };
  const bookings =
    filter === 'upcoming'
      ? await bookingListQueries.listUpcomingBookings(pool, criteria)
      : await bookingListQueries.listBookingHistory(pool, criteria);
  const counts = includeCounts ? await bookingListQueries.countUpcomingBookings(pool, criteria) : undefined;
  return { ...mapPage(bookings, (booking) => serializeBooking(context, booking)), counts };
}

export async function listDayBookings(context, user, { date, ...page }) {
  const now = context.clock.now();
  const period = date ? getDateRange(date, user.timeZone) : getTodayRange(now, user);
  const bookings = await bookingListQueries.listBuildingBookings(context.pool, { period, now, page });
  return mapPage(bookings, (booking) => serializeBooking(context, booking));
}

/** Returns an array of the user's own bookings that are in progress or start later today. */
export async function listTodaysBookings(context, user) {
  const now = context.clock.now();
  const bookings = await bookingListQueries.listUpcomingBookingsBefore(context.pool, {
    userId: user.id,
    cutoff: getTodayRange(now, user).end,
    now,
  });
  return bookings.map((booking) => serializeBooking(context, booking));
}

/** Counts the whole building's bookings that overlap today. */
export function countTodaysBookings({ pool, clock }, user) {
  const now = clock.now();
  return bookingListQueries.countBuildingBookings(pool, { period: getTodayRange(now, user), now });
}

export async function createAmenityBooking(context, user, { amenityId, start }) {
  const { id: bookingId } = await runInTransaction(context.pool, async (transaction) => {
    const { unitId } = await lockActiveUser(transaction, user.id);
    const amenity = await lockAmenity(transaction, user, amenityId);
    const now = context.clock.now();
    const slot = await getBookableSlot(transaction, { amenity, user: { ...user, unitId }, start, now });
    const isFree = amenity.feeCents === 0;
    return bookingQueries.insertBooking(transaction, {
      ...slot,
      amenityId,
      userId: user.id,
      unitId,
      status: isFree ? 'confirmed' : 'pending_payment',
      holdExpiresAt: isFree ? null : addMinutes(now, PAYMENT_HOLD_MINUTES),
      feeCents: amenity.feeCents,
      cancelDeadline: getCancelDeadline(amenity, slot.start),
      createdAt: now,
    });
  });
  return getBooking(context, user, bookingId);
}

/** The charge and the confirmation commit together, so a crash leaves both or neither. */
export async function payBookingFee(context, user, bookingId) {
  const { amenityId, userId } = await getBooking(context, user, bookingId);
  if (userId !== user.id) {
    throw new ForbiddenError();
  }
  return runInTransaction(context.pool, async (transaction) => {
    const payer = await lockActiveUser(transaction, user.id);
    // The clock is read under the amenity lock. Otherwise a hold could be paid after a new booking
    // had counted it as expired.
    await lockAmenity(transaction, user, amenityId);
    const booking = await lockBooking(transaction, user, { bookingId, now: context.clock.now() });
    if (booking.status === 'confirmed') {
      return serializeBooking(context, booking);
    }
    assertBookingPayable(booking, payer);
    await chargeBookingFee(context, transaction, {
      bookingId,
      payerId: payer.id,
      unitId: payer.unitId,
      amountCents: booking.feeCents,
      currency: user.currency,
      description: booking.amenityName,
    });
    await bookingQueries.markBookingConfirmed(transaction, { bookingId, unitId: payer.unitId });
    return getBooking(context, user, bookingId, transaction);
  });
}
