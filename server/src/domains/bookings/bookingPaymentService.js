import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { lockAmenity } from '../amenities/amenityService.js';
import { chargeBookingFee } from '../payments/paymentService.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { UNIT_REQUIRED } from './availabilityService.js';
import * as bookingQueries from './bookingQueries.js';
import { getBooking, lockBooking, serializeBooking } from './bookingService.js';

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
