import { describe, expect, it } from 'vitest';
import { getCalendarDate, getDayRange } from './buildingTime.js';

describe('getDayRange', () => {
  it('spans 23 hours on the day that daylight saving starts', () => {
    expect(getDayRange(new Date('2027-03-14T18:00:00Z'), 'America/New_York')).toEqual({
      start: new Date('2027-03-14T05:00:00Z'),
      end: new Date('2027-03-15T04:00:00Z'),
    });
  });

  it('ends at midnight when daylight saving skips the midnight that starts the day', () => {
    const { end } = getDayRange(new Date('2026-09-06T18:00:00Z'), 'America/Santiago');

    expect(end).toEqual(new Date('2026-09-07T03:00:00Z'));
  });
});

describe('getCalendarDate', () => {
  it('uses timeZone when the UTC date differs', () => {
    expect(getCalendarDate(new Date('2027-01-09T02:00:00Z'), 'America/New_York')).toBe('2027-01-08');
  });
});
