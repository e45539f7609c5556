import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addCalendarDays, listCalendarDates } from '@fanlight/contracts/calendarDates';
import { generateSlots, getOpeningPeriod } from '@fanlight/contracts/slots';
import { areIntervalsOverlapping } from 'date-fns';

const MAX_SEARCH_DAY_COUNT = 31;

function listOpenSlots(amenity, date, timeZone) {
  return generateSlots(amenity, date, timeZone).filter(
    (slot) => !amenity.closures.some((closure) => areIntervalsOverlapping(closure, slot)),
  );
}

export function listClosuresOnDate(amenity, date, timeZone) {
  const period = getOpeningPeriod(amenity, date, timeZone);
  return amenity.closures.filter((closure) => areIntervalsOverlapping(closure, period));
}

export function isClosedOnDate(amenity, date, timeZone) {
  return amenity.closures.length > 0 && listOpenSlots(amenity, date, timeZone).length === 0;
}

/**
 * Returns the range of the day strip and `defaultDate`, the first date with an open slot still to come.
 * The range starts yesterday while an opening period that crosses midnight has slots left.
 */
export function getBookableDates(amenity, timeZone, now) {
  const today = getCalendarDate(now, timeZone);
  const searchDayCount = Math.min(amenity.maxAdvanceDays, MAX_SEARCH_DAY_COUNT);
  const candidateDates = listCalendarDates(
    addCalendarDays(today, -1),
    addCalendarDays(today, searchDayCount),
  );
  const defaultDate =
    candidateDates.find((date) => listOpenSlots(amenity, date, timeZone).some((slot) => slot.start > now)) ??
    today;
  return {
    firstDate: defaultDate < today ? defaultDate : today,
    lastDate: addCalendarDays(today, amenity.maxAdvanceDays),
    defaultDate,
  };
}
