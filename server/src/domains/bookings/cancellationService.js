import { formatInstant } from '@fanlight/contracts/buildingTime';
import { formatMoney } from '@fanlight/contracts/money';
import { isManager } from '@fanlight/contracts/roles';
import { isAfter } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { notifyUsers } from '../notifications/notificationService.js';
import { enqueueRefund } from '../payments/paymentService.js';
import * as bookingQueries from './bookingQueries.js';
import { getBooking, lockBooking, serializeBooking } from './bookingService.js';

/** Cancels a locked, active booking. Returns the cents that will be refunded. */
async function cancelWithRefund(transaction, booking, { actorId, reason = null }) {
  const cause = actorId === booking.userId ? 'user' : 'management';
  await bookingQueries.markBookingCancelled(transaction, { bookingId: booking.id, cause, reason });
  return enqueueRefund(transaction, { bookingId: booking.id, actorId });
}

function assertBeforeCancelDeadline(booking, { now, timeZone }) {
  if (booking.status === 'confirmed' && isAfter(now, booking.cancelDeadline)) {
    throw new ConflictError(
      'cancel_deadline_passed',
      `It is too late to cancel this booking. The deadline was ${formatInstant(booking.cancelDeadline, timeZone)}.`,
    );
  }
}

function assertBookingNotEnded(booking, now) {
  if (!isAfter(booking.end, now)) {
    throw new ConflictError('booking_ended', 'This booking has already ended.');
  }
}

/** Cancels a locked, active booking whatever its deadline, refunds it and notifies its user. */
export async function cancelAsManager(context, transaction, booking, { manager, reason }) {
  const refundCents = await cancelWithRefund(transaction, booking, { actorId: manager.id, reason });
  const startText = formatInstant(booking.start, manager.timeZone);
  const refundText = refundCents > 0 && `${formatMoney(refundCents, manager.currency)} will be refunded.`;
  await recordAuditEntry(context, transaction, {
    actorId: manager.id,
    action: 'booking.cancelled',
    targetId: booking.id,
    subjectUserId: booking.userId,
    detail: `${booking.amenityName}, ${startText}`,
  });
  await notifyUsers(context, transaction, [booking.userId], {
    category: 'bookings',
    title: `${booking.amenityName} booking cancelled`,
    body: [`${startText}.`, refundText, reason].filter(Boolean).join(' '),
    targetType: 'booking',
    targetId: booking.id,
    actorId: manager.id,
  });
}

export function cancelAmenityBooking(context, user, bookingId, { reason }) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    const booking = await lockBooking(transaction, user, { bookingId, now });
    const isOwner = booking.userId === user.id;
    if (!isOwner && !isManager(user)) {
      throw new ForbiddenError();
    }
    if (booking.status === 'cancelled') {
      return serializeBooking(context, booking);
    }
    if (isOwner) {
      assertBeforeCancelDeadline(booking, { now, timeZone: user.timeZone });
      await cancelWithRefund(transaction, booking, { actorId: user.id });
    } else {
      assertBookingNotEnded(booking, now);
      await cancelAsManager(context, transaction, booking, { manager: user, reason });
    }
    return getBooking(context, user, bookingId, transaction);
  });
}

/** Cancels and refunds the bookings that a departing user has not started, whatever their deadlines. */
export async function cancelFutureBookings({ clock }, transaction, { userId, actorId }) {
  const bookings = await bookingQueries.listFutureBookingsForUpdate(transaction, {
    userId,
    now: clock.now(),
  });
  for (const booking of bookings) {
    await cancelWithRefund(transaction, booking, { actorId });
  }
}
