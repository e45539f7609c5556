import { isTimeZone } from '@fanlight/contracts/building';
import { getZonedInstant } from '@fanlight/contracts/calendarDates';
import { formatMoney } from '@fanlight/contracts/money';
import { formatInZone } from '../utils/timeFormat';

const PHONE_TIME_ZONE = 'Asia/Tokyo';

beforeAll(() => {
  // Leaves an engine that can only name its time zone, so every result below comes from the polyfills.
  class EngineDateTimeFormat {
    resolvedOptions() {
      return { locale: 'en-US', timeZone: PHONE_TIME_ZONE };
    }
  }
  globalThis.Intl = { DateTimeFormat: EngineDateTimeFormat };
  require('./intlPolyfills');
});

it('keeps the time zone of the phone as the default', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions()).toMatchObject({
    calendar: 'gregory',
    timeZone: PHONE_TIME_ZONE,
  });
});

it.each([
  ['2027-03-14T06:59:00Z', 'America/New_York', '2027-03-14 01:59'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '2027-03-14 03:00'],
  ['2027-01-08T02:00:00Z', 'America/St_Johns', '2027-01-07 22:30'],
  ['2027-01-08T19:00:00Z', 'Asia/Calcutta', '2027-01-09 00:30'],
  ['2027-01-08T12:00:00Z', 'Europe/London', '2027-01-08 12:00'],
  ['2027-01-08T12:00:00Z', 'UTC', '2027-01-08 12:00'],
])('formats %s in %s as %s', (instant, timeZone, expectedText) => {
  expect(formatInZone(instant, timeZone, 'yyyy-MM-dd HH:mm')).toBe(expectedText);
});

it('resolves a repeated local time to its first occurrence', () => {
  expect(getZonedInstant('2027-11-07', '01:30', 'America/New_York')).toEqual(
    new Date('2027-11-07T05:30:00Z'),
  );
});

it('refuses an unknown time zone', () => {
  expect(isTimeZone('America/Atlantis')).toBe(false);
});

it.each([
  [4000, 'USD', '$40'],
  [123_450, 'EUR', '€1,234.50'],
  [-1250, 'GBP', '-£12.50'],
])('formats %i cents of %s as %s', (cents, currency, expectedText) => {
  expect(formatMoney(cents, currency)).toBe(expectedText);
});
