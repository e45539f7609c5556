// A calendar date is a `YYYY-MM-DD` string and a calendar month is `YYYY-MM`. Neither has a time zone.
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Includes both `firstDate` and `lastDate`. */
export function listCalendarDates(firstDate, lastDate) {
  const length = (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay + 1;
  return Array.from({ length }, (_value, index) => addCalendarDays(firstDate, index));
}

export function addCalendarMonths(calendarMonth, monthCount) {
  const firstDay = new Date(`${calendarMonth}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`.
 * A repeated time resolves to its first occurrence, and a skipped time moves forward by the gap.
 * It reads offsets directly, because constructing a TZDate is too slow for the slot list.
 */
export function getZonedInstant(date, time, timeZone) {
  const getOffsetMs = (timeMs) => tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  const localTimeMs = Date.parse(`${date}T${time}:00Z`);
  const previousOffsetMs = getOffsetMs(localTimeMs - millisecondsInDay);
  const offsetMs = getOffsetMs(localTimeMs - previousOffsetMs);
  const isSkipped = offsetMs !== previousOffsetMs && getOffsetMs(localTimeMs - offsetMs) !== offsetMs;
  return new Date(localTimeMs - (isSkipped ? previousOffsetMs : offsetMs));
}

/** Returns the half-open range [start, end) of `date` in `timeZone`. */
export function getDateRange(date, timeZone) {
  return {
    start: getZonedInstant(date, '00:00', timeZone),
    end: getZonedInstant(addCalendarDays(date, 1), '00:00', timeZone),
  };
}

/** Returns the half-open range [start, end) of `calendarMonth` in `timeZone`. */
export function getMonthRange(calendarMonth, timeZone) {
  return {
    start: getZonedInstant(`${calendarMonth}-01`, '00:00', timeZone),
    end: getZonedInstant(`${addCalendarMonths(calendarMonth, 1)}-01`, '00:00', timeZone),
  };
}
