import { runInTransaction } from '../../db/transaction.js';
import { revokeOneTimeCode } from '../accounts/oneTimeCodeService.js';
import { issueKeyCard, revokeUserKeyCard } from '../keycards/keyCardService.js';
import { endUserSessions } from '../sessions/sessionService.js';
import { cancelExpectedVisitors } from '../visitors/visitorService.js';
import * as userQueries from './userQueries.js';
import {
  assertNotLastManager,
  assertUserStatus,
  auditAccountAction,
  getUser,
  lockUser,
} from './userService.js';

/** Locks the user's row and ends all of the user's access, whatever the status. The caller writes the audit entry. */
export async function suspendAccount(context, transaction, userId) {
  await assertNotLastManager(transaction, await lockUser(transaction, userId));
  await userQueries.updateUserStatus(transaction, { userId, status: 'suspended' });
  await revokeUserKeyCard(context, transaction, userId);
  await endUserSessions(context, transaction, { userId });
  await revokeOneTimeCode(transaction, userId);
  await cancelExpectedVisitors(context, transaction, userId);
}

export function suspendUser(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    assertUserStatus(user, ['active', 'suspended']);
    if (user.status === 'active') {
      await suspendAccount(context, transaction, userId);
      await auditAccountAction(context, transaction, { manager, userId, action: 'account.suspended' });
    }
    return getUser(context, userId, transaction);
  });
}

export function reinstateUser(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    assertUserStatus(user, ['suspended', 'active']);
    if (user.status === 'suspended') {
      await userQueries.updateUserStatus(transaction, { userId, status: 'active' });
      await issueKeyCard(context, transaction, userId);
      await auditAccountAction(context, transaction, { manager, userId, action: 'account.reinstated' });
    }
    return getUser(context, userId, transaction);
  });
}
