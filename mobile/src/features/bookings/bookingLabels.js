import { isPast } from 'date-fns';

const PILLS_BY_PHASE = {
  unpaid: { label: 'Unpaid', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const REFUND_PILLS = {
  pending: { label: 'Refunding', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'info' },
};

/** Refines `booking.status` to `unpaid`, `confirmed`, `ended`, `expired` or `cancelled`. */
export function getBookingPhase(booking) {
  if (booking.status === 'pending_payment') {
    return 'unpaid';
  }
  if (booking.status === 'confirmed') {
    return isPast(booking.end) ? 'ended' : 'confirmed';
  }
  return booking.cancelCause === 'expired' ? 'expired' : 'cancelled';
}

export function getBookingPill(booking) {
  return REFUND_PILLS[booking.refundStatus] ?? PILLS_BY_PHASE[getBookingPhase(booking)];
}
