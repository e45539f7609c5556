import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../../../test/concurrency.js';
import {
  buildPayload,
  createCredential,
  createReader,
  verifyPayload,
} from '../../../test/keyCardFixtures.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getContext, NOW, setUpTestServer } from '../../../test/testServer.js';
import {
  createManager,
  createResident,
  createStaff,
  createUnit,
  signInAs,
} from '../../../test/userFixtures.js';

setUpTestServer();

async function createCardHolder(overrides) {
  const resident = await createResident(overrides);
  return { resident, credential: await createCredential(resident) };
}

async function postRevocation(cardId) {
  const manager = await createManager();
  return manager.client.post(`/keycards/${cardId}/revoke`);
}

async function postReissue(userId) {
  const manager = await createManager();
  return manager.client.post('/keycards', { userId });
}

async function listCards(query) {
  const manager = await createManager();
  return (await manager.client.get('/keycards', query)).body;
}

describe('GET /keycard', () => {
  it('returns a credential that expires in 24 hours', async () => {
    const { credential } = await createCardHolder();

    expect(credential).toEqual({
      cardId: expect.any(String),
      state: 'active',
      serverTime: NOW.toISOString(),
      expiresAt: addHours(NOW, 24).toISOString(),
      firstHourIndex: NOW.getTime() / 3_600_000,
      hourKeys: expect.any(Array),
    });
  });

  it('returns a distinct key for each hour that the next 24 hours touch', async () => {
    advanceClock({ minutes: 20 });

    const { credential } = await createCardHolder();

    expect(new Set(credential.hourKeys).size).toBe(25);
  });

  it('does not return the seed', async () => {
    const { credential } = await createCardHolder();

    const { rows } = await getContext().pool.query('SELECT credential_seed FROM key_cards');

    expect(JSON.stringify(credential)).not.toContain(rows[0].credential_seed.toString('base64url'));
  });

  it('renews an expired card', async () => {
    const { resident, credential } = await createCardHolder();
    advanceClock({ hours: 30 });

    const { body } = await resident.client.get('/keycard');

    expect(body).toMatchObject({ cardId: credential.cardId, expiresAt: addHours(NOW, 54).toISOString() });
  });

  it('returns 403 for a revoked card', async () => {
    const { resident, credential } = await createCardHolder();
    await postRevocation(credential.cardId);

    const response = await resident.client.get('/keycard');

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'card_revoked' } } });
  });
});

describe('POST /keycards/:id/revoke', () => {
  it('returns the revoked card', async () => {
    const { credential } = await createCardHolder();

    const response = await postRevocation(credential.cardId);

    expect(response).toMatchObject({ status: 200, body: { id: credential.cardId, state: 'revoked' } });
  });

  it('notifies the holder', async () => {
    const { resident, credential } = await createCardHolder();

    await postRevocation(credential.cardId);

    expect(await listNotifications(resident)).toMatchObject([{ category: 'account', targetType: 'keycard' }]);
  });

  it('writes one audit entry for concurrent revocations', async () => {
    const { resident, credential } = await createCardHolder();

    await Promise.all([postRevocation(credential.cardId), postRevocation(credential.cardId)]);

    expect(await listAuditEntries()).toMatchObject([
      { action: 'keycard.revoked', subjectUserId: resident.id },
    ]);
  });

  it('leaves the replacement of a card active', async () => {
    const { resident, credential } = await createCardHolder();
    await postReissue(resident.id);

    await postRevocation(credential.cardId);

    expect((await listCards()).items).toMatchObject([{ state: 'active' }]);
  });

  it('returns 404 for an unknown card', async () => {
    expect((await postRevocation(randomUUID())).status).toBe(404);
  });
});

describe('POST /keycards', () => {
  it('issues an active card', async () => {
    const { resident } = await createCardHolder();

    const response = await postReissue(resident.id);

    expect(response).toMatchObject({ status: 201, body: { userId: resident.id, state: 'active' } });
  });

  it('gives the card a new id', async () => {
    const { resident, credential } = await createCardHolder();

    const response = await postReissue(resident.id);

    expect(response.body.id).not.toBe(credential.cardId);
  });

  it('derives the new keys from a new seed', async () => {
    const { resident, credential } = await createCardHolder();
    await postReissue(resident.id);

    const { body } = await (await signInAs(resident)).client.get('/keycard');

    expect(body.hourKeys).not.toContain(credential.hourKeys[0]);
  });

  it('revokes the previous card', async () => {
    const { resident, credential } = await createCardHolder();

    await postReissue(resident.id);

    const decision = await verifyPayload(await createReader(), buildPayload(credential));
    expect(decision).toEqual({ granted: false, reason: 'card_revoked' });
  });

  it('ends the sessions of the holder', async () => {
    const { resident } = await createCardHolder();

    await postReissue(resident.id);

    expect((await resident.client.get('/keycard')).status).toBe(401);
  });

  it('accepts every concurrent reissue', async () => {
    const { resident } = await createCardHolder();

    const responses = await runConcurrently(5, () => postReissue(resident.id));

    expect(responses.map((response) => response.status)).toEqual([201, 201, 201, 201, 201]);
  });

  it('leaves one unrevoked card after concurrent reissues', async () => {
    const { resident } = await createCardHolder();

    await runConcurrently(5, () => postReissue(resident.id));

    const { rowCount } = await getContext().pool.query('SELECT FROM key_cards WHERE revoked_at IS NULL');
    expect(rowCount).toBe(1);
  });

  it.each(['pending', 'suspended'])('returns 409 for a %s account', async (status) => {
    const resident = await createResident({ status });

    expect((await postReissue(resident.id)).status).toBe(409);
  });

  it('returns 404 for an unknown user', async () => {
    expect((await postReissue(randomUUID())).status).toBe(404);
  });
});

describe('GET /keycards', () => {
  it('pages by holder name', async () => {
    await createCardHolder({ name: 'Zoë Martínez' });
    await createCardHolder({ name: 'Amara Diallo' });

    const firstPage = await listCards({ limit: 1 });
    const secondPage = await listCards({ limit: 1, cursor: firstPage.nextCursor });

    const names = [...firstPage.items, ...secondPage.items].map((card) => card.holder.name);
    expect(names).toEqual(['Amara Diallo', 'Zoë Martínez']);
  });

  it('searches by a unit that is hidden from neighbors', async () => {
    await createCardHolder({ unit: await createUnit({ label: '12B' }) });
    await createCardHolder();

    const { items } = await listCards({ search: '12b' });

    expect(items).toMatchObject([{ holder: { unitLabel: '12B' } }]);
  });

  it('lists a card as expired 24 hours after its last refresh', async () => {
    const { credential } = await createCardHolder();
    advanceClock({ hours: 24 });
    await createCardHolder();

    const { items } = await listCards({ state: 'expired' });

    expect(items).toMatchObject([{ id: credential.cardId, state: 'expired' }]);
  });
});

it.each([
  ['get', '/keycards'],
  ['post', '/keycards'],
  ['post', '/keycards/:id/revoke'],
])('returns 403 to staff for %s %s', async (method, path) => {
  const staff = await createStaff();

  expect((await staff.client[method](path.replace(':id', randomUUID()))).status).toBe(403);
});
