// A `schedule` is an amenity's `{ openTime, closeTime, slotMinutes }`. A slot is `{ start, end }`, as Dates.
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { getCalendarDate } from './buildingTime.js';
import { addCalendarDays, getZonedInstant } from './calendarDates.js';

function getMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the length of the opening period on a day with no daylight-saving change. */
export function countOpenMinutes({ openTime, closeTime }) {
  const minuteCount = getMinuteOfDay(closeTime) - getMinuteOfDay(openTime);
  return minuteCount > 0 ? minuteCount : minuteCount + minutesInDay;
}

/** Returns the opening period that starts on `date`. */
export function getOpeningPeriod({ openTime, closeTime }, date, timeZone) {
  const closeDate = closeTime <= openTime ? addCalendarDays(date, 1) : date;
  return {
    start: getZonedInstant(date, openTime, timeZone),
    end: getZonedInstant(closeDate, closeTime, timeZone),
  };
}

/** Slots step from `openTime` in elapsed minutes, so each has its full length across a clock change. */
export function generateSlots(schedule, date, timeZone) {
  const period = getOpeningPeriod(schedule, date, timeZone);
  const slotMs = schedule.slotMinutes * millisecondsInMinute;
  const slots = [];
  for (let startMs = period.start.getTime(); startMs + slotMs <= period.end.getTime(); startMs += slotMs) {
    slots.push({ start: new Date(startMs), end: new Date(startMs + slotMs) });
  }
  return slots;
}

/** Returns the slot that starts at `start`, or undefined. A slot after midnight belongs to the previous date. */
export function findSlotByStart(schedule, start, timeZone) {
  const findOnDate = (date) =>
    generateSlots(schedule, date, timeZone).find((slot) => slot.start.getTime() === start.getTime());
  const startDate = getCalendarDate(start, timeZone);
  return findOnDate(startDate) ?? findOnDate(addCalendarDays(startDate, -1));
}
