import { formatCountdown } from './eventLabels';

describe('formatCountdown', () => {
  const now = new Date('2027-01-08T22:00-05:00');

  it.each([
    ['2027-01-08T21:00-05:00', 'Happening now'],
    ['2027-01-08T23:30-05:00', 'Today'],
    ['2027-01-09T00:30-05:00', 'Tomorrow'],
    ['2027-01-11T07:00-05:00', 'In 3 days'],
  ])('formats a start at %s as "%s" in the building time zone', (start, expectedText) => {
    expect(formatCountdown({ start }, 'America/New_York', now)).toBe(expectedText);
  });
});
