import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { IS_ACTIVE, IS_UPCOMING, OVERLAPS_PERIOD, SELECT_BOOKINGS } from './bookingFragments.js';

export function findBookingById(database, { bookingId, now }) {
  return queryRow(database, `${SELECT_BOOKINGS} WHERE bookings.id = $2`, [now, bookingId]);
}

/** Reads in a second statement, so that the result includes a payment committed during the wait for the lock. */
export async function findBookingForUpdate(transaction, { bookingId, now }) {
  await executeStatement(transaction, 'SELECT id FROM bookings WHERE id = $1 FOR NO KEY UPDATE', [bookingId]);
  return findBookingById(transaction, { bookingId, now });
}

/**
 * Returns what decides the availability of the slots in `period`:
 * `bookedRanges` (`{ startMs, endMs, bookingCount, ownBookingId }`), `closedRanges` (`{ startMs, endMs }`)
 * and the number of upcoming bookings that the user holds for the amenity.
 */
export function findAmenityUsage(database, { amenityId, userId, period, now }) {
  return queryRow(
    database,
    `WITH booked_ranges AS (
       SELECT extract(epoch FROM starts_at) * 1000 AS "startMs", extract(epoch FROM ends_at) * 1000 AS "endMs",
              count(*) AS "bookingCount", min(id::text) FILTER (WHERE user_id = $5) AS "ownBookingId"
       FROM bookings
       WHERE amenity_id = $4 AND ${IS_ACTIVE} AND ${OVERLAPS_PERIOD}
       GROUP BY starts_at, ends_at
     ), closed_ranges AS (
       SELECT extract(epoch FROM starts_at) * 1000 AS "startMs", extract(epoch FROM ends_at) * 1000 AS "endMs"
       FROM amenity_closures
       WHERE amenity_id = $4 AND ends_at > $2 AND starts_at < $3
     )
     SELECT (SELECT coalesce(json_agg(booked_ranges), '[]') FROM booked_ranges) AS booked_ranges,
            (SELECT coalesce(json_agg(closed_ranges), '[]') FROM closed_ranges) AS closed_ranges,
            (SELECT count(*)::integer
             FROM bookings
             WHERE user_id = $5 AND amenity_id = $4 AND ${IS_UPCOMING}) AS own_upcoming_count`,
    [now, period.start, period.end, amenityId, userId],
  );
}

export function insertBooking(database, { now, ...booking }) {
  return queryRow(
    database,
    `INSERT INTO bookings (amenity_id, user_id, unit_id, starts_at, ends_at, status, hold_expires_at,
                           fee_cents, cancel_deadline, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING id`,
    [
      booking.amenityId,
      booking.userId,
      booking.unitId,
      booking.start,
      booking.end,
      booking.status,
      booking.holdExpiresAt,
      booking.feeCents,
      booking.cancelDeadline,
      now,
    ],
  );
}

export function markBookingConfirmed(database, { bookingId, unitId }) {
  return executeStatement(
    database,
    `UPDATE bookings SET status = 'confirmed', hold_expires_at = NULL, unit_id = $2 WHERE id = $1`,
    [bookingId, unitId],
  );
}

export function markBookingCancelled(database, { bookingId, cause, reason }) {
  return executeStatement(
    database,
    `UPDATE bookings
     SET status = 'cancelled', hold_expires_at = NULL, cancel_cause = $2, cancel_reason = $3
     WHERE id = $1`,
    [bookingId, cause, reason],
  );
}

export function listAffectedBookingsForUpdate(transaction, { amenityId, period, now }) {
  return queryRows(
    transaction,
    `${SELECT_BOOKINGS}
     WHERE bookings.amenity_id = $4 AND ${IS_UPCOMING} AND ${OVERLAPS_PERIOD}
     ORDER BY bookings.id
     FOR NO KEY UPDATE OF bookings`,
    [now, period.start, period.end, amenityId],
  );
}

export function listFutureBookingsForUpdate(transaction, { userId, now }) {
  return queryRows(
    transaction,
    `SELECT id, user_id
     FROM bookings
     WHERE user_id = $2 AND ${IS_ACTIVE} AND starts_at > $1
     ORDER BY id
     FOR NO KEY UPDATE`,
    [now, userId],
  );
}
