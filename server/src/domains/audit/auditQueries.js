import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement } from '../../db/query.js';

export function insertAuditEntry(database, { actorId, action, targetId, subjectUserId, detail, now }) {
  return executeStatement(
    database,
    `INSERT INTO audit_entries (actor_id, action, target_id, subject_user_id, detail, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [actorId, action, targetId, subjectUserId, detail, now],
  );
}

export function listAuditEntries(database, { category, page }) {
  return queryPage(
    database,
    `SELECT audit_entries.id, audit_entries.action, audit_entries.target_id, audit_entries.detail,
            audit_entries.actor_id, actors.name AS actor_name,
            audit_entries.subject_user_id, subjects.name AS subject_name, audit_entries.created_at
     FROM audit_entries
     LEFT JOIN users actors ON actors.id = audit_entries.actor_id
     LEFT JOIN users subjects ON subjects.id = audit_entries.subject_user_id
     WHERE ($1 = 'all' OR split_part(audit_entries.action, '.', 1) = $1)
       AND (audit_entries.created_at, audit_entries.id) < ($2, $3)
     ORDER BY audit_entries.created_at DESC, audit_entries.id DESC
     LIMIT $4`,
    [category],
    { keyset: { createdAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}
