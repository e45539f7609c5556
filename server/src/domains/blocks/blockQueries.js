import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

/** Returns the new or existing block, or null when `blockedId` names no approved account. */
export function upsertBlock(database, { blockerId, blockedId, now }) {
  return queryRow(
    database,
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2 AND status <> 'pending'
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at
     RETURNING blocker_id, blocked_id, created_at`,
    [blockerId, blockedId, now],
  );
}

export function deleteBlock(database, { blockerId, blockedId }) {
  return executeStatement(database, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

export function deleteBlocksByBlocker(database, blockerId) {
  return executeStatement(database, 'DELETE FROM blocks WHERE blocker_id = $1', [blockerId]);
}

export async function hasBlock(database, { blockerId, blockedId }) {
  const block = await queryRow(database, 'SELECT 1 FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
  return block !== null;
}

export function listBlocks(database, { blockerId, page }) {
  return queryPage(
    database,
    `SELECT blocked_id AS id, blocker_id, blocked_id, created_at, summary AS person
     FROM blocks
     JOIN user_summaries ON user_summaries.id = blocked_id
     WHERE blocker_id = $1 AND (created_at, blocked_id) < ($2, $3)
     ORDER BY created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId],
    { keyset: { createdAt: TIME_DESCENDING, blockedId: ID_TIEBREAK }, page },
  );
}
