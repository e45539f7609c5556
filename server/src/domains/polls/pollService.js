import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { isAfter } from 'date-fns';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { emitRecordChange } from '../../realtime/recordChanges.js';
import { BUILDING_ROOM } from '../../realtime/rooms.js';
import { deleteTargetNotifications, notifyBuilding } from '../notifications/notificationService.js';
import * as pollQueries from './pollQueries.js';

function assertPollExists(poll) {
  if (!poll) {
    throw new NotFoundError('This poll is no longer available.');
  }
}

function isPollClosed(poll, now) {
  return !isAfter(poll.closesAt, now);
}

function serializePoll({ clock }, user, poll) {
  const isClosed = isPollClosed(poll, clock.now());
  const areCountsVisible = poll.hasVoted || isClosed;
  return {
    ...poll,
    isClosed,
    options: poll.options.map((option) => ({ ...option, votes: areCountsVisible ? option.votes : null })),
    totalVotes: areCountsVisible ? poll.options.reduce((sum, option) => sum + option.votes, 0) : null,
    // Other voters are withheld: a new id beside a changed count would reveal that voter's choice.
    voterIds: poll.hasVoted ? [user.id] : [],
  };
}

function buildVotesEvent({ id, options, totalVotes, closesAt, isClosed }) {
  return { pollId: id, options, totalVotes, closesAt, isClosed };
}

function assertVoteAllowed(poll, { optionId, now }) {
  if (poll.hasVoted) {
    throw new ConflictError('already_voted', 'You have already voted in this poll.');
  }
  if (isPollClosed(poll, now)) {
    throw new ConflictError('poll_closed', 'Voting has closed.');
  }
  if (!poll.options.some((option) => option.id === optionId)) {
    throw new ValidationError({ optionId: 'Choose one of the options.' });
  }
}

async function lockPoll(transaction, user, pollId) {
  const poll = await pollQueries.findPollForUpdate(transaction, { pollId, userId: user.id });
  assertPollExists(poll);
  return poll;
}

export async function listPolls(context, user, page) {
  const pollPage = await pollQueries.listPolls(context.pool, { userId: user.id, page });
  return mapPage(pollPage, (poll) => serializePoll(context, user, poll));
}

export async function getPoll(context, user, pollId, database = context.pool) {
  const poll = await pollQueries.findPollById(database, { pollId, userId: user.id });
  assertPollExists(poll);
  return serializePoll(context, user, poll);
}

export function createPoll(context, manager, input) {
  const now = context.clock.now();
  if (!isAfter(input.closesAt, now)) {
    throw new ValidationError({ closesAt: 'That time has already passed.' });
  }
  return runInTransaction(context.pool, async (transaction) => {
    const { id } = await pollQueries.insertPoll(transaction, { ...input, now });
    await notifyBuilding(context, transaction, {
      category: 'community',
      title: 'New poll',
      body: input.question,
      targetType: 'poll',
      targetId: id,
      actorId: manager.id,
    });
    return getPoll(context, manager, id, transaction);
  });
}

export function castVote(context, user, pollId, { optionId }) {
  return runInTransaction(context.pool, async (transaction) => {
    const lockedPoll = await lockPoll(transaction, user, pollId);
    assertVoteAllowed(lockedPoll, { optionId, now: context.clock.now() });
    await pollQueries.insertVote(transaction, { pollId, userId: user.id, optionId });

    const poll = await getPoll(context, user, pollId, transaction);
    const voterIds = await pollQueries.listVoterIds(transaction, pollId);
    transaction.afterCommit(() =>
      context.realtime.emitToUsers(voterIds, SOCKET_EVENTS.pollVotes, buildVotesEvent(poll)),
    );
    return poll;
  });
}

export async function closePoll(context, manager, pollId) {
  await pollQueries.closePoll(context.pool, { pollId, now: context.clock.now() });
  const poll = await getPoll(context, manager, pollId);
  context.realtime.emitToRooms([BUILDING_ROOM], SOCKET_EVENTS.pollVotes, buildVotesEvent(poll));
  return poll;
}

export function deletePoll(context, pollId) {
  return runInTransaction(context.pool, async (transaction) => {
    assertPollExists(await pollQueries.deletePoll(transaction, pollId));
    await deleteTargetNotifications(transaction, pollId);
    transaction.afterCommit(() => emitRecordChange(context, [BUILDING_ROOM], 'poll'));
  });
}
