import { executeStatement, queryRows } from '../../db/query.js';

export function withdrawEntryPermission(database, residentId) {
  return executeStatement(
    database,
    `UPDATE service_requests
     SET entry_allowed = false
     WHERE resident_id = $1 AND closed_at IS NULL AND entry_allowed`,
    [residentId],
  );
}

export async function listPhotoIdsForUpdate(transaction, residentId) {
  const requests = await queryRows(
    transaction,
    'SELECT photo_ids FROM service_requests WHERE resident_id = $1 FOR UPDATE',
    [residentId],
  );
  return requests.map((request) => request.photoIds);
}

export function clearPhotoIds(database, residentId) {
  return executeStatement(database, `UPDATE service_requests SET photo_ids = '{}' WHERE resident_id = $1`, [
    residentId,
  ]);
}

export function deleteComments(database, authorId) {
  return executeStatement(database, 'DELETE FROM request_comments WHERE author_id = $1', [authorId]);
}

export function unassignOpenRequests(database, assigneeId) {
  return executeStatement(
    database,
    'UPDATE service_requests SET assignee_id = NULL WHERE assignee_id = $1 AND closed_at IS NULL',
    [assigneeId],
  );
}
