import { runInTransaction } from '../src/db/transaction.js';
import { notifyUsers } from '../src/domains/notifications/notificationService.js';
import { getContext } from './testServer.js';

export function buildNotificationContent(overrides = {}) {
  return { category: 'packages', title: 'A package has arrived', body: 'It is at the desk.', ...overrides };
}

export function sendNotification(user, overrides) {
  const context = getContext();
  return runInTransaction(context.pool, (transaction) =>
    notifyUsers(context, transaction, [user.id], buildNotificationContent(overrides)),
  );
}

export function muteCategory(user, category) {
  return getContext().pool.query('UPDATE users SET muted_categories = $2 WHERE id = $1', [
    user.id,
    [category],
  ]);
}
