import { hash, verify } from '@node-rs/argon2';
import { generateToken } from '../../secrets.js';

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
