import { runInTransaction } from '../src/db/transaction.js';
import { notifyUsers } from '../src/domains/notifications/notificationService.js';
import { getContext, getSuccessBody } from './testServer.js';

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
  return getSuccessBody(user.client.patch('/me', { mutedCategories: [category] }));
}
