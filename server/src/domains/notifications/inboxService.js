import { NotFoundError } from '../../errors.js';
import * as inboxQueries from './inboxQueries.js';

export function countUnreadNotifications({ pool }, user) {
  return inboxQueries.countUnreadNotifications(pool, user.id);
}

export async function listNotifications(context, user, page) {
  const [notificationPage, unreadCount] = await Promise.all([
    inboxQueries.listNotifications(context.pool, { userId: user.id, page }),
    countUnreadNotifications(context, user),
  ]);
  return { ...notificationPage, unreadCount };
}

export async function markNotificationRead({ pool, clock }, user, notificationId) {
  await inboxQueries.markNotificationRead(pool, { userId: user.id, notificationId, now: clock.now() });
  const notification = await inboxQueries.findNotification(pool, { userId: user.id, notificationId });
  if (!notification) {
    throw new NotFoundError('This notification is no longer available.');
  }
  return notification;
}

export function markInboxRead({ pool, clock }, user) {
  return inboxQueries.markInboxRead(pool, { userId: user.id, now: clock.now() });
}

/** Marks read the user's notifications about a record that the user has just read. */
export function markTargetNotificationsRead({ clock }, database, { userId, targetId }) {
  return inboxQueries.markTargetNotificationsRead(database, { userId, targetId, now: clock.now() });
}
