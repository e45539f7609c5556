import { GROUP_FULL_MESSAGE, MAX_GROUP_SIZE } from '@fanlight/contracts/conversations';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { emitRecordChange } from '../../realtime/recordChanges.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { deleteUserTargetNotifications, notifyUsers } from '../notifications/notificationService.js';
import * as conversationQueries from './conversationQueries.js';
import { assertCandidatesReachable } from './conversationRules.js';
import { getConversation, lockConversation } from './conversationService.js';
import * as memberQueries from './memberQueries.js';

const DEFAULT_GROUP_NAME = 'Group chat';

async function lockGroup(transaction, member) {
  const conversation = await lockConversation(transaction, member);
  if (conversation.type !== 'group') {
    throw new ConflictError('not_a_group', 'You can only do that in a group.');
  }
  return conversation;
}

async function addMembers(context, transaction, { user, group, memberIds }) {
  const candidates = await memberQueries.listMemberCandidates(transaction, {
    userId: user.id,
    candidateIds: memberIds,
  });
  assertCandidatesReachable(candidates, memberIds);
  await memberQueries.upsertMembers(transaction, {
    conversationId: group.id,
    userIds: memberIds,
    lastMessageAt: context.clock.now(),
  });
  await notifyUsers(context, transaction, memberIds, {
    category: 'messages',
    title: group.name,
    body: `${user.name} added you to this group.`,
    targetType: 'conversation',
    targetId: group.id,
    actorId: user.id,
  });
}

async function removeMember(transaction, { conversationId, userId }) {
  await memberQueries.deleteMember(transaction, { conversationId, userId });
  await deleteUserTargetNotifications(transaction, { userId, targetId: conversationId });
  await conversationQueries.deleteGroupIfEmpty(transaction, conversationId);
}

async function emitGroupChange(context, transaction, conversationId) {
  const memberIds = await memberQueries.listMemberIds(transaction, conversationId);
  transaction.afterCommit(() => emitRecordChange(context, memberIds.map(getUserRoom), 'conversation'));
}

export function createGroup(context, user, input) {
  const now = context.clock.now();
  const name = input.name ?? DEFAULT_GROUP_NAME;
  return runInTransaction(context.pool, async (transaction) => {
    const { id } = await conversationQueries.insertGroup(transaction, { name, now });
    await memberQueries.upsertMembers(transaction, {
      conversationId: id,
      userIds: [user.id],
      lastMessageAt: now,
    });
    await addMembers(context, transaction, { user, group: { id, name }, memberIds: input.memberIds });
    return getConversation(context, user, id, transaction);
  });
}

export function renameGroup(context, user, conversationId, { name }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockGroup(transaction, { conversationId, userId: user.id });
    await conversationQueries.updateGroupName(transaction, { conversationId, name });
    await emitGroupChange(context, transaction, conversationId);
    return getConversation(context, user, conversationId, transaction);
  });
}

export function addGroupMembers(context, user, conversationId, input) {
  return runInTransaction(context.pool, async (transaction) => {
    const group = await lockGroup(transaction, { conversationId, userId: user.id });
    const currentMemberIds = await memberQueries.listMemberIds(transaction, conversationId);
    const memberIds = input.memberIds.filter((memberId) => !currentMemberIds.includes(memberId));
    if (currentMemberIds.length + memberIds.length > MAX_GROUP_SIZE) {
      throw new ConflictError('group_full', GROUP_FULL_MESSAGE);
    }
    await addMembers(context, transaction, { user, group, memberIds });
    await emitGroupChange(context, transaction, conversationId);
    return getConversation(context, user, conversationId, transaction);
  });
}

export function leaveGroup(context, user, conversationId) {
  const member = { conversationId, userId: user.id };
  return runInTransaction(context.pool, async (transaction) => {
    await lockGroup(transaction, member);
    await removeMember(transaction, member);
    await emitGroupChange(context, transaction, conversationId);
  });
}

/** Call it after the user's blocks change, because they decide which group messages count. */
export async function recountUnreadGroupMessages(transaction, userId) {
  const conversationIds = await memberQueries.listGroupIdsForUpdate(transaction, userId);
  await memberQueries.recountUnreadMessages(transaction, { conversationIds, userId });
}

/** Takes a deleted account out of its groups. Its messages stay with their recipients, under "Former resident". */
export async function eraseConversationData(transaction, userId) {
  for (const conversationId of await memberQueries.listGroupIdsForUpdate(transaction, userId)) {
    await removeMember(transaction, { conversationId, userId });
  }
}
