import { ID_TIEBREAK, queryPage, TEXT_ASCENDING } from '../../db/pagination.js';
import { executeStatement, queryRows } from '../../db/query.js';
import { buildMatchingUnitIds } from '../../db/searchFragments.js';
import { IS_MESSAGE_VISIBLE } from './conversationQueries.js';

/** A unit that its resident hides matches no search. */
export function listNeighbors(database, { userId, search, page }) {
  return queryPage(
    database,
    `SELECT users.id, users.name_sort_key, (SELECT summary FROM user_summaries WHERE id = users.id) AS summary
     FROM users
     WHERE users.status = 'active' AND users.id <> $1
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = users.id)
       AND (
         contains_search_text(users.name, $2)
         OR (users.is_unit_visible AND users.unit_id = ANY (${buildMatchingUnitIds('$2')}))
       )
       AND (users.name_sort_key, users.id) > ($3, $4)
     ORDER BY users.name_sort_key, users.id
     LIMIT $5`,
    [userId, search],
    { keyset: { nameSortKey: TEXT_ASCENDING, id: ID_TIEBREAK }, page },
  );
}

/** Returns the active users among `candidateIds`, with the blocks between each and `userId`. */
export function listMemberCandidates(database, { userId, candidateIds }) {
  return queryRows(
    database,
    `SELECT name,
            EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = users.id) AS is_blocked,
            EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $1) AS is_blocker
     FROM users
     WHERE id = ANY($2) AND id <> $1 AND status = 'active'`,
    [userId, candidateIds],
  );
}

export async function listMemberIds(database, conversationId) {
  const members = await queryRows(
    database,
    'SELECT user_id FROM conversation_members WHERE conversation_id = $1',
    [conversationId],
  );
  return members.map((member) => member.userId);
}

/** An existing member is only put on their list, if they were not on it yet. */
export function upsertMembers(database, { conversationId, userIds, lastMessageAt }) {
  return executeStatement(
    database,
    `INSERT INTO conversation_members AS members
       (conversation_id, user_id, joined_sequence, last_read_sequence, last_message_at)
     SELECT id, unnest($2::uuid[]), last_sequence, last_sequence, $3
     FROM conversations
     WHERE id = $1
     ON CONFLICT (conversation_id, user_id)
       DO UPDATE SET last_message_at = excluded.last_message_at WHERE members.last_message_at IS NULL`,
    [conversationId, userIds, lastMessageAt],
  );
}

export function deleteMember(database, { conversationId, userId }) {
  return executeStatement(
    database,
    'DELETE FROM conversation_members WHERE conversation_id = $1 AND user_id = $2',
    [conversationId, userId],
  );
}

/** Locks in id order, so that two users who share several groups cannot deadlock. */
export async function listGroupIdsForUpdate(transaction, userId) {
  const groups = await queryRows(
    transaction,
    `SELECT conversations.id
     FROM conversations
     JOIN conversation_members ON conversation_id = conversations.id
     WHERE user_id = $1 AND type = 'group'
     ORDER BY conversations.id
     FOR UPDATE OF conversations`,
    [userId],
  );
  return groups.map((group) => group.id);
}

/** The position never moves back, nor past the last message. A null `sequence` means the last message. */
export function updateReadPosition(database, { conversationId, userId, sequence }) {
  return executeStatement(
    database,
    `UPDATE conversation_members
     SET last_read_sequence = greatest(last_read_sequence, least($3, conversations.last_sequence))
     FROM conversations
     WHERE conversations.id = $1 AND conversation_id = $1 AND user_id = $2`,
    [conversationId, userId, sequence],
  );
}

/** The caller must hold the conversations' locks, or the count can miss a concurrent message. */
export function recountUnreadMessages(transaction, { conversationIds, userId }) {
  return executeStatement(
    transaction,
    `UPDATE conversation_members members
     SET unread_count = (
       SELECT count(*)
       FROM messages
       WHERE ${IS_MESSAGE_VISIBLE} AND messages.sequence > members.last_read_sequence AND messages.sender_id <> $2
     )
     FROM conversations
     WHERE conversations.id = members.conversation_id AND members.conversation_id = ANY($1) AND members.user_id = $2`,
    [conversationIds, userId],
  );
}
