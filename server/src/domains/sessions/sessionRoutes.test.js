import { describe, expect, it } from 'vitest';
import { postLogin, postRefresh } from '../../../test/accountFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { advanceClock, createApiClient, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createResident, PASSWORD } from '../../../test/userFixtures.js';
import { lockActiveUser, pruneSessions } from './sessionService.js';

setUpTestServer();

function exhaustSignInAttempts(email) {
  return runConcurrently(10, () => postLogin(email, 'wrong password'));
}

describe('POST /auth/login', () => {
  it('returns an access token that authenticates the user', async () => {
    const resident = await createResident();

    const { body } = await postLogin(resident.email, PASSWORD);

    const response = await createApiClient(body.accessToken).get('/me');
    expect(response.body.id).toBe(resident.id);
  });

  it('normalizes the email', async () => {
    await createResident({ email: 'maya@example.com' });

    const response = await postLogin(' Maya@Example.COM ', PASSWORD);

    expect(response.status).toBe(200);
  });

  it('returns 401 for a wrong password', async () => {
    const resident = await createResident();

    const response = await postLogin(resident.email, 'wrong password');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_credentials' } } });
  });

  it('returns invalid_credentials for an unknown email', async () => {
    const response = await postLogin('unknown@example.com', PASSWORD);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_credentials' } } });
  });

  it('returns 403 for a suspended account', async () => {
    const resident = await createResident({ status: 'suspended' });

    const response = await postLogin(resident.email, PASSWORD);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_suspended' } } });
  });

  it('returns 429 with Retry-After after 10 failures', async () => {
    const resident = await createResident();
    await exhaustSignInAttempts(resident.email);

    const response = await postLogin(resident.email, PASSWORD);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  it('does not limit another account at the same address', async () => {
    const resident = await createResident();
    await exhaustSignInAttempts('neighbor@example.com');

    const response = await postLogin(resident.email, PASSWORD);

    expect(response.status).toBe(200);
  });
});

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const resident = await createResident();
    advanceClock({ minutes: 15 });

    const response = await createApiClient(resident.accessToken).get('/me');

    expect(response.status).toBe(401);
  });

  it.each(['pending', 'suspended'])('gets 403 for a %s account', async (status) => {
    const resident = await createResident({ status });

    const response = await resident.client.get('/me');

    expect(response).toMatchObject({ status: 403, body: { error: { code: `account_${status}` } } });
  });
});

describe('POST /auth/refresh', () => {
  it('accepts a token again while no successor has been used', async () => {
    const resident = await createResident();
    await postRefresh(resident.refreshToken);

    const response = await postRefresh(resident.refreshToken);

    expect(response.status).toBe(200);
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const resident = await createResident();
    const firstRefresh = await postRefresh(resident.refreshToken);
    const secondRefresh = await postRefresh(firstRefresh.body.refreshToken);

    await postRefresh(resident.refreshToken);

    const response = await postRefresh(secondRefresh.body.refreshToken);
    expect(response.status).toBe(401);
  });

  it('returns 401 after 90 idle days', async () => {
    const resident = await createResident();
    advanceClock({ days: 91 });

    const response = await postRefresh(resident.refreshToken);

    expect(response.status).toBe(401);
  });

  it('restarts the idle timeout', async () => {
    const resident = await createResident();
    advanceClock({ days: 60 });
    const { body } = await postRefresh(resident.refreshToken);
    advanceClock({ days: 60 });

    const response = await postRefresh(body.refreshToken);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('ends the session of the refresh token', async () => {
    const resident = await createResident();

    await createApiClient().post('/auth/logout', { refreshToken: resident.refreshToken });

    expect((await resident.client.get('/me')).status).toBe(401);
  });

  it('ends the session of the bearer token', async () => {
    const resident = await createResident({ status: 'pending' });

    await resident.client.post('/auth/logout');

    expect((await postRefresh(resident.refreshToken)).status).toBe(401);
  });
});

describe('lockActiveUser', () => {
  it('refuses a user who was suspended after authentication', async () => {
    const resident = await createResident({ status: 'suspended' });

    await expect(lockActiveUser(getContext().pool, resident.id)).rejects.toMatchObject({
      code: 'account_suspended',
    });
  });
});

describe('pruneSessions', () => {
  it('deletes only the expired sessions', async () => {
    await createResident();
    advanceClock({ days: 91 });
    const resident = await createResident();

    await pruneSessions(getContext());

    const { rows } = await getContext().pool.query('SELECT user_id FROM sessions');
    expect(rows).toEqual([{ user_id: resident.id }]);
  });
});
