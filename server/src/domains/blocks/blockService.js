import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { recountUnreadGroupMessages } from '../conversations/groupService.js';
import { deleteUserActorNotifications } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import * as blockQueries from './blockQueries.js';

// Notifications about these quote a comment or a message. Updates and requests are unaffected by a block.
const BLOCKED_TARGET_TYPES = ['post', 'conversation'];

export async function listBlocks(context, user, page) {
  const blockPage = await blockQueries.listBlocks(context.pool, { blockerId: user.id, page });
  return mapPage(blockPage, (block) => ({ ...block, person: serializeUserSummary(context, block.person) }));
}

export function createBlock({ pool, clock }, user, blockedId) {
  if (blockedId === user.id) {
    throw new ValidationError({ userId: 'You cannot block yourself.' });
  }
  return runInTransaction(pool, async (transaction) => {
    const block = await blockQueries.upsertBlock(transaction, {
      blockerId: user.id,
      blockedId,
      now: clock.now(),
    });
    if (!block) {
      throw new NotFoundError('This person is no longer available.');
    }
    await recountUnreadGroupMessages(transaction, user.id);
    await deleteUserActorNotifications(transaction, {
      userId: user.id,
      actorId: blockedId,
      targetTypes: BLOCKED_TARGET_TYPES,
    });
    return block;
  });
}

export function deleteBlock({ pool }, user, blockedId) {
  return runInTransaction(pool, async (transaction) => {
    await blockQueries.deleteBlock(transaction, { blockerId: user.id, blockedId });
    await recountUnreadGroupMessages(transaction, user.id);
  });
}

export function hasBlock(database, { blockerId, blockedId }) {
  return blockQueries.hasBlock(database, { blockerId, blockedId });
}

export function eraseBlockData(transaction, userId) {
  return blockQueries.deleteBlocksByBlocker(transaction, userId);
}
