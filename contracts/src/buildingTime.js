import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { getDateRange } from './calendarDates.js';

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns the half-open range [start, end) of the calendar day in `timeZone` that contains `instant`. */
export function getDayRange(instant, timeZone) {
  return getDateRange(getCalendarDate(instant, timeZone), timeZone);
}

/** Formats `instant` for a sentence, as in `Fri, Jan 8 at 7:00 PM`. */
export function formatInstant(instant, timeZone) {
  return format(instant, "EEE, MMM d 'at' h:mm a", { in: tz(timeZone) });
}
