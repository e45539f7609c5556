import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// The count stops here, so that its cost does not grow with an inbox that is never read.
const MAX_UNREAD_COUNT = 100;

// $1 is the recipient's user id.
const SELECT_INBOX = `
  SELECT notifications.id, notifications.category, notifications.title, notifications.body,
         notifications.urgent, notifications.target_type, notifications.target_id,
         recipients.should_alert, recipients.created_at, recipients.read_at
  FROM notification_recipients recipients
  JOIN notifications ON notifications.id = recipients.notification_id
  WHERE recipients.user_id = $1`;

const LATEST_FIRST = { createdAt: TIME_DESCENDING, id: ID_TIEBREAK };

export function findNotification(database, { userId, notificationId }) {
  return queryRow(database, `${SELECT_INBOX} AND recipients.notification_id = $2`, [userId, notificationId]);
}

export function listNotifications(database, { userId, page }) {
  return queryPage(
    database,
    `${SELECT_INBOX} AND (recipients.created_at, recipients.notification_id) < ($2, $3)
     ORDER BY recipients.created_at DESC, recipients.notification_id DESC
     LIMIT $4`,
    [userId],
    { keyset: LATEST_FIRST, page },
  );
}

export function listUnreadAlerts(database, { userId, since, limit }) {
  return queryRows(
    database,
    `${SELECT_INBOX} AND recipients.created_at >= $2 AND recipients.should_alert AND recipients.read_at IS NULL
     ORDER BY recipients.created_at DESC, recipients.notification_id DESC
     LIMIT $3`,
    [userId, since, limit],
  );
}

export async function countUnreadNotifications(database, userId) {
  const { count } = await queryRow(
    database,
    `SELECT count(*)::integer
     FROM (
       SELECT FROM notification_recipients WHERE user_id = $1 AND read_at IS NULL LIMIT ${MAX_UNREAD_COUNT}
     ) unread`,
    [userId],
  );
  return count;
}

export function markNotificationRead(database, { userId, notificationId, now }) {
  return executeStatement(
    database,
    `UPDATE notification_recipients SET read_at = $3
     WHERE user_id = $1 AND notification_id = $2 AND read_at IS NULL`,
    [userId, notificationId, now],
  );
}

export function markTargetNotificationsRead(database, { userId, targetId, now }) {
  return executeStatement(
    database,
    `UPDATE notification_recipients SET read_at = $3
     FROM notifications
     WHERE user_id = $1 AND read_at IS NULL
       AND notifications.id = notification_id AND notifications.target_id = $2`,
    [userId, targetId, now],
  );
}

export function markInboxRead(database, { userId, now }) {
  return executeStatement(
    database,
    'UPDATE notification_recipients SET read_at = $2 WHERE user_id = $1 AND read_at IS NULL',
    [userId, now],
  );
}

export function deleteInbox(database, userId) {
  return executeStatement(database, 'DELETE FROM notification_recipients WHERE user_id = $1', [userId]);
}
