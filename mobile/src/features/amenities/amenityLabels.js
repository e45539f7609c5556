import { formatMoney } from '@fanlight/contracts/money';
import { formatCount, joinDetails } from '../../utils/textFormat';

/** `18:00` becomes `6 PM`, and `06:30` becomes `6:30 AM`. */
function formatOpeningTime(time) {
  const [hours, minutes] = time.split(':');
  const minutesText = minutes === '00' ? '' : `:${minutes}`;
  return `${Number(hours) % 12 || 12}${minutesText} ${Number(hours) < 12 ? 'AM' : 'PM'}`;
}

/** `10 AM–10 PM · 2-hour slots` */
export function formatSchedule({ openTime, closeTime, slotMinutes }) {
  return joinDetails(
    openTime === closeTime
      ? 'Open 24 hours'
      : `${formatOpeningTime(openTime)}–${formatOpeningTime(closeTime)}`,
    slotMinutes % 60 === 0 ? `${slotMinutes / 60}-hour slots` : `${slotMinutes}-minute slots`,
  );
}

export function formatCancelPolicy({ cancelHours }) {
  return cancelHours === 0
    ? 'Free until your booking starts'
    : `Free until ${formatCount(cancelHours, 'hour')} before your booking`;
}

export function describeAffectedBookings({ bookingCount, refundCents }, currency) {
  if (bookingCount === 0) {
    return 'No bookings are affected.';
  }
  const refundText = refundCents > 0 ? ` and ${formatMoney(refundCents, currency)} refunded` : '';
  return `${formatCount(bookingCount, 'booking')} will be cancelled${refundText}. Everyone affected is notified.`;
}
