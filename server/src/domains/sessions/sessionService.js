import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { addDays, subDays } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { ForbiddenError, UnauthenticatedError } from '../../errors.js';
import { generateToken, hashToken } from '../../secrets.js';
import { getOwnProfile } from '../profiles/profileService.js';
import { signAccessToken, verifyAccessToken } from './accessTokens.js';
import { verifyPassword } from './passwords.js';
import * as sessionQueries from './sessionQueries.js';

const SESSION_IDLE_TIMEOUT_DAYS = 90;

class InvalidCredentialsError extends UnauthenticatedError {
  constructor() {
    super('invalid_credentials', 'That email and password do not match.');
  }
}

function assertNotSuspended(user) {
  if (user.status === 'suspended') {
    throw new ForbiddenError(
      ERROR_CODES.accountSuspended,
      'Your account is suspended. Please contact management.',
    );
  }
}

export function assertActiveUser(user) {
  if (user.status !== 'active') {
    throw new ForbiddenError(ERROR_CODES.accountPending, 'Your account is waiting for approval.');
  }
}

/** Returns `{ id, name, role, status, unitId, sessionId, timeZone, currency }`: the `user` of every service. */
export async function authenticateSession({ pool, clock }, { userId, sessionId }, database = pool) {
  const user = await sessionQueries.findSessionUser(database, { userId, sessionId, now: clock.now() });
  if (!user) {
    throw new UnauthenticatedError();
  }
  // Deletion and suspension also revoke the session. They are checked first so that the user learns the reason.
  if (user.deletedAt) {
    throw new UnauthenticatedError(ERROR_CODES.accountDeleted, 'Your account has been deleted.');
  }
  assertNotSuspended(user);
  if (!user.sessionId) {
    throw new UnauthenticatedError();
  }
  return user;
}

/**
 * Blocks a suspension, transfer or move-out until `transaction` ends, and returns `{ id, status, unitId }`.
 * Call it first in a transaction that creates something which those actions must cancel.
 */
export async function lockActiveUser(transaction, userId) {
  const user = await sessionQueries.findUserForShare(transaction, userId);
  assertNotSuspended(user);
  return user;
}

export async function authenticateAccessToken(context, accessToken) {
  return authenticateSession(context, verifyAccessToken(context, accessToken));
}

async function issueTokens(context, transaction, { userId, sessionId, parentHash = null }) {
  const refreshToken = generateToken();
  await sessionQueries.insertRefreshToken(transaction, {
    tokenHash: hashToken(refreshToken),
    sessionId,
    parentHash,
  });
  return {
    accessToken: signAccessToken(context, { userId, sessionId }),
    refreshToken,
    user: await getOwnProfile(context, userId, transaction),
  };
}

/** Returns `{ accessToken, refreshToken, user }`. */
export async function startSession(context, transaction, userId) {
  const now = context.clock.now();
  const expiresAt = addDays(now, SESSION_IDLE_TIMEOUT_DAYS);
  const session = await sessionQueries.insertSession(transaction, { userId, now, expiresAt });
  return issueTokens(context, transaction, { userId, sessionId: session.id });
}

export async function signInWithPassword(context, { email, password }) {
  const credentials = await sessionQueries.findCredentialsByEmail(context.pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new InvalidCredentialsError();
  }
  return runInTransaction(context.pool, async (transaction) => {
    // The password or the status can change while the hash is being verified.
    const currentCredentials = await sessionQueries.findCredentialsForShare(transaction, credentials.id);
    if (currentCredentials?.passwordHash !== credentials.passwordHash) {
      throw new InvalidCredentialsError();
    }
    assertNotSuspended(currentCredentials);
    return startSession(context, transaction, credentials.id);
  });
}

export async function endSession({ pool, clock, realtime }, sessionId) {
  await sessionQueries.revokeSession(pool, { sessionId, now: clock.now() });
  realtime.disconnectSessions([sessionId]);
}

export async function endSessionByRefreshToken(context, refreshToken) {
  const storedToken = await sessionQueries.findRefreshToken(context.pool, hashToken(refreshToken));
  if (storedToken) {
    await endSession(context, storedToken.sessionId);
  }
}

/** Returns new tokens, or null when `tokenHash` has been superseded. */
async function rotateRefreshToken(context, transaction, tokenHash) {
  const session = await sessionQueries.findSessionByTokenForUpdate(transaction, tokenHash);
  if (!session) {
    throw new UnauthenticatedError();
  }
  const { id: sessionId, userId } = session;
  await authenticateSession(context, { userId, sessionId }, transaction);
  const { supersededAt } = await sessionQueries.findRefreshToken(transaction, tokenHash);
  if (supersededAt) {
    return null;
  }

  const now = context.clock.now();
  await sessionQueries.supersedeOtherRefreshTokens(transaction, { sessionId, tokenHash, now });
  await sessionQueries.updateSessionExpiry(transaction, {
    sessionId,
    expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS),
  });
  return issueTokens(context, transaction, { userId, sessionId, parentHash: tokenHash });
}

/**
 * A refresh token stays valid until one of its successors is used, so a lost response signs no one out.
 * Use after that means that the token was copied, and revokes the session.
 */
export async function refreshSession(context, refreshToken) {
  const tokens = await runInTransaction(context.pool, (transaction) =>
    rotateRefreshToken(context, transaction, hashToken(refreshToken)),
  );
  if (!tokens) {
    await endSessionByRefreshToken(context, refreshToken);
    throw new UnauthenticatedError();
  }
  return tokens;
}

/** Revokes the user's sessions, and closes their sockets after `transaction` commits. */
export async function endUserSessions(
  { clock, realtime },
  transaction,
  { userId, excludedSessionId = null },
) {
  const sessions = await sessionQueries.revokeUserSessions(transaction, {
    userId,
    excludedSessionId,
    now: clock.now(),
  });
  transaction.afterCommit(() => realtime.disconnectSessions(sessions.map((session) => session.id)));
}

export async function pruneSessions({ pool, clock }) {
  await sessionQueries.deleteExpiredSessions(pool, clock.now());
  await sessionQueries.deleteSupersededRefreshTokens(pool, subDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS));
}
