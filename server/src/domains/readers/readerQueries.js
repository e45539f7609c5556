import { ID_TIEBREAK, queryPage, TIME_ASCENDING } from '../../db/pagination.js';
import { queryRow } from '../../db/query.js';

export function listEnrolledReaders(database, page) {
  return queryPage(
    database,
    `SELECT id, name, created_at, revoked_at,
            greatest(
              last_synced_at,
              (SELECT max(access_events.created_at) FROM access_events WHERE reader_id = readers.id)
            ) AS last_seen_at
     FROM readers
     WHERE revoked_at IS NULL AND (created_at, id) > ($1, $2)
     ORDER BY created_at, id
     LIMIT $3`,
    [],
    { keyset: { createdAt: TIME_ASCENDING, id: ID_TIEBREAK }, page },
  );
}

export function findReaderForUpdate(transaction, readerId) {
  return queryRow(
    transaction,
    'SELECT id, name, created_at, revoked_at FROM readers WHERE id = $1 FOR NO KEY UPDATE',
    [readerId],
  );
}

export function insertReader(database, { name, tokenHash, now }) {
  return queryRow(
    database,
    `INSERT INTO readers (name, token_hash, created_at)
     VALUES ($1, $2, $3)
     RETURNING id, name, created_at, revoked_at`,
    [name, tokenHash, now],
  );
}

export function revokeReader(database, { readerId, now }) {
  return queryRow(
    database,
    'UPDATE readers SET revoked_at = $2 WHERE id = $1 RETURNING id, name, created_at, revoked_at',
    [readerId, now],
  );
}

/** Returns `{ id }`, or null when no enrolled reader has `tokenHash`. */
export function updateReaderSyncTime(database, { tokenHash, now }) {
  return queryRow(
    database,
    'UPDATE readers SET last_synced_at = $2 WHERE token_hash = $1 AND revoked_at IS NULL RETURNING id',
    [tokenHash, now],
  );
}
