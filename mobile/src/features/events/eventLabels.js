import { tz } from '@date-fns/tz';
import { hasEventEnded, isEventFull } from '@fanlight/contracts/events';
import { differenceInCalendarDays, isAfter } from 'date-fns';
import { formatCount } from '../../utils/textFormat';
import { formatDayLabel } from '../../utils/timeFormat';

/** By the result of `getRsvpState`. The states `open` and `ended` have no pill. */
export const RSVP_STATE_PILLS = {
  cancelled: { label: 'Cancelled', tone: 'danger' },
  attending: { label: 'Going', tone: 'success', icon: 'check' },
  full: { label: 'Event full', tone: 'neutral' },
};

/** Returns `cancelled`, `ended`, `attending`, `full` or `open`, for the current user. */
export function getRsvpState(event, now = new Date()) {
  if (event.cancelledAt) {
    return 'cancelled';
  }
  if (hasEventEnded(event, now)) {
    return 'ended';
  }
  if (event.isAttending) {
    return 'attending';
  }
  return isEventFull(event) ? 'full' : 'open';
}

export function isEventClosed(event) {
  return ['cancelled', 'ended'].includes(getRsvpState(event));
}

/** `Happening now`, `Today`, `Tomorrow` or `In 3 days`, for an event that has not ended. */
export function formatCountdown(event, timeZone, now = new Date()) {
  if (isAfter(now, event.start)) {
    return 'Happening now';
  }
  const dayCount = differenceInCalendarDays(event.start, now, { in: tz(timeZone) });
  return dayCount > 1 ? `In ${dayCount} days` : formatDayLabel(event.start, timeZone, now);
}

/** `6 spots left`, `No spots left` or `Open to everyone` */
export function formatAvailability(event) {
  if (event.capacity === null) {
    return 'Open to everyone';
  }
  return isEventFull(event)
    ? 'No spots left'
    : `${formatCount(event.capacity - event.rsvpCount, 'spot')} left`;
}

export function formatRsvpCount(event) {
  const isClosed = isEventClosed(event);
  if (event.rsvpCount === 0) {
    return isClosed ? 'No one signed up' : 'No one has replied yet';
  }
  return `${formatCount(event.rsvpCount, 'person', 'people')} ${isClosed ? 'signed up' : 'going'}`;
}
