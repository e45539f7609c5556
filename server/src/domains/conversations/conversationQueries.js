import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';

// In every fragment, `members` is the membership of the user who reads or sends.

export const MEMBERSHIP_TABLES = `
  conversation_members members
  JOIN conversations ON conversations.id = members.conversation_id
  LEFT JOIN listings ON listings.id = conversations.listing_id
  LEFT JOIN users peers
    ON peers.id = coalesce(nullif(conversations.first_user_id, members.user_id), conversations.second_user_id)`;

/** A key of MESSAGES_BY_CLOSED_REASON, or NULL while the member can send. */
export const CLOSED_REASON = `
  CASE
    WHEN conversations.type = 'group' THEN NULL
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = members.user_id AND blocked_id = peers.id) THEN 'blocked'
    WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = peers.id AND blocked_id = members.user_id) THEN 'unavailable'
    WHEN peers.status <> 'active' THEN 'unavailable'
    WHEN listings.status = 'sold' THEN 'listing_sold'
    WHEN listings.status = 'removed' THEN 'listing_removed'
  END`;

export const IS_MESSAGE_VISIBLE = `
  messages.conversation_id = members.conversation_id
  AND messages.sequence > members.joined_sequence
  AND (
    conversations.type = 'direct'
    OR NOT EXISTS (SELECT FROM blocks WHERE blocker_id = members.user_id AND blocked_id = messages.sender_id)
  )`;

const CONVERSATION_COLUMNS = `
  conversations.id, conversations.type, conversations.name, conversations.listing_id,
  coalesce(members.last_message_at, conversations.created_at) AS last_message_at,
  members.unread_count, members.last_read_sequence, ${CLOSED_REASON} AS closed_reason,
  CASE conversations.type
    WHEN 'direct' THEN json_build_array(conversations.first_user_id, conversations.second_user_id)
    ELSE (SELECT json_agg(user_id) FROM conversation_members WHERE conversation_id = conversations.id)
  END AS member_ids,
  (SELECT summary FROM user_summaries WHERE id = peers.id) AS peer,
  CASE WHEN listings.id IS NOT NULL THEN
    json_build_object(
      'id', listings.id,
      'title', listings.title,
      'priceCents', listings.price_cents,
      'condition', listings.condition,
      'status', listings.status,
      'photoId', CASE WHEN listings.status <> 'removed' AND NOT listings.hidden THEN listings.photo_ids[1] END
    )
  END AS listing,
  (
    SELECT json_build_object(
      'id', messages.id,
      'sequence', messages.sequence,
      'senderId', messages.sender_id,
      'senderName', (SELECT name FROM users WHERE id = messages.sender_id),
      'text', messages.text
    )
    FROM messages
    WHERE ${IS_MESSAGE_VISIBLE}
    ORDER BY messages.sequence DESC
    LIMIT 1
  ) AS last_message`;

export function findConversation(database, { conversationId, userId }) {
  return queryRow(
    database,
    `SELECT ${CONVERSATION_COLUMNS},
            (
              SELECT json_agg(summary ORDER BY sort_name)
              FROM conversation_members
              JOIN user_summaries ON user_summaries.id = user_id
              WHERE conversation_id = $1
            ) AS members
     FROM ${MEMBERSHIP_TABLES}
     WHERE members.conversation_id = $1 AND members.user_id = $2`,
    [conversationId, userId],
  );
}

/** Every row repeats `totalUnreadCount`, which saves the list a second query. */
export function listConversations(database, { userId, page }) {
  return queryPage(
    database,
    `SELECT ${CONVERSATION_COLUMNS},
            (
              SELECT sum(unread_count)::integer FROM conversation_members WHERE user_id = $1 AND unread_count > 0
            ) AS total_unread_count
     FROM ${MEMBERSHIP_TABLES}
     WHERE members.user_id = $1 AND (members.last_message_at, members.conversation_id) < ($2, $3)
     ORDER BY members.last_message_at DESC, members.conversation_id DESC
     LIMIT $4`,
    [userId],
    { keyset: { lastMessageAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

/** Locks the conversation. Returns `{ id, type, name }`, or null when `userId` is no member. */
export function findConversationForUpdate(transaction, { conversationId, userId }) {
  return queryRow(
    transaction,
    `SELECT conversations.id, conversations.type, conversations.name
     FROM conversation_members members
     JOIN conversations ON conversations.id = members.conversation_id
     WHERE members.conversation_id = $1 AND members.user_id = $2
     FOR UPDATE OF conversations`,
    [conversationId, userId],
  );
}

/** Returns `{ id }`, or null when the pair already has this conversation. */
export function insertDirectConversation(database, { userId, peerId, listingId, now }) {
  return queryRow(
    database,
    `INSERT INTO conversations (type, first_user_id, second_user_id, listing_id, created_at)
     VALUES ('direct', least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), $3, $4)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [userId, peerId, listingId, now],
  );
}

export function findDirectConversation(database, { userId, peerId, listingId }) {
  return queryRow(
    database,
    `SELECT id
     FROM conversations
     WHERE first_user_id = least($1::uuid, $2::uuid) AND second_user_id = greatest($1::uuid, $2::uuid)
       AND listing_id IS NOT DISTINCT FROM $3`,
    [userId, peerId, listingId],
  );
}

export function insertGroup(database, { name, now }) {
  return queryRow(
    database,
    `INSERT INTO conversations (type, name, created_at) VALUES ('group', $1, $2) RETURNING id`,
    [name, now],
  );
}

/** Returns null for a direct conversation. */
export async function findGroupName(database, conversationId) {
  const { name } = await queryRow(database, 'SELECT name FROM conversations WHERE id = $1', [conversationId]);
  return name;
}

export function updateGroupName(database, { conversationId, name }) {
  return executeStatement(database, 'UPDATE conversations SET name = $2 WHERE id = $1', [
    conversationId,
    name,
  ]);
}

export function deleteGroupIfEmpty(database, conversationId) {
  return executeStatement(
    database,
    `DELETE FROM conversations
     WHERE id = $1 AND NOT EXISTS (SELECT FROM conversation_members WHERE conversation_id = $1)`,
    [conversationId],
  );
}

export function findPublishedListing(database, listingId) {
  return queryRow(
    database,
    `SELECT seller_id, status FROM listings WHERE id = $1 AND status <> 'removed' AND NOT hidden`,
    [listingId],
  );
}
