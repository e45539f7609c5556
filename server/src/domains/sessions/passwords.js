import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../errors.js';
import { generateToken } from '../../secrets.js';

/** Refuses the password that confirms a signed-in user's action. `fields` holds the one field's message. */
export class WrongPasswordError extends ApiError {
  constructor(fields) {
    super(401, 'invalid_credentials', Object.values(fields)[0], fields);
  }
}

/** Hashes with the library's defaults: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password) {
  // Keyboards differ in how they compose accented letters.
  return hash(password.normalize('NFKC'));
}

const randomPasswordHash = hashPassword(generateToken());

/** A missing `passwordHash` costs a full verification, so timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash, password) {
  return verify(passwordHash ?? (await randomPasswordHash), password.normalize('NFKC'));
}
