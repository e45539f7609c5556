import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { isUniqueViolation } from '../../db/databaseErrors.js';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { notifyUsers } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import * as conversationQueries from './conversationQueries.js';
import { ConversationClosedError } from './conversationRules.js';
import { getConversation } from './conversationService.js';
import * as messageQueries from './messageQueries.js';

function serializeMessage(context, { id, conversationId, sequence, senderId, sender, text, sentAt }) {
  return {
    id,
    conversationId,
    sequence,
    senderId,
    sender: serializeUserSummary(context, sender),
    text,
    // Socket.IO and its adapter would convert a Date again each time that they inspect or encode the payload.
    sentAt: sentAt.toISOString(),
    state: 'sent',
  };
}

export async function listMessages(context, user, conversationId, page) {
  const messagePage = await messageQueries.listMessages(context.pool, {
    conversationId,
    userId: user.id,
    page,
  });
  // A page with rows already proves the membership. `getConversation` throws for a non-member.
  if (messagePage.items.length === 0) {
    await getConversation(context, user, conversationId);
  }
  return mapPage(messagePage, (message) => serializeMessage(context, message));
}

/** Notifies only the members who had read everything, so a burst of messages makes one inbox row. */
function insertMessageWithNotification(context, draft) {
  return runInTransaction(context.pool, async (transaction) => {
    const message = await messageQueries.insertMessage(transaction, draft, { canNotify: true });
    if (!message) {
      return null;
    }
    const groupName = await conversationQueries.findGroupName(transaction, message.conversationId);
    await notifyUsers(context, transaction, message.newlyUnreadUserIds, {
      category: 'messages',
      title: groupName ? `${message.sender.name} in ${groupName}` : message.sender.name,
      body: message.text,
      targetType: 'conversation',
      targetId: message.conversationId,
      actorId: message.senderId,
    });
    return message;
  });
}

/** Returns the inserted row, or null for a replay or a refused message. */
async function storeMessage(context, draft) {
  try {
    // A message that notifies no one needs no transaction, and so takes one round trip.
    const message = await messageQueries.insertMessage(context.pool, draft, { canNotify: false });
    return message ?? (await insertMessageWithNotification(context, draft));
  } catch (error) {
    if (isUniqueViolation(error, 'messages_pkey')) {
      return null;
    }
    throw error;
  }
}

/** Returns the stored message that `draft` replays, or throws the reason why `draft` was refused. */
async function getReplayedMessage(context, user, draft) {
  const storedMessage = await messageQueries.findOwnMessage(context.pool, draft);
  if (storedMessage) {
    return serializeMessage(context, storedMessage);
  }
  const { closedReason } = await getConversation(context, user, draft.conversationId);
  if (closedReason) {
    throw new ConversationClosedError(closedReason);
  }
  throw new ConflictError('message_id_conflict', 'This message could not be sent.');
}

/** Stores and delivers a message once, however often its `id` is sent. Returns `{ message, isNew }`. */
export async function submitMessage(context, user, input) {
  const draft = { ...input, senderId: user.id, sentAt: context.clock.now() };
  const insertedRow = await storeMessage(context, draft);
  if (!insertedRow) {
    return { message: await getReplayedMessage(context, user, draft), isNew: false };
  }

  const message = serializeMessage(context, insertedRow);
  const { id, conversationId, sequence, state } = message;
  context.realtime.emitToUsers(insertedRow.recipientIds, SOCKET_EVENTS.messageNew, message);
  context.realtime.emitToUsers(insertedRow.recipientIds, SOCKET_EVENTS.messageState, {
    id,
    conversationId,
    sequence,
    state,
  });
  return { message, isNew: true };
}
