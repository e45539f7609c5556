// Every function takes a Date or an ISO string, and the building's `timeZone` from `useBuilding`.
import { TZDate, tzOffset } from '@date-fns/tz';
import { differenceInHours, differenceInMinutes, format } from 'date-fns';
import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoizeResults } from './memoize';

const LABELS_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const NO_BREAK_SPACE = '\u00a0';
// On a phone each offset lookup runs the Intl polyfill, and a list formats every item again when one changes.
const MAX_CACHE_ENTRY_COUNT = 2000;

const formatTimestamp = memoizeResults(
  (timeMs, timeZone, pattern) =>
    format(new TZDate(timeMs, timeZone), pattern).replace(/ (?=[AP]M)/, NO_BREAK_SPACE),
  MAX_CACHE_ENTRY_COUNT,
);

/** `dayIndex` counts calendar days since 1970 in `timeZone`. */
const getCalendarDay = memoizeResults((timeMs, timeZone) => {
  const localTimeMs = timeMs + tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  return {
    dayIndex: Math.floor(localTimeMs / millisecondsInDay),
    year: new Date(localTimeMs).getUTCFullYear(),
  };
}, MAX_CACHE_ENTRY_COUNT);

/** Formats with a date-fns pattern. A line never breaks before AM or PM. */
export function formatInZone(instant, timeZone, pattern) {
  return formatTimestamp(new Date(instant).getTime(), timeZone, pattern);
}

/** `6:00 PM` */
export function formatClockTime(instant, timeZone) {
  return formatInZone(instant, timeZone, 'h:mm a');
}

/** `Friday, January 8` */
export function formatLongDay(instant, timeZone) {
  return formatInZone(instant, timeZone, 'EEEE, MMMM d');
}

/** `Today`, `Yesterday`, `Tomorrow`, `Tuesday` (past week), `Sun, Jan 10` or `Dec 2, 2025` */
export function formatDayLabel(instant, timeZone, now = new Date()) {
  const day = getCalendarDay(new Date(instant).getTime(), timeZone);
  // Days start on a whole minute, so all calls within a minute can share one cache entry.
  const today = getCalendarDay(new Date(now).setUTCSeconds(0, 0), timeZone);
  const dayOffset = day.dayIndex - today.dayIndex;
  if (dayOffset in LABELS_BY_DAY_OFFSET) {
    return LABELS_BY_DAY_OFFSET[dayOffset];
  }
  if (dayOffset < 0 && dayOffset > -daysInWeek) {
    return formatInZone(instant, timeZone, 'EEEE');
  }
  return formatInZone(instant, timeZone, day.year === today.year ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** `Today, 6:00 PM` */
export function formatDayAndTime(instant, timeZone, now) {
  return `${formatDayLabel(instant, timeZone, now)}, ${formatClockTime(instant, timeZone)}`;
}

/** `tomorrow, 9:41 AM`, for the middle of a sentence. */
export function formatDayAndTimeInSentence(instant, timeZone, now) {
  return formatDayAndTime(instant, timeZone, now).replace(/^(Yesterday|Today|Tomorrow)/, (label) =>
    label.toLowerCase(),
  );
}

/** `6:00–8:00 PM` or `11:00 AM–1:00 PM` */
export function formatTimeRange(start, end, timeZone) {
  const isSameHalfDay = formatInZone(start, timeZone, 'd a') === formatInZone(end, timeZone, 'd a');
  const startText = formatInZone(start, timeZone, isSameHalfDay ? 'h:mm' : 'h:mm a');
  return `${startText}–${formatClockTime(end, timeZone)}`;
}

/** `Today, 6:00–8:00 PM`. A range of a day or more names both days. */
export function formatDayAndTimeRange(start, end, timeZone, now) {
  if (differenceInHours(end, start) >= 24) {
    return `${formatDayAndTime(start, timeZone, now)} – ${formatDayAndTime(end, timeZone, now)}`;
  }
  return `${formatDayLabel(start, timeZone, now)}, ${formatTimeRange(start, end, timeZone)}`;
}

/** `Just now`, `25 min ago`, `2 h ago`, then the day label. */
export function formatAge(instant, timeZone, now = new Date()) {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const hourCount = differenceInHours(now, instant);
  return hourCount < 24 ? `${hourCount} h ago` : formatDayLabel(instant, timeZone, now);
}
