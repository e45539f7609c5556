import { ID_TIEBREAK, INTEGER_DESCENDING, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// $1 is the reader's user id.
const SELECT_UPDATES = `
  SELECT updates.id, updates.author_id, updates.title, updates.body,
         updates.urgent, updates.is_pinned, updates.is_pinned::integer AS pin_rank, updates.image_id,
         updates.read_count, updates.created_at, updates.edited_at,
         (SELECT summary FROM user_summaries WHERE id = updates.author_id) AS author,
         updates.author_id = $1
           OR EXISTS (SELECT FROM update_reads WHERE update_id = updates.id AND user_id = $1) AS is_read
  FROM updates`;

const PINNED_THEN_LATEST = { pinRank: INTEGER_DESCENDING, createdAt: TIME_DESCENDING, id: ID_TIEBREAK };

export function findUpdateById(database, { updateId, userId }) {
  return queryRow(database, `${SELECT_UPDATES} WHERE updates.id = $2`, [userId, updateId]);
}

export function findUpdateForUpdate(transaction, updateId) {
  return queryRow(
    transaction,
    'SELECT id, title, body, urgent, is_pinned, image_id FROM updates WHERE id = $1 FOR UPDATE',
    [updateId],
  );
}

export function listUpdates(database, { userId, page }) {
  return queryPage(
    database,
    `${SELECT_UPDATES}
     WHERE (updates.is_pinned::integer, updates.created_at, updates.id) < ($2, $3, $4)
     ORDER BY updates.is_pinned::integer DESC, updates.created_at DESC, updates.id DESC
     LIMIT $5`,
    [userId],
    { keyset: PINNED_THEN_LATEST, page },
  );
}

export function listLatestUpdates(database, { userId, limit }) {
  return queryRows(database, `${SELECT_UPDATES} ORDER BY updates.created_at DESC, updates.id DESC LIMIT $2`, [
    userId,
    limit,
  ]);
}

export function insertUpdate(database, { authorId, title, body, urgent, imageId, now }) {
  return queryRow(
    database,
    `INSERT INTO updates (author_id, title, body, urgent, is_pinned, image_id, created_at)
     VALUES ($1, $2, $3, $4, $4, $5, $6)
     RETURNING id`,
    [authorId, title, body, urgent, imageId, now],
  );
}

export function updateContent(database, { id, title, body, urgent, isPinned, imageId, editedAt }) {
  return executeStatement(
    database,
    `UPDATE updates
     SET title = $2, body = $3, urgent = $4, is_pinned = $5, image_id = $6, edited_at = $7
     WHERE id = $1`,
    [id, title, body, urgent, isPinned, imageId, editedAt],
  );
}

export function unpinUpdate(database, updateId) {
  return executeStatement(database, 'UPDATE updates SET is_pinned = false WHERE id = $1', [updateId]);
}

/** Returns `{ imageId }`, or null when there is no such update. */
export function deleteUpdate(database, updateId) {
  return queryRow(database, 'DELETE FROM updates WHERE id = $1 RETURNING image_id', [updateId]);
}

/** Counts each reader once, and never the author. The lock skips an update that is being deleted. */
export function insertUpdateRead(database, { updateId, userId }) {
  return executeStatement(
    database,
    `WITH new_read AS (
       INSERT INTO update_reads (update_id, user_id)
       SELECT id, $2 FROM updates WHERE id = $1 AND author_id <> $2 FOR NO KEY UPDATE
       ON CONFLICT DO NOTHING
       RETURNING update_id
     )
     UPDATE updates SET read_count = read_count + 1 WHERE id = (SELECT update_id FROM new_read)`,
    [updateId, userId],
  );
}
