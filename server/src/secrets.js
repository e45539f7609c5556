import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Hashes a high-entropy token for storage. Not for passwords. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
