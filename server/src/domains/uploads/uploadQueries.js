import { executeStatement, queryRows } from '../../db/query.js';

export function insertUpload(database, { id, ownerId, now }) {
  return executeStatement(database, 'INSERT INTO uploads (id, owner_id, created_at) VALUES ($1, $2, $3)', [
    id,
    ownerId,
    now,
  ]);
}

export function incrementReferenceCounts(database, { uploadIds, ownerId }) {
  return executeStatement(
    database,
    'UPDATE uploads SET reference_count = reference_count + 1 WHERE id = ANY($1) AND owner_id = $2',
    [uploadIds, ownerId],
  );
}

export function decrementReferenceCounts(database, uploadIds) {
  return executeStatement(
    database,
    'UPDATE uploads SET reference_count = reference_count - 1 WHERE id = ANY($1)',
    [uploadIds],
  );
}

export function deleteUnattachedUploadsBefore(database, cutoff) {
  return queryRows(
    database,
    'DELETE FROM uploads WHERE reference_count = 0 AND created_at < $1 RETURNING id',
    [cutoff],
  );
}

export function deleteUnattachedUploadsByOwner(database, ownerId) {
  return queryRows(database, 'DELETE FROM uploads WHERE owner_id = $1 AND reference_count = 0 RETURNING id', [
    ownerId,
  ]);
}
