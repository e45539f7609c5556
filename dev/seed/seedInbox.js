const UNREAD_COUNT = 3;

/** Leaves only each person's latest notifications unread. One statement stands for hundreds of API calls. */
export async function seedInbox({ context, now }) {
  await context.pool.query(
    `UPDATE notification_recipients recipients
     SET read_at = $1
     WHERE read_at IS NULL AND notification_id NOT IN (
       SELECT notification_id
       FROM notification_recipients
       WHERE user_id = recipients.user_id
       ORDER BY created_at DESC, notification_id DESC
       LIMIT $2
     )`,
    [now, UNREAD_COUNT],
  );
}
