import { tz, tzScan } from '@date-fns/tz';
import { addMinutes, differenceInMinutes, format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCalendarDate } from './buildingTime.js';
import { addCalendarDays, getZonedInstant } from './calendarDates.js';
import { findSlotByStart, generateSlots, getOpeningPeriod } from './slots.js';

const NEW_YORK = 'America/New_York';
// Includes clock changes at midnight and of 30 minutes, and offsets of 45 minutes and of 14 hours.
const TIME_ZONES = [
  NEW_YORK,
  'UTC',
  'Europe/Berlin',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];
const YEAR_RANGE = { start: new Date('2027-01-01'), end: new Date('2028-01-01') };

/** Returns the dates around each clock change of the year, and around its end. */
function listBoundaryDays(timeZone) {
  const changeDates = tzScan(timeZone, YEAR_RANGE).map((change) => getCalendarDate(change.date, timeZone));
  return [...changeDates, '2027-12-31'].flatMap((date) =>
    [-1, 0, 1].map((dayOffset) => ({ timeZone, date: addCalendarDays(date, dayOffset) })),
  );
}

const dayArbitrary = fc.constantFrom(...TIME_ZONES.flatMap(listBoundaryDays));
const timeArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 23 }), fc.constantFrom('00', '15', '30', '59'))
  .map(([hours, minutes]) => `${String(hours).padStart(2, '0')}:${minutes}`);
const scheduleArbitrary = fc.record({
  openTime: timeArbitrary,
  closeTime: timeArbitrary,
  slotMinutes: fc.integer({ min: 20, max: 300 }),
});

function assertSlotProperty(checkSlots) {
  fc.assert(
    fc.property(scheduleArbitrary, dayArbitrary, (schedule, { date, timeZone }) => {
      const period = getOpeningPeriod(schedule, date, timeZone);
      checkSlots(generateSlots(schedule, date, timeZone), { schedule, period, timeZone });
    }),
    { seed: 20270108, numRuns: 500 },
  );
}

function listStartTimes(schedule, date) {
  return generateSlots(schedule, date, NEW_YORK).map((slot) =>
    format(slot.start, 'HH:mm', { in: tz(NEW_YORK) }),
  );
}

describe('getZonedInstant', () => {
  it('returns an instant that shows the given time, for any time that exists', () => {
    const minuteArbitrary = fc.integer({ min: 0, max: 24 * 60 });
    fc.assert(
      fc.property(dayArbitrary, minuteArbitrary, ({ date, timeZone }, minuteCount) => {
        const formatLocalTime = (instant) => format(instant, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) });
        const expectedTime = formatLocalTime(addMinutes(new Date(date), minuteCount));

        expect(formatLocalTime(getZonedInstant(...expectedTime.split(' '), timeZone))).toBe(expectedTime);
      }),
      { seed: 20270108, numRuns: 2000 },
    );
  });

  it('moves a skipped time forward by the gap', () => {
    expect(getZonedInstant('2027-03-14', '02:30', NEW_YORK)).toEqual(new Date('2027-03-14T03:30-04:00'));
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(getZonedInstant('2027-11-07', '01:30', NEW_YORK)).toEqual(new Date('2027-11-07T01:30-04:00'));
  });
});

describe('generateSlots', () => {
  it('gives every slot a duration of slotMinutes', () => {
    assertSlotProperty((slots, { schedule }) => {
      slots.forEach((slot) => expect(differenceInMinutes(slot.end, slot.start)).toBe(schedule.slotMinutes));
    });
  });

  it('leaves no gap from the opening instant on', () => {
    assertSlotProperty((slots, { period }) => {
      slots.forEach((slot, index) => expect(slot.start).toEqual(slots[index - 1]?.end ?? period.start));
    });
  });

  it('ends every slot by the closing instant', () => {
    assertSlotProperty((slots, { period }) => {
      expect(slots.filter((slot) => slot.end > period.end)).toEqual([]);
    });
  });

  it('leaves less than one slot unused before closing', () => {
    assertSlotProperty((slots, { schedule, period }) => {
      expect(differenceInMinutes(period.end, slots.at(-1)?.end ?? period.start)).toBeLessThan(
        schedule.slotMinutes,
      );
    });
  });

  it.each([
    ['a length that does not divide the hours', '2027-01-10', '09:00', '11:30', ['09:00', '10:00']],
    ['closing at midnight', '2027-01-10', '22:00', '00:00', ['22:00', '23:00']],
    ['closing after midnight', '2027-01-10', '23:00', '02:00', ['23:00', '00:00', '01:00']],
    ['a skipped hour', '2027-03-14', '00:00', '04:00', ['00:00', '01:00', '03:00']],
    ['a repeated hour', '2027-11-07', '00:00', '03:00', ['00:00', '01:00', '01:00', '02:00']],
  ])('handles %s', (_description, date, openTime, closeTime, expectedTimes) => {
    expect(listStartTimes({ openTime, closeTime, slotMinutes: 60 }, date)).toEqual(expectedTimes);
  });

  it('opens for 24 hours when closeTime equals openTime', () => {
    expect(
      listStartTimes({ openTime: '06:00', closeTime: '06:00', slotMinutes: 60 }, '2027-01-10'),
    ).toHaveLength(24);
  });
});

describe('findSlotByStart', () => {
  it('finds every generated slot', () => {
    assertSlotProperty((slots, { schedule, timeZone }) => {
      expect(slots.map((slot) => findSlotByStart(schedule, slot.start, timeZone))).toEqual(slots);
    });
  });
});
