import { AMENITY } from '../../../test/bookingFixtures';
import { getBookableDates, isClosedOnDate } from './bookableDates';

const TIME_ZONE = 'America/New_York';

function buildClosedAmenity(start, end) {
  return {
    ...AMENITY,
    closures: [{ start: `2027-01-08T${start}:00-05:00`, end: `2027-01-08T${end}:00-05:00` }],
  };
}

describe('getBookableDates', () => {
  it.each([
    ['today while it has a slot left', AMENITY, '19:59', '2027-01-08'],
    ['tomorrow once the last slot has started', AMENITY, '20:00', '2027-01-09'],
    ['the day after a closure', buildClosedAmenity('10:00', '22:00'), '09:00', '2027-01-09'],
    [
      'yesterday while its hours run past midnight',
      { ...AMENITY, closeTime: '04:00' },
      '01:00',
      '2027-01-07',
    ],
  ])('defaults to %s', (_description, amenity, time, expectedDate) => {
    const now = new Date(`2027-01-08T${time}:00-05:00`);

    expect(getBookableDates(amenity, TIME_ZONE, now).defaultDate).toBe(expectedDate);
  });
});

describe('isClosedOnDate', () => {
  it('is true when a closure overlaps every slot', () => {
    expect(isClosedOnDate(buildClosedAmenity('11:00', '21:00'), '2027-01-08', TIME_ZONE)).toBe(true);
  });

  it('is false when one slot stays open', () => {
    expect(isClosedOnDate(buildClosedAmenity('10:00', '20:00'), '2027-01-08', TIME_ZONE)).toBe(false);
  });
});
