// The slot list and a new booking are decided by the same functions, so they cannot disagree.
import { findSlotByStart, generateSlots } from '@fanlight/contracts/slots';
import { millisecondsInDay } from 'date-fns/constants';
import { ConflictError } from '../../errors.js';
import { getVisibleAmenity } from '../amenities/amenityService.js';
import * as bookingQueries from './bookingQueries.js';

export const UNIT_REQUIRED = {
  code: 'unit_required',
  message: 'The fee goes on a unit’s account, and you do not have a unit.',
};

const MESSAGES_BY_UNAVAILABLE_REASON = {
  slot_started: 'This time has already started. Please pick a later one.',
  already_booked: 'You already have a booking at this time.',
  amenity_closed: 'This amenity is closed at that time. Please pick another.',
  too_far_ahead: 'This time is not open for booking yet. Please pick an earlier one.',
  slot_full: 'This time was just taken. Please pick another.',
};

function listOverlappingRanges(ranges, slot) {
  return ranges.filter((range) => range.startMs < slot.end.getTime() && range.endMs > slot.start.getTime());
}

function findUnavailableReason(slot, { amenity, usage, restriction, now }) {
  const leadTimeMs = slot.start.getTime() - now.getTime();
  if (leadTimeMs <= 0) {
    return 'slot_started';
  }
  if (slot.ownBookingId) {
    return 'already_booked';
  }
  if (listOverlappingRanges(usage.closedRanges, slot).length > 0) {
    return 'amenity_closed';
  }
  if (leadTimeMs > amenity.maxAdvanceDays * millisecondsInDay) {
    return 'too_far_ahead';
  }
  if (slot.remainingCount === 0) {
    return 'slot_full';
  }
  return restriction?.code ?? null;
}

/** Counts by overlap, because a booking made before `slotMinutes` changed can span several slots. */
function getSlotAvailability({ start, end }, { amenity, usage, restriction, now }) {
  const bookedRanges = listOverlappingRanges(usage.bookedRanges, { start, end });
  const bookingCount = bookedRanges.reduce((sum, range) => sum + range.bookingCount, 0);
  const remainingCount = Math.max(0, amenity.capacity - bookingCount);
  const ownBookingId = bookedRanges.find((range) => range.ownBookingId)?.ownBookingId ?? null;
  const unavailableReason = findUnavailableReason(
    { start, end, remainingCount, ownBookingId },
    { amenity, usage, restriction, now },
  );
  return {
    start,
    end,
    available: unavailableReason === null,
    remainingCount,
    unavailableReason,
    ownBookingId,
  };
}

/** Returns `{ code, message }` when the user can book no slot of the amenity, or null. */
function findUserRestriction(user, { amenity, usage }) {
  if (amenity.feeCents > 0 && !user.unitId) {
    return UNIT_REQUIRED;
  }
  if (usage.ownUpcomingCount >= amenity.maxActivePerUser) {
    const limitText = amenity.maxActivePerUser === 1 ? '1 booking' : `${amenity.maxActivePerUser} bookings`;
    return {
      code: 'booking_limit_reached',
      message: `You can hold ${limitText} here at a time. Cancel one, or book again after it ends.`,
    };
  }
  return null;
}

export async function listSlots({ pool, clock }, user, amenityId, date) {
  const amenity = await getVisibleAmenity(pool, user, amenityId);
  const slots = amenity.archived ? [] : generateSlots(amenity, date, user.timeZone);
  if (slots.length === 0) {
    return { items: [], restriction: null };
  }
  const now = clock.now();
  const period = { start: slots[0].start, end: slots.at(-1).end };
  const usage = await bookingQueries.findAmenityUsage(pool, { amenityId, userId: user.id, period, now });
  const restriction = findUserRestriction(user, { amenity, usage });
  return {
    items: slots.map((slot) => getSlotAvailability(slot, { amenity, usage, restriction, now })),
    restriction,
  };
}

/** Returns the slot at `start`, or throws the reason that `user` cannot book it. The caller locks `amenity`. */
export async function getBookableSlot(transaction, { amenity, user, start, now }) {
  const slot = findSlotByStart(amenity, start, user.timeZone);
  if (!slot || amenity.archived) {
    throw new ConflictError('slot_not_offered', 'This time is not offered. Please pick another.');
  }
  const usage = await bookingQueries.findAmenityUsage(transaction, {
    amenityId: amenity.id,
    userId: user.id,
    period: slot,
    now,
  });
  const restriction = findUserRestriction(user, { amenity, usage });
  const { unavailableReason } = getSlotAvailability(slot, { amenity, usage, restriction, now });
  if (unavailableReason) {
    const message = MESSAGES_BY_UNAVAILABLE_REASON[unavailableReason] ?? restriction.message;
    throw new ConflictError(unavailableReason, message);
  }
  return slot;
}
