import { CREDENTIAL_LIFETIME_HOURS } from '@fanlight/contracts/keycards';
import { addHours } from 'date-fns';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { notifyUsers } from '../notifications/notificationService.js';
import { serializeUserSummaryWithUnit } from '../profiles/userSummary.js';
import { endUserSessions } from '../sessions/sessionService.js';
import * as keyCardQueries from './keyCardQueries.js';
import { generateSeed } from './keyDerivation.js';

const REVOCATION = {
  action: 'keycard.revoked',
  title: 'Your key card was disabled',
  body: 'It no longer opens doors. Contact management for a new one.',
};

const REISSUE = {
  action: 'keycard.reissued',
  title: 'You have a new key card',
  body: 'It is ready to use. Your previous card no longer opens doors.',
};

function serializeKeyCard(context, { holder, nameSortKey, unitLabel, ...card }) {
  return { ...card, holder: serializeUserSummaryWithUnit(context, holder, unitLabel) };
}

async function getKeyCard(context, cardId, database = context.pool) {
  const card = await keyCardQueries.findKeyCardById(database, { cardId, now: context.clock.now() });
  if (!card) {
    throw new NotFoundError('This key card no longer exists.');
  }
  return serializeKeyCard(context, card);
}

/** Returns null for a user who has never had a card. */
export async function findUserKeyCard(context, userId) {
  const card = await keyCardQueries.findCurrentKeyCard(context.pool, { userId, now: context.clock.now() });
  return card && serializeKeyCard(context, card);
}

/** Issues a card that replaces any earlier one, and returns `{ id }`. The caller has locked the user row. */
export async function issueKeyCard({ clock }, transaction, userId) {
  const now = clock.now();
  const expiresAt = addHours(now, CREDENTIAL_LIFETIME_HOURS);
  await keyCardQueries.supersedeCurrentKeyCard(transaction, { userId, now });
  return keyCardQueries.insertKeyCard(transaction, { userId, seed: generateSeed(), now, expiresAt });
}

export function revokeUserKeyCard({ clock }, transaction, userId) {
  return keyCardQueries.revokeCurrentKeyCard(transaction, { userId, now: clock.now() });
}

/** Invalidates every hour key issued so far. The card keeps its id. */
export function rotateKeyCardSeed(transaction, userId) {
  return keyCardQueries.updateKeyCardSeed(transaction, { userId, seed: generateSeed() });
}

export async function listKeyCards(context, { state, search, ...page }) {
  const criteria = { now: context.clock.now(), state, search, page };
  const cardPage = await keyCardQueries.listCurrentKeyCards(context.pool, criteria);
  return mapPage(cardPage, (card) => serializeKeyCard(context, card));
}

async function recordCardChange(context, transaction, { manager, card, change: { action, title, body } }) {
  await recordAuditEntry(context, transaction, {
    actorId: manager.id,
    action,
    targetId: card.id,
    subjectUserId: card.userId,
  });
  await notifyUsers(context, transaction, [card.userId], {
    category: 'account',
    title,
    body,
    targetType: 'keycard',
    targetId: card.id,
  });
}

export function revokeKeyCard(context, manager, cardId) {
  return runInTransaction(context.pool, async (transaction) => {
    const { userId } = await getKeyCard(context, cardId, transaction);
    await keyCardQueries.findHolderForUpdate(transaction, userId);
    // Read again under the lock: a concurrent reissue may have replaced this card.
    const card = await getKeyCard(context, cardId, transaction);
    if (card.state === 'revoked') {
      return card;
    }
    await revokeUserKeyCard(context, transaction, userId);
    await recordCardChange(context, transaction, { manager, card, change: REVOCATION });
    return getKeyCard(context, cardId, transaction);
  });
}

export function reissueKeyCard(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    const holder = await keyCardQueries.findHolderForUpdate(transaction, userId);
    if (!holder) {
      throw new NotFoundError('This account no longer exists.');
    }
    if (holder.status !== 'active') {
      throw new ConflictError('account_not_active', 'Only an active account can have a key card.');
    }
    const { id } = await issueKeyCard(context, transaction, userId);
    // A stolen phone that stayed signed in would fetch the new card.
    await endUserSessions(context, transaction, { userId });
    const card = await getKeyCard(context, id, transaction);
    await recordCardChange(context, transaction, { manager, card, change: REISSUE });
    return card;
  });
}
