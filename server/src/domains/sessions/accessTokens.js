import { createSecretKey } from 'node:crypto';
import { getUnixTime } from 'date-fns';
// Synchronous, unlike WebCrypto, so verification never queues behind Argon2 or sharp in the thread pool.
import jwt from 'jsonwebtoken';
import { UnauthenticatedError } from '../../errors.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

const keysBySecret = new Map();

function getSigningKey({ jwtSecret }) {
  if (!keysBySecret.has(jwtSecret)) {
    keysBySecret.set(jwtSecret, createSecretKey(jwtSecret, 'utf8'));
  }
  return keysBySecret.get(jwtSecret);
}

export function signAccessToken({ config, clock }, { userId, sessionId }) {
  return jwt.sign({ sub: userId, sid: sessionId, iat: getUnixTime(clock.now()) }, getSigningKey(config), {
    algorithm: ALGORITHM,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

/** Returns `{ userId, sessionId }`. */
export function verifyAccessToken({ config, clock }, accessToken) {
  const options = { algorithms: [ALGORITHM], clockTimestamp: getUnixTime(clock.now()) };
  try {
    const claims = jwt.verify(accessToken, getSigningKey(config), options);
    return { userId: claims.sub, sessionId: claims.sid };
  } catch {
    throw new UnauthenticatedError();
  }
}
