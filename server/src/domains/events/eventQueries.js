import { isManager } from '@fanlight/contracts/roles';
import { ID_TIEBREAK, queryPage, TIME_ASCENDING, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// $1 is the viewer's id, and $2 is true for a manager. Any other viewer gets only their own id in rsvp_ids.
const SELECT_EVENTS = `
  SELECT id, title, place, description, starts_at AS start, ends_at AS "end", capacity, rsvp_count, revision,
         cancelled_at,
         CASE
           WHEN $2 THEN ARRAY(SELECT user_id FROM event_rsvps WHERE event_id = events.id)
           ELSE ARRAY(SELECT user_id FROM event_rsvps WHERE event_id = events.id AND user_id = $1)
         END AS rsvp_ids
  FROM events`;

const ATTENDANCE_COLUMNS = 'id AS event_id, rsvp_count, capacity, revision';

export function findEventById(database, { eventId, viewer }) {
  return queryRow(database, `${SELECT_EVENTS} WHERE id = $3`, [viewer.id, isManager(viewer), eventId]);
}

/** Reads in a second statement, whose snapshot includes the RSVPs committed while the first waited for the lock. */
export async function findEventForUpdate(transaction, { eventId, viewer }) {
  await executeStatement(transaction, 'SELECT id FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
  return findEventById(transaction, { eventId, viewer });
}

export function listUpcomingEvents(database, { viewer, now, page }) {
  return queryPage(
    database,
    `${SELECT_EVENTS}
     WHERE ends_at > $3 AND (starts_at, id) > ($4, $5)
     ORDER BY starts_at, id
     LIMIT $6`,
    [viewer.id, isManager(viewer), now],
    { keyset: { start: TIME_ASCENDING, id: ID_TIEBREAK }, page },
  );
}

export function listPastEvents(database, { viewer, now, page }) {
  return queryPage(
    database,
    `${SELECT_EVENTS}
     WHERE ends_at <= $3 AND (ends_at, id) < ($4, $5)
     ORDER BY ends_at DESC, id DESC
     LIMIT $6`,
    [viewer.id, isManager(viewer), now],
    { keyset: { end: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function insertEvent(database, { title, place, description, start, end, capacity, now }) {
  return queryRow(
    database,
    `INSERT INTO events (title, place, description, starts_at, ends_at, capacity, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING id`,
    [title, place, description, start, end, capacity, now],
  );
}

/** Returns the event's attendance: `{ eventId, rsvpCount, capacity, revision }`. */
export function updateEventDetails(database, { id, title, place, description, start, end, capacity }) {
  return queryRow(
    database,
    `UPDATE events
     SET title = $2, place = $3, description = $4, starts_at = $5, ends_at = $6, capacity = $7,
         revision = revision + 1
     WHERE id = $1
     RETURNING ${ATTENDANCE_COLUMNS}`,
    [id, title, place, description, start, end, capacity],
  );
}

export function markEventCancelled(database, eventId, now) {
  return executeStatement(database, 'UPDATE events SET cancelled_at = $2 WHERE id = $1', [eventId, now]);
}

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
