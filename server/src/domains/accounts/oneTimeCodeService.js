import { randomInt } from 'node:crypto';
import {
  normalizeOneTimeCode,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_LIFETIME_HOURS,
} from '@fanlight/contracts/accounts';
import { addHours } from 'date-fns';
import { ApiError } from '../../errors.js';
import { hashPassword, verifyPassword } from '../sessions/passwords.js';
import * as oneTimeCodeQueries from './oneTimeCodeQueries.js';

// Omits 0, 1, I, L, O and U, which are misread for one another or for V.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const MAX_ATTEMPT_COUNT = 5;

/** One error for every cause, so that the response does not reveal which accounts have a code. */
class InvalidCodeError extends ApiError {
  constructor() {
    const message = 'That code does not work for this email. Check both, or ask a manager for a new code.';
    super(401, 'invalid_code', message, { code: message });
  }
}

function generateCodeHalf() {
  const generateCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: ONE_TIME_CODE_LENGTH / 2 }, generateCharacter).join('');
}

/** Replaces the user's code and returns `{ code, expiresAt }`. The code cannot be read again. */
export async function issueOneTimeCode({ clock }, transaction, userId) {
  const code = `${generateCodeHalf()}-${generateCodeHalf()}`;
  // A code is short enough to read aloud, so it needs the slow hash of a password.
  const codeHash = await hashPassword(normalizeOneTimeCode(code));
  const expiresAt = addHours(clock.now(), ONE_TIME_CODE_LIFETIME_HOURS);
  await oneTimeCodeQueries.upsertCode(transaction, { userId, codeHash, expiresAt });
  return { code, expiresAt };
}

/** Returns the `{ userId, codeHash }` that `consumeOneTimeCode` takes. */
export async function verifyOneTimeCode({ pool, clock }, { email, code }) {
  // Counted before verification, so that parallel guesses cannot exceed the limit.
  const storedCode = await oneTimeCodeQueries.incrementAttemptCount(pool, {
    email,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    now: clock.now(),
  });
  if (!(await verifyPassword(storedCode?.codeHash, code))) {
    throw new InvalidCodeError();
  }
  return storedCode;
}

/** Throws when the code has been used, replaced or revoked since it was verified. */
export async function consumeOneTimeCode(transaction, { userId, codeHash }) {
  const deletedCode = await oneTimeCodeQueries.deleteCode(transaction, userId);
  if (deletedCode?.codeHash !== codeHash) {
    throw new InvalidCodeError();
  }
}

export async function revokeOneTimeCode(transaction, userId) {
  await oneTimeCodeQueries.deleteCode(transaction, userId);
}
