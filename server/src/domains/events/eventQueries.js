import { isManager } from '@fanlight/contracts/roles';
import { ID_TIEBREAK, queryPage, TIME_ASCENDING, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

// $1 is the viewer's id, and $2 is true for a manager. Any other viewer gets only their own id in rsvp_ids.
const SELECT_EVENTS = `
  SELECT id, title, place, description, scene, starts_at AS start, ends_at AS "end", capacity, rsvp_count,
         revision, cancelled_at,
         CASE
           WHEN $2 THEN ARRAY(SELECT user_id FROM event_rsvps WHERE event_id = events.id)
           ELSE ARRAY(SELECT user_id FROM event_rsvps WHERE event_id = events.id AND user_id = $1)
         END AS rsvp_ids
  FROM events`;

export const ATTENDANCE_COLUMNS = 'id AS event_id, rsvp_count, capacity, revision';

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

export function insertEvent(database, { title, place, description, scene, start, end, capacity, now }) {
  return queryRow(
    database,
    `INSERT INTO events (title, place, description, scene, starts_at, ends_at, capacity, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [title, place, description, scene, start, end, capacity, now],
  );
}

/** Returns the event's attendance: `{ eventId, rsvpCount, capacity, revision }`. */
export function updateEventDetails(database, { id, title, place, description, scene, start, end, capacity }) {
  return queryRow(
    database,
    `UPDATE events
     SET title = $2, place = $3, description = $4, scene = $5, starts_at = $6, ends_at = $7, capacity = $8,
         revision = revision + 1
     WHERE id = $1
     RETURNING ${ATTENDANCE_COLUMNS}`,
    [id, title, place, description, scene, start, end, capacity],
  );
}

export function markEventCancelled(database, { eventId, now }) {
  return executeStatement(database, 'UPDATE events SET cancelled_at = $2 WHERE id = $1', [eventId, now]);
}
