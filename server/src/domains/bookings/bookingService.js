import { getCancelDeadline, PAYMENT_HOLD_MINUTES } from '@fanlight/contracts/bookings';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { addMinutes } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError } from '../../errors.js';
import { lockAmenity } from '../amenities/amenityService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { signPhotoUrl, signThumbnailUrl } from '../uploads/photoUrls.js';
import { getBookableSlot } from './availabilityService.js';
import * as bookingQueries from './bookingQueries.js';

export function serializeBooking(context, booking) {
  return {
    ...booking,
    user: serializeUserSummary(context, booking.user),
    amenityImageUrl: signPhotoUrl(context, booking.amenityImageId),
    amenityThumbnailUrl: signThumbnailUrl(context, booking.amenityImageId),
  };
}

function assertBookingVisible(booking, user) {
  if (!booking || (booking.userId !== user.id && !hasStaffAccess(user))) {
    throw new NotFoundError('This booking is no longer available.');
  }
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
      now,
    });
  });
  return getBooking(context, user, bookingId);
}
