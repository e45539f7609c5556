import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/** Inserts a notification for the active users among `userIds`, and returns them split by `should_alert`. */
export function insertNotification(database, { userIds, content, now }) {
  return queryRow(
    database,
    `WITH notification AS (
       INSERT INTO notifications (category, title, body, target_type, target_id, actor_id, urgent, created_at)
       VALUES ($2, $3, $4, $5, $6, $7, $8, $9)
       RETURNING id
     ), recipients AS (
       INSERT INTO notification_recipients (notification_id, user_id, should_alert, created_at)
       SELECT notification.id, users.id, $8 OR $2 <> ALL (users.muted_categories), $9
       FROM notification, users
       WHERE users.id = ANY($1) AND users.status = 'active'
       RETURNING user_id, should_alert
     )
     SELECT id,
            ARRAY(SELECT user_id FROM recipients WHERE should_alert) AS alerted_user_ids,
            ARRAY(SELECT user_id FROM recipients WHERE NOT should_alert) AS muted_user_ids
     FROM notification`,
    [
      userIds,
      content.category,
      content.title,
      content.body,
      content.targetType,
      content.targetId,
      content.actorId,
      content.urgent,
      now,
    ],
  );
}

export async function listActiveUserIdsByRole(database, roles) {
  const users = await queryRows(database, `SELECT id FROM users WHERE status = 'active' AND role = ANY($1)`, [
    roles,
  ]);
  return users.map((user) => user.id);
}

export function updateTargetNotifications(database, { targetId, title, body, urgent }) {
  return executeStatement(
    database,
    'UPDATE notifications SET title = $2, body = $3, urgent = $4 WHERE target_id = $1',
    [targetId, title, body, urgent],
  );
}

export function deleteTargetNotifications(database, targetId) {
  return executeStatement(database, 'DELETE FROM notifications WHERE target_id = $1', [targetId]);
}

export function deleteMatchingNotifications(database, { targetId, actorId, body }) {
  return executeStatement(
    database,
    'DELETE FROM notifications WHERE target_id = $1 AND actor_id = $2 AND body = $3',
    [targetId, actorId, body],
  );
}

export function deleteUserActorNotifications(database, { userId, actorId, targetTypes }) {
  return executeStatement(
    database,
    `DELETE FROM notification_recipients
     WHERE user_id = $1
       AND notification_id IN (SELECT id FROM notifications WHERE actor_id = $2 AND target_type = ANY($3))`,
    [userId, actorId, targetTypes],
  );
}

/** Removes the user as a recipient, and deletes the notifications that had no other recipient. */
export function deleteUserTargetNotifications(database, { targetId, userId }) {
  return executeStatement(
    database,
    `WITH deleted_recipients AS (
       DELETE FROM notification_recipients
       WHERE user_id = $2 AND notification_id IN (SELECT id FROM notifications WHERE target_id = $1)
     )
     DELETE FROM notifications
     WHERE target_id = $1
       AND NOT EXISTS (SELECT FROM notification_recipients WHERE notification_id = notifications.id AND user_id <> $2)`,
    [targetId, userId],
  );
}

/** Deletes the notifications that name the user, and those that no one else received. */
export function deletePersonalNotifications(database, userId) {
  return executeStatement(
    database,
    `DELETE FROM notifications
     WHERE id IN (
       SELECT id FROM notifications WHERE actor_id = $1
       UNION ALL
       SELECT notification_id
       FROM notification_recipients own
       WHERE user_id = $1
         AND NOT EXISTS (
           SELECT FROM notification_recipients WHERE notification_id = own.notification_id AND user_id <> $1
         )
     )`,
    [userId],
  );
}

export function deleteNotificationsBefore(database, cutoff) {
  return executeStatement(database, 'DELETE FROM notifications WHERE created_at < $1', [cutoff]);
}
