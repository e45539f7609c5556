// Every function takes a Date or an ISO string, and the building's `timeZone` from `useBuilding`.
import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays, differenceInHours, differenceInMinutes, format } from 'date-fns';

const DAYS_PER_WEEK = 7;
const LABELS_BY_DAY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function convertToZone(instant, timeZone) {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

/** Formats with a date-fns pattern. */
export function formatInZone(instant, timeZone, pattern) {
  return format(convertToZone(instant, timeZone), pattern);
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
  const date = convertToZone(instant, timeZone);
  const today = convertToZone(now, timeZone);
  const dayOffset = differenceInCalendarDays(date, today);
  if (dayOffset in LABELS_BY_DAY_OFFSET) {
    return LABELS_BY_DAY_OFFSET[dayOffset];
  }
  if (dayOffset < 0 && dayOffset > -DAYS_PER_WEEK) {
    return format(date, 'EEEE');
  }
  return format(date, date.getFullYear() === today.getFullYear() ? 'EEE, MMM d' : 'MMM d, yyyy');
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
