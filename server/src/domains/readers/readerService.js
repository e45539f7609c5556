import { randomBytes } from 'node:crypto';
import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError, UnauthenticatedError } from '../../errors.js';
import { hashToken } from '../../secrets.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { listActiveCredentials } from '../keycards/credentialService.js';
import * as readerQueries from './readerQueries.js';

const TOKEN_BYTE_COUNT = 24;

export class InvalidReaderTokenError extends UnauthenticatedError {
  constructor() {
    super(ERROR_CODES.unauthenticated, 'This reader is not enrolled.');
  }
}

function auditReaderAction(context, transaction, { manager, reader, action }) {
  return recordAuditEntry(context, transaction, {
    actorId: manager.id,
    action,
    targetId: reader.id,
    detail: reader.name,
  });
}

export function listReaders({ pool }, page) {
  return readerQueries.listEnrolledReaders(pool, page);
}

/** Only the token's hash is stored, so this result is the one chance to read `token`. */
export function enrollReader(context, manager, { name }) {
  // Hexadecimal, because an installer may type it and base64 has characters that look alike.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  return runInTransaction(context.pool, async (transaction) => {
    const reader = await readerQueries.insertReader(transaction, {
      name,
      tokenHash: hashToken(token),
      now: context.clock.now(),
    });
    await auditReaderAction(context, transaction, { manager, reader, action: 'reader.enrolled' });
    return { ...reader, token };
  });
}

export function revokeReader(context, manager, readerId) {
  return runInTransaction(context.pool, async (transaction) => {
    const reader = await readerQueries.findReaderForUpdate(transaction, readerId);
    if (!reader) {
      throw new NotFoundError('This reader no longer exists.');
    }
    if (reader.revokedAt) {
      return reader;
    }
    await auditReaderAction(context, transaction, { manager, reader, action: 'reader.revoked' });
    return readerQueries.revokeReader(transaction, { readerId, now: context.clock.now() });
  });
}

export async function syncReader(context, readerToken) {
  const now = context.clock.now();
  const tokenHash = hashToken(readerToken);
  const reader = await readerQueries.updateReaderSyncTime(context.pool, { tokenHash, now });
  if (!reader) {
    throw new InvalidReaderTokenError();
  }
  return { serverTime: now, cards: await listActiveCredentials(context, now) };
}
