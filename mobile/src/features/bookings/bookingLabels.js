import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { isPast, subMinutes } from 'date-fns';
import { formatDayLabel, formatTimeRange } from '../../utils/timeFormat';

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

export function isBookingActive(booking) {
  return ['unpaid', 'confirmed'].includes(getBookingPhase(booking));
}

/** `6:00–8:00 PM` or `3:00 PM–11:00 AM next day`, for a booking or a slot. */
export function formatBookedHours({ start, end }, timeZone) {
  const lastMinute = subMinutes(end, 1);
  const isOvernight = getCalendarDate(start, timeZone) !== getCalendarDate(lastMinute, timeZone);
  return `${formatTimeRange(start, end, timeZone)}${isOvernight ? ' next day' : ''}`;
}

/** `Today, 6:00–8:00 PM` */
export function formatBookedDayAndHours(booking, timeZone) {
  return `${formatDayLabel(booking.start, timeZone)}, ${formatBookedHours(booking, timeZone)}`;
}

export function getBookingPill(booking) {
  return REFUND_PILLS[booking.refundStatus] ?? PILLS_BY_PHASE[getBookingPhase(booking)];
}
