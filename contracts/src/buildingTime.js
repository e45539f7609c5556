import { tz } from '@date-fns/tz';
import { addDays, format, startOfDay } from 'date-fns';

/** Returns the half-open range [start, end) of the calendar day in `timeZone` that contains `instant`. */
export function getDayRange(instant, timeZone) {
  const start = startOfDay(instant, { in: tz(timeZone) });
  const end = startOfDay(addDays(start, 1));
  return { start: new Date(start.getTime()), end: new Date(end.getTime()) };
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}
