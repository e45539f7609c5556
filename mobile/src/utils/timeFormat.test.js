import { formatAge, formatDayAndTimeRange, formatDayLabel } from './timeFormat';

const TIME_ZONE = 'America/New_York';
const NOW = new Date('2027-01-08T17:00:00Z');

describe('formatDayLabel', () => {
  it.each([
    ['2027-01-09T04:59:00Z', 'Today'],
    ['2027-01-09T05:00:00Z', 'Tomorrow'],
    ['2027-01-05T17:00:00Z', 'Tuesday'],
    ['2027-01-12T17:00:00Z', 'Tue, Jan 12'],
    ['2026-12-02T17:00:00Z', 'Dec 2, 2026'],
  ])('formats %s as %s', (instant, expectedLabel) => {
    expect(formatDayLabel(instant, TIME_ZONE, NOW)).toBe(expectedLabel);
  });
});

describe('formatDayAndTimeRange', () => {
  it.each([
    ['2027-01-08T23:00:00Z', '2027-01-09T01:00:00Z', 'Today, 6:00–8:00\u00a0PM'],
    ['2027-01-09T03:00:00Z', '2027-01-09T06:00:00Z', 'Today, 10:00\u00a0PM–1:00\u00a0AM'],
    ['2027-01-08T23:00:00Z', '2027-01-10T01:00:00Z', 'Today, 6:00\u00a0PM – Tomorrow, 8:00\u00a0PM'],
  ])('formats %s to %s as %s', (start, end, expectedText) => {
    expect(formatDayAndTimeRange(start, end, TIME_ZONE, NOW)).toBe(expectedText);
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-08T17:00:20Z', 'Just now'],
    ['2027-01-08T16:35:00Z', '25 min ago'],
    ['2027-01-08T15:00:00Z', '2 h ago'],
    ['2027-01-07T15:00:00Z', 'Yesterday'],
  ])('formats %s as %s', (instant, expectedText) => {
    expect(formatAge(instant, TIME_ZONE, NOW)).toBe(expectedText);
  });
});
