import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { issueKeyCard } from '../keycards/keyCardService.js';
import { notifyUsers } from '../notifications/notificationService.js';
import * as userQueries from './userQueries.js';
import { assertUserStatus, auditAccountAction, getUser, lockUser, serializeUser } from './userService.js';

/** Returns `{ count, oldestCreatedAt }` of the accounts that wait for approval. */
export function getApprovalSummary({ pool }) {
  return userQueries.summarizePendingUsers(pool);
}

export async function listApprovals(context, page) {
  const [userPage, { count }] = await Promise.all([
    userQueries.listPendingUsers(context.pool, page),
    getApprovalSummary(context),
  ]);
  return { ...mapPage(userPage, (user) => serializeUser(context, user)), count };
}

async function activatePendingUsers(context, transaction, manager, userIds) {
  for (const userId of userIds) {
    await userQueries.updateUserStatus(transaction, { userId, status: 'active' });
    await issueKeyCard(context, transaction, userId);
    await auditAccountAction(context, transaction, { manager, userId, action: 'account.approved' });
  }
  await notifyUsers(context, transaction, userIds, {
    category: 'account',
    title: 'Your account is approved',
    body: 'Welcome home. Your key card is ready to use.',
    targetType: 'keycard',
  });
}

export function approveUser(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    assertUserStatus(user, ['pending', 'active']);
    if (user.status === 'pending') {
      await activatePendingUsers(context, transaction, manager, [userId]);
    }
    return getUser(context, userId, transaction);
  });
}

/** Returns `{ approvedIds }`. An account that is no longer pending is skipped, since managers share the list. */
export function approveUsers(context, manager, userIds) {
  return runInTransaction(context.pool, async (transaction) => {
    const pendingUsers = await userQueries.listPendingUsersForUpdate(transaction, userIds);
    const approvedIds = pendingUsers.map((user) => user.id);
    await activatePendingUsers(context, transaction, manager, approvedIds);
    return { approvedIds };
  });
}

/** Deletes the pending account, which frees its email for another sign-up. */
export function rejectUser(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    assertUserStatus(await lockUser(transaction, userId), ['pending']);
    const { unitLabel } = await userQueries.findUserById(transaction, userId);
    await userQueries.deleteUser(transaction, userId);
    await auditAccountAction(context, transaction, {
      manager,
      userId,
      action: 'account.rejected',
      detail: unitLabel && `Unit ${unitLabel}`,
    });
  });
}
