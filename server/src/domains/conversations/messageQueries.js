import { INTEGER_DESCENDING, queryPage } from '../../db/pagination.js';
import { queryRow } from '../../db/query.js';
import { CLOSED_REASON, IS_MESSAGE_VISIBLE, MEMBERSHIP_TABLES } from './conversationQueries.js';

const MESSAGE_COLUMNS = `
  messages.id, messages.conversation_id, messages.sequence, messages.sender_id, messages.text, messages.sent_at,
  (SELECT summary FROM user_summaries WHERE id = messages.sender_id) AS sender`;

export function findOwnMessage(database, { id, senderId }) {
  return queryRow(database, `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1 AND sender_id = $2`, [
    id,
    senderId,
  ]);
}

export function listMessages(database, { conversationId, userId, page }) {
  return queryPage(
    database,
    `SELECT ${MESSAGE_COLUMNS}
     FROM conversation_members members
     JOIN conversations ON conversations.id = members.conversation_id
     CROSS JOIN LATERAL (
       SELECT id, conversation_id, sequence, sender_id, text, sent_at
       FROM messages
       WHERE ${IS_MESSAGE_VISIBLE} AND messages.sequence < $3
       ORDER BY messages.sequence DESC
       LIMIT $4
     ) messages
     WHERE members.conversation_id = $1 AND members.user_id = $2
     ORDER BY messages.sequence DESC`,
    [conversationId, userId],
    { keyset: { sequence: INTEGER_DESCENDING }, page },
  );
}

// Built once, because every message runs this long statement.
const INSERT_MESSAGE = `
  WITH recipients AS (
    SELECT user_id, unread_count
    FROM conversation_members
    WHERE conversation_id = $2 AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = $3)
  ), updated_conversation AS (
    UPDATE conversations
    SET last_sequence = last_sequence + 1
    WHERE id = $2
      AND NOT EXISTS (SELECT FROM messages WHERE id = $1)
      AND ($6 OR NOT EXISTS (SELECT FROM recipients WHERE user_id <> $3 AND unread_count = 0))
      AND EXISTS (
        SELECT FROM ${MEMBERSHIP_TABLES}
        WHERE members.conversation_id = $2 AND members.user_id = $3 AND ${CLOSED_REASON} IS NULL
      )
    RETURNING last_sequence
  ), inserted_message AS (
    INSERT INTO messages (id, conversation_id, sequence, sender_id, text, sent_at)
    SELECT $1, $2, last_sequence, $3, $4, $5 FROM updated_conversation
    RETURNING id, conversation_id, sequence, sender_id, text, sent_at
  ), updated_members AS (
    UPDATE conversation_members members
    SET last_message_at = inserted_message.sent_at, unread_count = unread_count + (user_id <> $3)::integer
    FROM inserted_message
    WHERE members.conversation_id = $2 AND user_id IN (SELECT user_id FROM recipients)
    RETURNING user_id, unread_count
  )
  SELECT ${MESSAGE_COLUMNS},
         ARRAY(SELECT user_id FROM updated_members) AS recipient_ids,
         ARRAY(SELECT user_id FROM updated_members WHERE user_id <> $3 AND unread_count = 1) AS newly_unread_user_ids
  FROM inserted_message messages`;

/**
 * Stores a message under the next sequence number and updates its recipients, the sender among them.
 * Returns the message with `recipientIds` and `newlyUnreadUserIds`, who had no unread message before.
 *
 * Stores nothing and returns null when the sender is no member, the conversation is closed, `id` exists,
 * or `canNotify` is false and `newlyUnreadUserIds` would not be empty.
 */
export function insertMessage(database, { id, conversationId, senderId, text, sentAt }, { canNotify }) {
  return queryRow(database, INSERT_MESSAGE, [id, conversationId, senderId, text, sentAt, canNotify]);
}
