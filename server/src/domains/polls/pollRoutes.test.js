import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { listSortedStatuses, runConcurrently } from '../../../test/concurrency.js';
import {
  connectSocket,
  flushSocketEvents,
  recordEvents,
  waitForEvent,
} from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { getContext, getSuccessBody, NOW, setClock, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

const CLOSES_AT = addHours(NOW, 24);
const POLL_INPUT = { question: 'When should the gym open?', options: ['5 AM', '6 AM'], closesAt: CLOSES_AT };

async function createPoll(overrides) {
  const manager = await createManager();
  return getSuccessBody(manager.client.post('/polls', { ...POLL_INPUT, ...overrides }));
}

function postVote(user, poll, optionIndex = 0) {
  return user.client.post(`/polls/${poll.id}/votes`, { optionId: poll.options[optionIndex].id });
}

function fetchPoll(user, poll) {
  return getSuccessBody(user.client.get(`/polls/${poll.id}`));
}

describe('POST /polls', () => {
  it('keeps the order of 6 options', async () => {
    const poll = await createPoll({ options: [...'FEDCBA'] });

    expect(poll.options.map(({ text }) => text)).toEqual([...'FEDCBA']);
  });

  it('notifies the building', async () => {
    const resident = await createResident();

    const poll = await createPoll();

    expect(await listNotifications(resident)).toMatchObject([{ targetType: 'poll', targetId: poll.id }]);
  });

  it.each([
    ['1 option', { options: ['A'] }],
    ['7 options', { options: [...'ABCDEFG'] }],
    ['a blank option', { options: ['A', ' '] }],
    ['equal options', { options: ['Yes', 'yes '] }],
    ['options of the wrong type', { options: 'A, B' }],
    ['a closesAt that has passed', { closesAt: NOW }],
  ])('returns 422 for %s', async (_description, overrides) => {
    const manager = await createManager();

    expect((await manager.client.post('/polls', { ...POLL_INPUT, ...overrides })).status).toBe(422);
  });
});

describe('POST /polls/:id/votes', () => {
  it('returns the counts', async () => {
    const response = await postVote(await createResident(), await createPoll(), 1);

    expect(response.body).toMatchObject({
      hasVoted: true,
      totalVotes: 1,
      options: [{ votes: 0 }, { votes: 1 }],
    });
  });

  it('accepts one of the concurrent votes of one user', async () => {
    const resident = await createResident();
    const poll = await createPoll();

    const responses = await Promise.all([0, 1, 0, 1].map((index) => postVote(resident, poll, index)));

    expect(listSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
  });

  it('counts concurrent votes by one user once', async () => {
    const resident = await createResident();
    const poll = await createPoll();

    await Promise.all([0, 1, 0, 1].map((index) => postVote(resident, poll, index)));

    expect((await fetchPoll(resident, poll)).totalVotes).toBe(1);
  });

  it('counts every concurrent vote by different users', async () => {
    const residents = await runConcurrently(8, () => createResident());
    const poll = await createPoll();

    await Promise.all(residents.map((resident, index) => postVote(resident, poll, index % 2)));

    expect((await fetchPoll(residents[0], poll)).options).toMatchObject([{ votes: 4 }, { votes: 4 }]);
  });

  it('returns 409 at closesAt', async () => {
    const poll = await createPoll();
    setClock(CLOSES_AT);

    const response = await postVote(await createResident(), poll);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'poll_closed' } } });
  });

  it('returns 422 for an option of another poll', async () => {
    const poll = await createPoll();
    const { options } = await createPoll();

    expect((await postVote(await createResident(), { ...poll, options })).status).toBe(422);
  });
});

describe('count visibility', () => {
  it('withholds counts from a manager who has not voted', async () => {
    const manager = await createManager();
    await postVote(await createResident(), await createPoll());

    const { body } = await manager.client.get('/polls');

    expect(body.items).toMatchObject([{ totalVotes: null, options: [{ votes: null }, { votes: null }] }]);
  });

  it('shows counts to everyone after closesAt', async () => {
    const poll = await createPoll();
    await postVote(await createResident(), poll);
    setClock(CLOSES_AT);

    expect(await fetchPoll(await createResident(), poll)).toMatchObject({ isClosed: true, totalVotes: 1 });
  });

  it('emits poll:votes to a user only from their own vote on', async () => {
    const resident = await createResident();
    const poll = await createPoll();
    const socket = await connectSocket(resident);
    const payloads = recordEvents(socket, 'poll:votes');

    await postVote(await createResident(), poll);
    await postVote(resident, poll);
    await postVote(await createResident(), poll);
    await flushSocketEvents(socket);

    expect(payloads.map(({ totalVotes }) => totalVotes)).toEqual([2, 3]);
  });
});

describe('vote secrecy', () => {
  it('names no other voter', async () => {
    const manager = await createManager();
    const poll = await createPoll();
    await postVote(await createResident(), poll);

    const { body } = await postVote(manager, poll);

    expect(body.voterIds).toEqual([manager.id]);
  });

  it('stores nothing about a voter except the poll', async () => {
    const resident = await createResident();
    const poll = await createPoll();
    await postVote(resident, poll);

    const { rows } = await getContext().pool.query('SELECT * FROM poll_voters');

    expect(rows).toEqual([{ poll_id: poll.id, user_id: resident.id }]);
  });

  it('leaves the same transaction id on every option', async () => {
    await postVote(await createResident(), await createPoll());

    const { rows } = await getContext().pool.query('SELECT DISTINCT xmin::text FROM poll_options');

    expect(rows).toHaveLength(1);
  });
});

describe('managing polls', () => {
  it('emits the result to everyone when a poll is closed early', async () => {
    const manager = await createManager();
    const poll = await createPoll();
    const payload = waitForEvent(await connectSocket(await createResident()), 'poll:votes');

    await manager.client.post(`/polls/${poll.id}/close`);

    expect(await payload).toMatchObject({ pollId: poll.id, isClosed: true, totalVotes: 0 });
  });

  it('deletes a poll that has votes', async () => {
    const manager = await createManager();
    const poll = await createPoll();
    await postVote(manager, poll);

    await manager.client.delete(`/polls/${poll.id}`);

    expect((await manager.client.get(`/polls/${poll.id}`)).status).toBe(404);
  });

  it('deletes the notification of a deleted poll', async () => {
    const manager = await createManager();
    const resident = await createResident();
    const poll = await createPoll();

    await manager.client.delete(`/polls/${poll.id}`);

    expect(await listNotifications(resident)).toEqual([]);
  });

  it.each([
    ['post', '/polls'],
    ['post', '/polls/:id/close'],
    ['delete', '/polls/:id'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const staff = await createStaff();
    const poll = await createPoll();

    const response = await staff.client[method](path.replace(':id', poll.id), POLL_INPUT);

    expect(response.status).toBe(403);
  });
});
