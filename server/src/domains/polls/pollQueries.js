import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

// $1 is the user who reads.
const SELECT_POLLS = `
  SELECT polls.id, polls.question, polls.closes_at, polls.created_at,
         EXISTS (SELECT FROM poll_voters WHERE poll_id = polls.id AND user_id = $1) AS has_voted,
         (
           SELECT json_agg(json_build_object('id', id, 'text', text, 'votes', vote_count) ORDER BY position)
           FROM poll_options
           WHERE poll_id = polls.id
         ) AS options
  FROM polls`;

export function findPollById(database, { pollId, userId }) {
  return queryRow(database, `${SELECT_POLLS} WHERE polls.id = $2`, [userId, pollId]);
}

/** Reads in a second statement, so that the result includes a vote committed during the wait for the lock. */
export async function findPollForUpdate(transaction, { pollId, userId }) {
  await executeStatement(transaction, 'SELECT id FROM polls WHERE id = $1 FOR UPDATE', [pollId]);
  return findPollById(transaction, { pollId, userId });
}

/** The latest closing time comes first, which puts open polls ahead of closed ones. */
export function listPolls(database, { userId, page }) {
  return queryPage(
    database,
    `${SELECT_POLLS}
     WHERE (polls.closes_at, polls.id) < ($2, $3)
     ORDER BY polls.closes_at DESC, polls.id DESC
     LIMIT $4`,
    [userId],
    { keyset: { closesAt: TIME_DESCENDING, id: ID_TIEBREAK }, page },
  );
}

export function insertPoll(database, { question, options, closesAt, now }) {
  return queryRow(
    database,
    `WITH poll AS (
       INSERT INTO polls (question, closes_at, created_at) VALUES ($1, $3, $4) RETURNING id
     ), inserted_options AS (
       INSERT INTO poll_options (poll_id, position, text)
       SELECT poll.id, options.position, options.text
       FROM poll, unnest($2::text[]) WITH ORDINALITY AS options (text, position)
     )
     SELECT id FROM poll`,
    [question, options, closesAt, now],
  );
}

/**
 * Rewrites every option of the poll. If only the chosen row changed, its `xmin` system column
 * would equal that of the voter's row and reveal the choice.
 */
export function insertVote(database, { pollId, userId, optionId }) {
  return executeStatement(
    database,
    `WITH voter AS (INSERT INTO poll_voters (poll_id, user_id) VALUES ($1, $2))
     UPDATE poll_options SET vote_count = vote_count + (id = $3)::integer WHERE poll_id = $1`,
    [pollId, userId, optionId],
  );
}

export async function listVoterIds(database, pollId) {
  const voters = await queryRows(database, 'SELECT user_id FROM poll_voters WHERE poll_id = $1', [pollId]);
  return voters.map((voter) => voter.userId);
}

export function closePoll(database, { pollId, now }) {
  return executeStatement(database, 'UPDATE polls SET closes_at = least(closes_at, $2) WHERE id = $1', [
    pollId,
    now,
  ]);
}

/** Returns `{ id }`, or null when there is no such poll. */
export function deletePoll(database, pollId) {
  return queryRow(database, 'DELETE FROM polls WHERE id = $1 RETURNING id', [pollId]);
}
