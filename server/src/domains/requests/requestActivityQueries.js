import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function listHistoryEntries(database, requestId) {
  return queryRows(
    database,
    `SELECT history.status, history.changed_by AS by_id, users.name AS by_name, history.changed_at AS at
     FROM request_history history
     JOIN users ON users.id = history.changed_by
     WHERE history.request_id = $1
     ORDER BY history.sequence_number`,
    [requestId],
  );
}

export function insertHistoryEntry(database, { requestId, status, changedBy, now }) {
  return executeStatement(
    database,
    'INSERT INTO request_history (request_id, status, changed_by, changed_at) VALUES ($1, $2, $3, $4)',
    [requestId, status, changedBy, now],
  );
}

const COMMENT_COLUMNS = `
  id, request_id, author_id, text, created_at,
  (SELECT summary FROM user_summaries WHERE user_summaries.id = author_id) AS author`;

export function listComments(database, requestId) {
  return queryRows(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM request_comments WHERE request_id = $1 ORDER BY sequence_number`,
    [requestId],
  );
}

export function insertComment(database, { requestId, authorId, text, now }) {
  return queryRow(
    database,
    `INSERT INTO request_comments (request_id, author_id, text, created_at)
     VALUES ($1, $2, $3, $4)
     RETURNING ${COMMENT_COLUMNS}`,
    [requestId, authorId, text, now],
  );
}
