import { ID_TIEBREAK, queryPage, TIME_ASCENDING, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';
import { buildMatchingUnitIds, buildMatchingUserIds } from '../../db/searchFragments.js';

// In every fragment, $1 is the current time.
const IS_EXPECTED = `(visitors.status = 'expected' AND visitors.window_end >= $1)`;

const SELECT_VISITORS = `
  SELECT visitors.id, visitors.host_id, visitors.unit_id,
         (SELECT name FROM users WHERE id = visitors.host_id) AS host_name,
         (SELECT label FROM units WHERE id = visitors.unit_id) AS unit_label,
         visitors.name, visitors.type, visitors.note, visitors.window_start, visitors.window_end,
         visitors.pass_code, visitors.checked_in_by, visitors.checked_in_at,
         CASE
           WHEN visitors.status = 'expected' AND visitors.window_end < $1 THEN 'expired'
           ELSE visitors.status
         END AS status
  FROM visitors`;

// $2 and $3 bound the day, and $4 is the search text.
const MATCHES_DESK_SEARCH = `
  visitors.window_end > $2 AND visitors.window_start < $3
  AND (
    contains_search_text(visitors.name, $4)
    OR visitors.host_id = ANY (${buildMatchingUserIds('$4')})
    OR visitors.unit_id = ANY (${buildMatchingUnitIds('$4')})
    OR starts_with(visitors.pass_code, replace($4, ' ', ''))
  )`;

const EARLIEST_FIRST = { windowStart: TIME_ASCENDING, id: ID_TIEBREAK };
const LATEST_FIRST = { windowStart: TIME_DESCENDING, id: ID_TIEBREAK };

export function findVisitorById(database, { visitorId, now }) {
  return queryRow(database, `${SELECT_VISITORS} WHERE visitors.id = $2`, [now, visitorId]);
}

export function findExpectedVisitorByCode(database, { passCode, now }) {
  return queryRow(
    database,
    `${SELECT_VISITORS} WHERE visitors.pass_code = $2 AND visitors.is_code_reserved AND ${IS_EXPECTED}`,
    [now, passCode],
  );
}

export function findVisitorForUpdate(transaction, { visitorId, now }) {
  return queryRow(transaction, `${SELECT_VISITORS} WHERE visitors.id = $2 FOR UPDATE OF visitors`, [
    now,
    visitorId,
  ]);
}

export function listUpcomingVisitors(database, { hostId, now, page }) {
  return queryPage(
    database,
    `${SELECT_VISITORS}
     WHERE visitors.host_id = $2 AND ${IS_EXPECTED}
       AND (visitors.window_start, visitors.id) > ($3, $4)
     ORDER BY visitors.window_start, visitors.id
     LIMIT $5`,
    [now, hostId],
    { keyset: EARLIEST_FIRST, page },
  );
}

export function listPastVisitors(database, { hostId, now, page }) {
  return queryPage(
    database,
    `${SELECT_VISITORS}
     WHERE visitors.host_id = $2 AND NOT ${IS_EXPECTED}
       AND (visitors.window_start, visitors.id) < ($3, $4)
     ORDER BY visitors.window_start DESC, visitors.id DESC
     LIMIT $5`,
    [now, hostId],
    { keyset: LATEST_FIRST, page },
  );
}

export function listDeskVisitors(database, { now, day, search, status, page }) {
  return queryPage(
    database,
    `${SELECT_VISITORS}
     WHERE ${MATCHES_DESK_SEARCH}
       AND CASE $5::text WHEN 'all' THEN true WHEN 'expected' THEN ${IS_EXPECTED} ELSE visitors.status = $5 END
       AND (visitors.window_start, visitors.id) > ($6, $7)
     ORDER BY visitors.window_start, visitors.id
     LIMIT $8`,
    [now, day.start, day.end, search, status],
    { keyset: EARLIEST_FIRST, page },
  );
}

export function countDeskVisitors(database, { now, day, search }) {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE ${IS_EXPECTED})::integer AS expected,
            count(*) FILTER (WHERE visitors.status = 'checked_in')::integer AS checked_in
     FROM visitors
     WHERE ${MATCHES_DESK_SEARCH}`,
    [now, day.start, day.end, search],
  );
}

/** Returns `{ id }`, or null when another pass has reserved `visitor.passCode`. */
export function insertVisitor(database, { now, ...visitor }) {
  return queryRow(
    database,
    `INSERT INTO visitors (host_id, unit_id, name, type, note, window_start, window_end, pass_code, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (pass_code) WHERE is_code_reserved DO NOTHING
     RETURNING id`,
    [
      visitor.hostId,
      visitor.unitId,
      visitor.name,
      visitor.type,
      visitor.note,
      visitor.windowStart,
      visitor.windowEnd,
      visitor.passCode,
      now,
    ],
  );
}

export function updateVisitorDetails(database, visitor) {
  return executeStatement(
    database,
    `UPDATE visitors
     SET name = $2, type = $3, note = $4, window_start = $5, window_end = $6
     WHERE id = $1`,
    [visitor.id, visitor.name, visitor.type, visitor.note, visitor.windowStart, visitor.windowEnd],
  );
}

export function updateVisitorStatus(database, { visitorId, status, checkedInBy = null, checkedInAt = null }) {
  return executeStatement(
    database,
    'UPDATE visitors SET status = $2, checked_in_by = $3, checked_in_at = $4 WHERE id = $1',
    [visitorId, status, checkedInBy, checkedInAt],
  );
}

export function cancelExpectedVisitors(database, { hostId, now }) {
  return executeStatement(
    database,
    `UPDATE visitors SET status = 'cancelled' WHERE host_id = $2 AND ${IS_EXPECTED}`,
    [now, hostId],
  );
}

export function updateExpectedVisitorsUnit(database, { hostId, unitId, now }) {
  return executeStatement(
    database,
    `UPDATE visitors SET unit_id = $3 WHERE host_id = $2 AND ${IS_EXPECTED}`,
    [now, hostId, unitId],
  );
}

export function releasePassCodes(database, cutoff) {
  return executeStatement(
    database,
    'UPDATE visitors SET is_code_reserved = false WHERE is_code_reserved AND window_end < $1',
    [cutoff],
  );
}

/** Waits for a suspension in progress, and blocks a later one until the transaction ends. */
export function findActiveHostForShare(transaction, visitorId) {
  return queryRow(
    transaction,
    `SELECT id FROM users
     WHERE id = (SELECT host_id FROM visitors WHERE id = $1) AND status = 'active'
     FOR SHARE`,
    [visitorId],
  );
}

export function clearVisitorNotes(database, hostId) {
  return executeStatement(
    database,
    'UPDATE visitors SET note = NULL WHERE host_id = $1 AND note IS NOT NULL',
    [hostId],
  );
}
