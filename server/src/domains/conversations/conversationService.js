import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { deleteUserTargetNotifications } from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { signThumbnailUrl } from '../uploads/photoUrls.js';
import * as conversationQueries from './conversationQueries.js';
import { assertCandidatesReachable, ConversationClosedError } from './conversationRules.js';
import * as memberQueries from './memberQueries.js';

function assertConversationExists(conversation) {
  if (!conversation) {
    throw new NotFoundError('This conversation is no longer available.');
  }
}

function serializeListingSummary(context, { photoId, ...listing }) {
  return { ...listing, thumbnailUrl: signThumbnailUrl(context, photoId) };
}

function serializeConversation(context, conversation) {
  return {
    id: conversation.id,
    type: conversation.type,
    name: conversation.name,
    memberIds: conversation.memberIds,
    listingId: conversation.listingId,
    closedReason: conversation.closedReason,
    lastMessage: conversation.lastMessage,
    lastMessageAt: conversation.lastMessageAt,
    lastReadSequence: conversation.lastReadSequence,
    unreadCount: conversation.unreadCount,
    peer: serializeUserSummary(context, conversation.peer),
    listing: conversation.listing && serializeListingSummary(context, conversation.listing),
  };
}

export async function listNeighbors(context, user, { search, ...page }) {
  const neighborPage = await memberQueries.listNeighbors(context.pool, { userId: user.id, search, page });
  return mapPage(neighborPage, ({ summary }) => serializeUserSummary(context, summary));
}

export async function listConversations(context, user, page) {
  const conversationPage = await conversationQueries.listConversations(context.pool, {
    userId: user.id,
    page,
  });
  return {
    ...mapPage(conversationPage, (conversation) => serializeConversation(context, conversation)),
    unreadCount: conversationPage.items[0]?.totalUnreadCount ?? 0,
  };
}

export async function getConversation(context, user, conversationId, database = context.pool) {
  const conversation = await conversationQueries.findConversation(database, {
    conversationId,
    userId: user.id,
  });
  assertConversationExists(conversation);
  return {
    ...serializeConversation(context, conversation),
    members: conversation.members.map((member) => serializeUserSummary(context, member)),
  };
}

/** Blocks new messages and membership changes until `transaction` ends. Refuses a non-member. */
export async function lockConversation(transaction, { conversationId, userId }) {
  const conversation = await conversationQueries.findConversationForUpdate(transaction, {
    conversationId,
    userId,
  });
  assertConversationExists(conversation);
  return conversation;
}

/** Returns `{ conversation, isNew }`. A pair has one plain conversation, and one for each listing. */
export function startDirectConversation(context, user, { peerId, listingId = null }) {
  const now = context.clock.now();
  const pair = { userId: user.id, peerId, listingId };
  return runInTransaction(context.pool, async (transaction) => {
    const candidates = await memberQueries.listMemberCandidates(transaction, {
      userId: user.id,
      candidateIds: [peerId],
    });
    assertCandidatesReachable(candidates, [peerId]);

    const insertedRow = await conversationQueries.insertDirectConversation(transaction, { ...pair, now });
    const { id: conversationId } =
      insertedRow ?? (await conversationQueries.findDirectConversation(transaction, pair));
    await memberQueries.upsertMembers(transaction, {
      conversationId,
      userIds: [user.id],
      lastMessageAt: now,
    });
    if (insertedRow) {
      await memberQueries.upsertMembers(transaction, {
        conversationId,
        userIds: [peerId],
        lastMessageAt: null,
      });
    }
    const conversation = await getConversation(context, user, conversationId, transaction);
    return { conversation, isNew: insertedRow !== null };
  });
}

export async function startListingConversation(context, user, listingId) {
  const listing = await conversationQueries.findPublishedListing(context.pool, listingId);
  if (!listing) {
    throw new NotFoundError('This listing is no longer available.');
  }
  if (listing.status === 'sold') {
    throw new ConversationClosedError('listing_sold');
  }
  if (listing.sellerId === user.id) {
    throw new ConflictError('own_listing', 'This is your own listing.');
  }
  return startDirectConversation(context, user, { peerId: listing.sellerId, listingId });
}

export function markConversationRead(context, user, conversationId, { sequence }) {
  const member = { conversationId, userId: user.id };
  return runInTransaction(context.pool, async (transaction) => {
    await lockConversation(transaction, member);
    await memberQueries.updateReadPosition(transaction, { ...member, sequence });
    await memberQueries.recountUnreadMessages(transaction, {
      conversationIds: [conversationId],
      userId: user.id,
    });
    const conversation = await getConversation(context, user, conversationId, transaction);
    if (conversation.unreadCount === 0) {
      await deleteUserTargetNotifications(transaction, { userId: user.id, targetId: conversationId });
    }
    // Only the reader's own devices are told. Other members get no read receipt.
    const readState = { conversationId, sequence: conversation.lastReadSequence, state: 'read' };
    transaction.afterCommit(() =>
      context.realtime.emitToUsers([user.id], SOCKET_EVENTS.messageState, readState),
    );
    return conversation;
  });
}
