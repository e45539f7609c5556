import { ID_TIEBREAK, queryPage, TIME_ASCENDING } from '../../db/pagination.js';
import { queryRow, queryRows } from '../../db/query.js';
import { ATTENDANCE_COLUMNS } from './eventQueries.js';

/** Returns the event's attendance. */
export function insertRsvp(transaction, { eventId, userId, now }) {
  return queryRow(
    transaction,
    `WITH inserted_rsvp AS (INSERT INTO event_rsvps (event_id, user_id, created_at) VALUES ($1, $2, $3))
     UPDATE events
     SET rsvp_count = rsvp_count + 1, revision = revision + 1
     WHERE id = $1
     RETURNING ${ATTENDANCE_COLUMNS}`,
    [eventId, userId, now],
  );
}

/** Returns the attendance of each event that lost an RSVP. */
export function deleteRsvps(transaction, { eventIds, userId }) {
  return queryRows(
    transaction,
    `WITH deleted_rsvps AS (DELETE FROM event_rsvps WHERE event_id = ANY($1) AND user_id = $2 RETURNING event_id)
     UPDATE events
     SET rsvp_count = rsvp_count - 1, revision = revision + 1
     WHERE id IN (SELECT event_id FROM deleted_rsvps)
     RETURNING ${ATTENDANCE_COLUMNS}`,
    [eventIds, userId],
  );
}

/** Locks the unfinished events that the user attends, and returns their ids. */
export async function listAttendedEventIdsForUpdate(transaction, { userId, now }) {
  const events = await queryRows(
    transaction,
    `SELECT id
     FROM events
     WHERE ends_at > $2 AND id IN (SELECT event_id FROM event_rsvps WHERE user_id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId, now],
  );
  return events.map((event) => event.id);
}

export function listAttendees(database, { eventId, page }) {
  return queryPage(
    database,
    `SELECT event_rsvps.user_id, event_rsvps.created_at, user_summaries.summary, units.label AS unit_label
     FROM event_rsvps
     JOIN user_summaries ON user_summaries.id = event_rsvps.user_id
     JOIN users ON users.id = event_rsvps.user_id
     LEFT JOIN units ON units.id = users.unit_id
     WHERE event_rsvps.event_id = $1 AND (event_rsvps.created_at, event_rsvps.user_id) > ($2, $3)
     ORDER BY event_rsvps.created_at, event_rsvps.user_id
     LIMIT $4`,
    [eventId],
    { keyset: { createdAt: TIME_ASCENDING, userId: ID_TIEBREAK }, page },
  );
}
