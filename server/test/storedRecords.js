// Reads the side effects of a request straight from the database.
import { queryRows } from '../src/db/query.js';
import { getContext } from './testServer.js';

export function listNotifications(user) {
  return queryRows(
    getContext().pool,
    `SELECT category, title, body, target_type, target_id, should_alert
     FROM notifications
     JOIN notification_recipients ON notification_id = notifications.id
     WHERE user_id = $1
     ORDER BY notifications.created_at, title`,
    [user.id],
  );
}

export function listAuditEntries() {
  return queryRows(
    getContext().pool,
    'SELECT actor_id, action, target_id, subject_user_id, detail FROM audit_entries ORDER BY created_at, action',
  );
}
