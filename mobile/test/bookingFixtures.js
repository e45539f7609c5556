import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addCalendarDays, getZonedInstant } from '@fanlight/contracts/calendarDates';
import { addHours, subHours } from 'date-fns';
import { BUILDING, RESIDENT } from './userFixtures';

export const AMENITY = {
  id: 'amenity-1',
  name: 'Roof terrace',
  rules: 'No glass.\nMusic off by 9:30 PM.',
  scene: 'terrace',
  imageId: null,
  imageUrl: null,
  thumbnailUrl: null,
  openTime: '10:00',
  closeTime: '22:00',
  slotMinutes: 120,
  capacity: 1,
  feeCents: 0,
  maxActivePerUser: 2,
  cancelHours: 24,
  maxAdvanceDays: 30,
  archived: false,
  closures: [],
};

export function getFutureDate(dayOffset) {
  return addCalendarDays(getCalendarDate(new Date(), BUILDING.timeZone), dayOffset);
}

/** 4:00 to 6:00 PM, three days from now. */
export function buildSlot(overrides = {}) {
  const start = getZonedInstant(getFutureDate(3), '16:00', BUILDING.timeZone);
  return {
    start: start.toISOString(),
    end: addHours(start, 2).toISOString(),
    available: true,
    remainingCount: 1,
    unavailableReason: null,
    ownBookingId: null,
    ...overrides,
  };
}

export function buildBooking(overrides = {}) {
  const { start, end } = buildSlot();
  return {
    id: 'booking-1',
    amenityId: AMENITY.id,
    amenityName: AMENITY.name,
    amenityScene: AMENITY.scene,
    amenityImageUrl: null,
    amenityThumbnailUrl: null,
    userId: RESIDENT.id,
    user: { id: RESIDENT.id, name: RESIDENT.name, avatarUrl: null },
    unitLabel: RESIDENT.unitLabel,
    start,
    end,
    status: 'confirmed',
    feeCents: 0,
    paymentId: null,
    refundStatus: null,
    holdExpiresAt: null,
    cancelDeadline: subHours(start, 24).toISOString(),
    cancelCause: null,
    cancelReason: null,
    ...overrides,
  };
}
