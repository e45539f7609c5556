import { describe, expect, it } from 'vitest';
import {
  createApprovedResident,
  createOneTimeCode,
  NEW_PASSWORD,
  postLogin,
  postPasswordReset,
} from '../../../test/accountFixtures.js';
import { listSortedStatuses, runConcurrently } from '../../../test/concurrency.js';
import { advanceClock, createApiClient, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, PASSWORD, signInAs } from '../../../test/userFixtures.js';

setUpTestServer();

async function createResidentWithCode() {
  const manager = await createManager();
  const resident = await createApprovedResident(manager);
  return { manager, resident, code: await createOneTimeCode(manager, resident) };
}

function postPasswordChange(user, currentPassword = PASSWORD) {
  return user.client.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('POST /auth/reset-password', () => {
  it('sets the new password', async () => {
    const { resident, code } = await createResidentWithCode();

    await postPasswordReset(resident.email, code);

    expect((await postLogin(resident.email, NEW_PASSWORD)).status).toBe(200);
  });

  it.each([
    ['in lower case', (code) => code.toLowerCase()],
    ['with a space for the hyphen', (code) => code.replace('-', ' ')],
    ['with an en dash', (code) => code.replace('-', '–')],
  ])('accepts a code typed %s', async (_description, formatCode) => {
    const { resident, code } = await createResidentWithCode();

    const response = await postPasswordReset(resident.email, formatCode(code));

    expect(response.body.user.id).toBe(resident.id);
  });

  it('ends the earlier sessions', async () => {
    const { resident, code } = await createResidentWithCode();

    await postPasswordReset(resident.email, code);

    expect((await resident.client.get('/me')).status).toBe(401);
  });

  it('rotates the key card seed', async () => {
    const { resident, code } = await createResidentWithCode();
    const previousCard = await resident.client.get('/keycard');

    const { body } = await postPasswordReset(resident.email, code);

    const card = await createApiClient(body.accessToken).get('/keycard');
    expect(card.body.hourKeys[0]).not.toBe(previousCard.body.hourKeys[0]);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const { resident, code } = await createResidentWithCode();

    const responses = await runConcurrently(2, () => postPasswordReset(resident.email, code));

    expect(listSortedStatuses(responses)).toEqual([200, 401]);
  });

  it.each([
    [200, 47],
    [401, 48],
  ])('returns %i for a code that is %i hours old', async (expectedStatus, hours) => {
    const { resident, code } = await createResidentWithCode();
    advanceClock({ hours });

    const response = await postPasswordReset(resident.email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [200, 4],
    [401, 5],
  ])('returns %i for the valid code after %i failures', async (expectedStatus, failureCount) => {
    const { resident, code } = await createResidentWithCode();
    await runConcurrently(failureCount, () => postPasswordReset(resident.email, '0000-0000'));

    const response = await postPasswordReset(resident.email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a code that a newer one has replaced', async () => {
    const { manager, resident, code } = await createResidentWithCode();
    await createOneTimeCode(manager, resident);

    const response = await postPasswordReset(resident.email, code);

    expect(response.status).toBe(401);
  });

  it('refuses the code of another account', async () => {
    const { manager, code } = await createResidentWithCode();

    const response = await postPasswordReset(manager.email, code);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_code' } } });
  });

  it('returns invalid_code for an unknown email', async () => {
    const response = await postPasswordReset('unknown@example.com', '0000-0000');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_code' } } });
  });

  it('stores only a hash of the code', async () => {
    await createResidentWithCode();

    const { rows } = await getContext().pool.query('SELECT code_hash FROM one_time_codes');
    expect(rows[0].code_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('POST /auth/change-password', () => {
  it.each([
    ['new', 200, NEW_PASSWORD],
    ['previous', 401, PASSWORD],
  ])('makes a sign-in with the %s password return %i', async (_description, expectedStatus, password) => {
    const resident = await createResident();

    await postPasswordChange(resident);

    expect((await postLogin(resident.email, password)).status).toBe(expectedStatus);
  });

  it('keeps the calling session', async () => {
    const resident = await createResident();

    await postPasswordChange(resident);

    expect((await resident.client.get('/me')).status).toBe(200);
  });

  it('ends the other sessions', async () => {
    const resident = await createResident();
    const otherSession = await signInAs(resident);

    await postPasswordChange(resident);

    expect((await otherSession.client.get('/me')).status).toBe(401);
  });

  it('rotates the key card seed', async () => {
    const resident = await createApprovedResident(await createManager());
    const previousCard = await resident.client.get('/keycard');

    await postPasswordChange(resident);

    const card = await resident.client.get('/keycard');
    expect(card.body.hourKeys[0]).not.toBe(previousCard.body.hourKeys[0]);
  });

  it('revokes an unused one-time code', async () => {
    const { resident, code } = await createResidentWithCode();

    await postPasswordChange(resident);

    expect((await postPasswordReset(resident.email, code)).status).toBe(401);
  });

  it('returns 401 with a field message for a wrong currentPassword', async () => {
    const response = await postPasswordChange(await createResident(), 'wrong password');

    expect(response).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_credentials', fields: { currentPassword: expect.any(String) } } },
    });
  });

  it('returns 429 after 10 failures', async () => {
    const resident = await createResident();
    await runConcurrently(10, () => postPasswordChange(resident, 'wrong password'));

    const response = await postPasswordChange(resident);

    expect(response.status).toBe(429);
  });
});
