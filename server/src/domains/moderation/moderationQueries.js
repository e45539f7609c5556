import { ID_TIEBREAK, INTEGER_DESCENDING, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

const NEEDS_REVIEW = '(targets.hidden OR targets.report_count > 0)';

const SELECT_TARGETS = `
  SELECT targets.target_type, targets.id, targets.author_id, authors.summary AS author, targets.title,
         targets.price_cents, targets.text, targets.photo_ids, targets.hidden, targets.report_count,
         targets.created_at, targets.hidden::integer AS hidden_rank,
         ARRAY(
           SELECT json_build_object('reason', reason, 'count', count(*))
           FROM reports
           WHERE target_id = targets.id AND resolved_at IS NULL
           GROUP BY reason
           ORDER BY count(*) DESC, reason
         ) AS reasons
  FROM moderation_targets targets
  JOIN user_summaries authors ON authors.id = targets.author_id`;

// The moderation_targets view is a UNION, so locks and updates go to its tables.
const TABLES_BY_TARGET_TYPE = { post: 'posts', listing: 'listings' };

/** Hidden targets first, because their authors are waiting; then the newest. */
export function listTargetsNeedingReview(database, page) {
  return queryPage(
    database,
    `${SELECT_TARGETS}
     WHERE ${NEEDS_REVIEW} AND (targets.hidden::integer, targets.created_at, targets.id) < ($1, $2, $3)
     ORDER BY hidden_rank DESC, targets.created_at DESC, targets.id DESC
     LIMIT $4`,
    [],
    { keyset: { hiddenRank: INTEGER_DESCENDING, createdAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function summarizeTargetsNeedingReview(database) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS count, count(*) FILTER (WHERE hidden)::integer AS hidden_count
     FROM moderation_targets targets
     WHERE ${NEEDS_REVIEW}`,
  );
}

export async function findTargetForUpdate(transaction, { targetType, targetId }) {
  await executeStatement(
    transaction,
    `SELECT id FROM ${TABLES_BY_TARGET_TYPE[targetType]} WHERE id = $1 FOR UPDATE`,
    [targetId],
  );
  return queryRow(transaction, `${SELECT_TARGETS} WHERE targets.target_type = $1 AND targets.id = $2`, [
    targetType,
    targetId,
  ]);
}

export function updateReviewState(database, { targetType, id, hidden, reportCount }) {
  return executeStatement(
    database,
    `UPDATE ${TABLES_BY_TARGET_TYPE[targetType]} SET hidden = $2, report_count = $3 WHERE id = $1`,
    [id, hidden, reportCount],
  );
}

export function findReport(database, { targetId, reporterId }) {
  return queryRow(
    database,
    'SELECT id, target_id, reason, created_at FROM reports WHERE target_id = $1 AND reporter_id = $2',
    [targetId, reporterId],
  );
}

export function insertReport(database, { targetType, targetId, reporterId, reason, now }) {
  const postId = targetType === 'post' ? targetId : null;
  const listingId = targetType === 'listing' ? targetId : null;
  return queryRow(
    database,
    `INSERT INTO reports (post_id, listing_id, reporter_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id, target_id, reason, created_at`,
    [postId, listingId, reporterId, reason, now],
  );
}

export function resolveReports(database, { targetId, now }) {
  return executeStatement(
    database,
    'UPDATE reports SET resolved_at = $2 WHERE target_id = $1 AND resolved_at IS NULL',
    [targetId, now],
  );
}
