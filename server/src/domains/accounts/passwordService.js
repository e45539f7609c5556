import { runInTransaction } from '../../db/transaction.js';
import { rotateKeyCardSeed } from '../keycards/keyCardService.js';
import { getOwnProfile } from '../profiles/profileService.js';
import { hashPassword, verifyPassword, WrongPasswordError } from '../sessions/passwords.js';
import { endUserSessions, startSession } from '../sessions/sessionService.js';
import * as accountQueries from './accountQueries.js';
import { consumeOneTimeCode, revokeOneTimeCode, verifyOneTimeCode } from './oneTimeCodeService.js';

const WRONG_PASSWORD_FIELDS = { currentPassword: 'That is not your current password.' };

/**
 * Stores `passwordHash`, which can be null, and invalidates what the previous password gave access to.
 * The caller must hold the lock on the user's row.
 */
export async function replacePassword(context, transaction, { userId, passwordHash, excludedSessionId }) {
  await accountQueries.updatePasswordHash(transaction, { userId, passwordHash });
  await endUserSessions(context, transaction, { userId, excludedSessionId });
  await rotateKeyCardSeed(transaction, userId);
}

export async function resetPassword(context, { email, code, password }) {
  const { userId, codeHash } = await verifyOneTimeCode(context, { email, code });
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async (transaction) => {
    await accountQueries.findCredentialsForUpdate(transaction, userId);
    await consumeOneTimeCode(transaction, { userId, codeHash });
    await replacePassword(context, transaction, { userId, passwordHash });
    return startSession(context, transaction, userId);
  });
}

export async function changePassword(context, user, { currentPassword, newPassword }) {
  const credentials = await accountQueries.findCredentials(context.pool, user.id);
  if (!(await verifyPassword(credentials.passwordHash, currentPassword))) {
    throw new WrongPasswordError(WRONG_PASSWORD_FIELDS);
  }
  const passwordHash = await hashPassword(newPassword);
  return runInTransaction(context.pool, async (transaction) => {
    // The password can change while the hash is being verified.
    const currentCredentials = await accountQueries.findCredentialsForUpdate(transaction, user.id);
    if (currentCredentials.passwordHash !== credentials.passwordHash) {
      throw new WrongPasswordError(WRONG_PASSWORD_FIELDS);
    }
    await revokeOneTimeCode(transaction, user.id);
    await replacePassword(context, transaction, {
      userId: user.id,
      passwordHash,
      excludedSessionId: user.sessionId,
    });
    return getOwnProfile(context, user.id, transaction);
  });
}
