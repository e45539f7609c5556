import { AUDIT_ACTIONS } from '@fanlight/contracts/audit';
import * as auditQueries from './auditQueries.js';

/**
 * Appends `{ actorId, action, targetId?, subjectUserId?, detail? }` in the transaction of the action.
 * Entries are never edited or erased, so `detail` must hold no personal data: use `subjectUserId` for a person.
 */
export function recordAuditEntry({ clock }, transaction, entry) {
  if (!AUDIT_ACTIONS.includes(entry.action)) {
    throw new Error(`entry.action must be one of AUDIT_ACTIONS, got ${entry.action}`);
  }
  return auditQueries.insertAuditEntry(transaction, { ...entry, now: clock.now() });
}

export function listAuditEntries({ pool }, { category, ...page }) {
  return auditQueries.listAuditEntries(pool, { category, page });
}
