import { executeStatement, queryRow } from '../../db/query.js';

/** Counts what a move-out at `now` would change. */
export function countMoveOutEffects(database, { userId, now }) {
  return queryRow(
    database,
    `WITH future_bookings AS (
       SELECT id
       FROM bookings
       WHERE user_id = $1 AND starts_at > $2 AND (status = 'confirmed' OR hold_expires_at > $2)
     )
     SELECT
       (SELECT count(*)::integer FROM visitors
        WHERE host_id = $1 AND status = 'expected' AND window_end >= $2) AS visitor_count,
       (SELECT count(*)::integer FROM future_bookings) AS booking_count,
       (SELECT coalesce(sum(amount_cents), 0)::float8 FROM payments
        WHERE booking_id IN (SELECT id FROM future_bookings)) AS refund_cents,
       (SELECT count(*)::integer FROM event_rsvps JOIN events ON events.id = event_id
        WHERE user_id = $1 AND ends_at > $2) AS rsvp_count,
       (SELECT count(*)::integer FROM listings
        WHERE seller_id = $1 AND status <> 'removed') AS listing_count,
       (SELECT count(*)::integer FROM service_requests
        WHERE resident_id = $1 AND closed_at IS NULL AND entry_allowed) AS entry_permission_count`,
    [userId, now],
  );
}

export function findAccount(database, userId) {
  return queryRow(database, 'SELECT password_hash, avatar_id FROM users WHERE id = $1', [userId]);
}

export function anonymizeUser(database, { userId, name, now }) {
  return executeStatement(
    database,
    `UPDATE users
     SET name = $2, role = 'resident', email = NULL, password_hash = NULL, phone = NULL, avatar_id = NULL,
         is_unit_visible = false, muted_categories = '{}', deleted_at = $3
     WHERE id = $1`,
    [userId, name, now],
  );
}
