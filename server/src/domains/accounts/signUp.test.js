import { beforeEach, describe, expect, it } from 'vitest';
import { postLogin, postSignUp } from '../../../test/accountFixtures.js';
import { listSortedStatuses } from '../../../test/concurrency.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { createApiClient, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createUnit, PASSWORD } from '../../../test/userFixtures.js';

setUpTestServer();

beforeEach(async () => {
  await createUnit({ label: '12B' });
});

/** Sets the counter directly, because hundreds of password hashes would take many seconds. */
async function setSignUpCount(count) {
  await postSignUp({ email: 'first@example.com' });
  await getContext().pool.query(`UPDATE rate_limits SET points = $1 WHERE key LIKE 'sign-up:%'`, [count]);
}

describe('POST /auth/signup', () => {
  it('creates a pending resident whatever role the body claims', async () => {
    const response = await postSignUp({ role: 'manager', status: 'active' });

    expect(response).toMatchObject({ status: 201, body: { user: { role: 'resident', status: 'pending' } } });
  });

  it('returns a token that gets 403 until approval', async () => {
    const { body } = await postSignUp();

    const response = await createApiClient(body.accessToken).get('/me');

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_pending' } } });
  });

  it('lets the pending account sign in', async () => {
    await postSignUp({ email: ' Noah@Example.COM ' });

    const response = await postLogin('noah@example.com', PASSWORD);

    expect(response.body.user.status).toBe('pending');
  });

  it('stores the password as an Argon2id hash', async () => {
    await postSignUp();

    const { rows } = await getContext().pool.query('SELECT password_hash FROM users');
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    [422, 9],
    [201, 10],
    [201, 128],
    [422, 129],
  ])('returns %i for a password of %i characters', async (expectedStatus, length) => {
    const response = await postSignUp({ password: 'x'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it('notifies the managers', async () => {
    const manager = await createManager();

    await postSignUp({ name: 'Noah Bennett' });

    expect(await listNotifications(manager)).toMatchObject([
      { title: 'Noah Bennett is waiting for approval', targetType: 'approvals' },
    ]);
  });

  it('returns 409 with a field message for a taken email', async () => {
    await createResident({ email: 'noah@example.com' });

    const response = await postSignUp({ email: 'NOAH@example.com' });

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'email_taken', fields: { email: expect.any(String) } } },
    });
  });

  it('accepts one of two concurrent sign-ups with the same email', async () => {
    const responses = await Promise.all([postSignUp(), postSignUp()]);

    expect(listSortedStatuses(responses)).toEqual([201, 409]);
  });

  it.each([
    [201, 300],
    [429, 1000],
  ])('returns %i to an address that has made %i sign-ups this hour', async (expectedStatus, count) => {
    await setSignUpCount(count);

    const response = await postSignUp();

    expect(response.status).toBe(expectedStatus);
  });
});

describe('unit matching', () => {
  it.each(['12b', 'apt 12-b', 'Apt.12B', '#12 B', 'Unit 12–B'])('finds 12B from %s', async (unit) => {
    const response = await postSignUp({ unit });

    expect(response.body.user.unitLabel).toBe('12B');
  });

  it('prefers an exact label to a loose match', async () => {
    await createUnit({ label: '1-2B' });

    const response = await postSignUp({ unit: '1-2b' });

    expect(response.body.user.unitLabel).toBe('1-2B');
  });

  it('returns a field message when two units match loosely', async () => {
    await createUnit({ label: '1-2B' });

    const response = await postSignUp({ unit: 'apt 12 b' });

    expect(response.body.error.fields.unit).toMatch(/^More than one unit matches/);
  });

  it.each(['12', '12C', '%', 'apt'])('returns a field message for the unknown unit %s', async (unit) => {
    const response = await postSignUp({ unit });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { unit: expect.any(String) } } },
    });
  });
});
