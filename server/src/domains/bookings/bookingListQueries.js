import { ID_TIEBREAK, queryPage, TIME_ASCENDING, TIME_DESCENDING } from '../../db/pagination.js';
import { queryRow, queryRows } from '../../db/query.js';
import {
  IS_ACTIVE,
  IS_UPCOMING,
  MAX_DURATION,
  OVERLAPS_PERIOD,
  SELECT_BOOKINGS,
} from './bookingFragments.js';

// PostgreSQL starts an index scan at the cursor and ignores a tighter bound on the same column.
// Each earliest-first list therefore raises its cursor with `greatest`, or its first page would scan all history.
const EARLIEST_FIRST = { start: TIME_ASCENDING, id: ID_TIEBREAK };
const LATEST_FIRST = { start: TIME_DESCENDING, id: ID_TIEBREAK };

const HISTORY_CONDITIONS_BY_FILTER = {
  all: 'true',
  past: `bookings.status = 'confirmed' AND bookings.starts_at < $1 AND bookings.ends_at <= $1`,
  cancelled: `bookings.status <> 'confirmed' AND NOT ${IS_ACTIVE}`,
};

export function listUpcomingBookings(database, { userId, now, page }) {
  return queryPage(
    database,
    `${SELECT_BOOKINGS}
     WHERE bookings.user_id = $2 AND ${IS_UPCOMING}
       AND (bookings.starts_at, bookings.id) > (greatest($3, $1 - ${MAX_DURATION}), $4)
     ORDER BY bookings.starts_at, bookings.id
     LIMIT $5`,
    [now, userId],
    { keyset: EARLIEST_FIRST, page },
  );
}

export function listBookingHistory(database, { userId, filter, now, page }) {
  return queryPage(
    database,
    `${SELECT_BOOKINGS}
     WHERE bookings.user_id = $2 AND ${HISTORY_CONDITIONS_BY_FILTER[filter]}
       AND (bookings.starts_at, bookings.id) < ($3, $4)
     ORDER BY bookings.starts_at DESC, bookings.id DESC
     LIMIT $5`,
    [now, userId],
    { keyset: LATEST_FIRST, page },
  );
}

export function countUpcomingBookings(database, { userId, now }) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS upcoming FROM bookings WHERE user_id = $2 AND ${IS_UPCOMING}`,
    [now, userId],
  );
}

export function listUpcomingBookingsBefore(database, { userId, cutoff, now }) {
  return queryRows(
    database,
    `${SELECT_BOOKINGS}
     WHERE bookings.user_id = $2 AND ${IS_UPCOMING} AND bookings.starts_at < $3
     ORDER BY bookings.starts_at, bookings.id`,
    [now, userId, cutoff],
  );
}

export function listBuildingBookings(database, { period, now, page }) {
  return queryPage(
    database,
    `${SELECT_BOOKINGS}
     WHERE ${IS_ACTIVE} AND ${OVERLAPS_PERIOD}
       AND (bookings.starts_at, bookings.id) > (greatest($4, $2 - ${MAX_DURATION}), $5)
     ORDER BY bookings.starts_at, bookings.id
     LIMIT $6`,
    [now, period.start, period.end],
    { keyset: EARLIEST_FIRST, page },
  );
}

export async function countBuildingBookings(database, { period, now }) {
  const { bookingCount } = await queryRow(
    database,
    `SELECT count(*)::integer AS booking_count FROM bookings WHERE ${IS_ACTIVE} AND ${OVERLAPS_PERIOD}`,
    [now, period.start, period.end],
  );
  return bookingCount;
}

export function listAffectedBookings(database, { amenityId, period, now, page }) {
  return queryPage(
    database,
    `${SELECT_BOOKINGS}
     WHERE bookings.amenity_id = $4 AND ${IS_UPCOMING} AND ${OVERLAPS_PERIOD}
       AND (bookings.starts_at, bookings.id) > (greatest($5, $1 - ${MAX_DURATION}), $6)
     ORDER BY bookings.starts_at, bookings.id
     LIMIT $7`,
    [now, period.start, period.end, amenityId],
    { keyset: EARLIEST_FIRST, page },
  );
}

export function sumAffectedBookings(database, { amenityId, period, now }) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS booking_count,
            coalesce(sum(fee_cents) FILTER (WHERE status = 'confirmed'), 0)::float8 AS refund_cents
     FROM bookings
     WHERE amenity_id = $4 AND ${IS_UPCOMING} AND ${OVERLAPS_PERIOD}`,
    [now, period.start, period.end, amenityId],
  );
}
