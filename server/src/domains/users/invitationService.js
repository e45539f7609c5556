import { runInTransaction } from '../../db/transaction.js';
import { createAccount } from '../accounts/accountService.js';
import { issueOneTimeCode } from '../accounts/oneTimeCodeService.js';
import { replacePassword } from '../accounts/passwordService.js';
import { issueKeyCard } from '../keycards/keyCardService.js';
import * as userQueries from './userQueries.js';
import { assertUserStatus, auditAccountAction, getUser, isActiveManager, lockUser } from './userService.js';

/** Creates an active account with no password, and returns its id. */
async function createInvitedAccount(context, transaction, manager, { email, name, role }) {
  const userId = await createAccount(context, transaction, { email, name, role, status: 'active' });
  await issueKeyCard(context, transaction, userId);
  await auditAccountAction(context, transaction, {
    manager,
    userId,
    action: 'account.invited',
    detail: `As ${role}`,
  });
  return userId;
}

/** Returns `{ user, code, expiresAt }`. */
export function inviteUser(context, manager, invitation) {
  return runInTransaction(context.pool, async (transaction) => {
    const userId = await createInvitedAccount(context, transaction, manager, invitation);
    const oneTimeCode = await issueOneTimeCode(context, transaction, userId);
    return { user: await getUser(context, userId, transaction), ...oneTimeCode };
  });
}

/** Returns `{ user, code, expiresAt }`. The user's password keeps working until the code is used. */
export function issueUserCode(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    assertUserStatus(await lockUser(transaction, userId), ['pending', 'active']);
    const oneTimeCode = await issueOneTimeCode(context, transaction, userId);
    await auditAccountAction(context, transaction, { manager, userId, action: 'account.code_issued' });
    return { user: await getUser(context, userId, transaction), ...oneTimeCode };
  });
}

async function recoverManager(context, transaction, { user, name }) {
  if (!isActiveManager(user)) {
    // Emails are unverified, so whoever signed up with this one must not become a manager without the code.
    await replacePassword(context, transaction, { userId: user.id, passwordHash: null });
  }
  await userQueries.promoteToActiveManager(transaction, { userId: user.id, name });
  await issueKeyCard(context, transaction, user.id);
  await auditAccountAction(context, transaction, {
    manager: null,
    userId: user.id,
    action: 'account.code_issued',
    detail: 'Recovered as manager',
  });
}

/** Makes the account of `email` an active manager, creating it if needed. Returns `{ code, expiresAt }`. */
export function createOrRecoverManager(context, { email, name }) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await userQueries.findUserByEmailForUpdate(transaction, email);
    if (user) {
      await recoverManager(context, transaction, { user, name });
      return issueOneTimeCode(context, transaction, user.id);
    }
    const userId = await createInvitedAccount(context, transaction, null, { email, name, role: 'manager' });
    return issueOneTimeCode(context, transaction, userId);
  });
}
