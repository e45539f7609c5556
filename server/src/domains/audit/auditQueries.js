import { executeStatement } from '../../db/query.js';

export function insertAuditEntry(database, { actorId, action, targetId, subjectUserId, detail, now }) {
  return executeStatement(
    database,
    `INSERT INTO audit_entries (actor_id, action, target_id, subject_user_id, detail, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [actorId, action, targetId, subjectUserId, detail, now],
  );
}
