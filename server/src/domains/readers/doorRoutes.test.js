import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import {
  buildPayload,
  createCredential,
  createReader,
  createReaderAndCard,
  verifyPayload,
} from '../../../test/keyCardFixtures.js';
import { advanceClock, getContext, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';
import { rotateKeyCardSeed } from '../keycards/keyCardService.js';

setUpTestServer();

describe('POST /readers/verify', () => {
  it.each([
    { ageSeconds: 0, expectedDecision: { granted: true } },
    { ageSeconds: 59, expectedDecision: { granted: true } },
    { ageSeconds: 60, expectedDecision: { granted: false, reason: 'invalid_window' } },
  ])(
    'returns $expectedDecision $ageSeconds s after the window starts',
    async ({ ageSeconds, expectedDecision }) => {
      const { reader, credential } = await createReaderAndCard();
      const payload = buildPayload(credential);
      advanceClock({ seconds: ageSeconds });

      expect(await verifyPayload(reader, payload)).toEqual(expectedDecision);
    },
  );

  it('grants the previous window across an hour boundary', async () => {
    const { reader, credential } = await createReaderAndCard();
    advanceClock({ hours: 1 });

    const decision = await verifyPayload(reader, buildPayload(credential, addSeconds(NOW, 3599)));

    expect(decision).toEqual({ granted: true });
  });

  it('refuses a future window', async () => {
    const { reader, credential } = await createReaderAndCard();

    const decision = await verifyPayload(reader, buildPayload(credential, addSeconds(NOW, 30)));

    expect(decision).toEqual({ granted: false, reason: 'invalid_window' });
  });

  it('grants a credential in its last second', async () => {
    const { reader, credential } = await createReaderAndCard();
    advanceClock({ hours: 23, minutes: 59, seconds: 59 });

    expect(await verifyPayload(reader, buildPayload(credential))).toEqual({ granted: true });
  });

  it('refuses a credential 24 hours after the last refresh', async () => {
    const { reader, credential } = await createReaderAndCard();
    advanceClock({ hours: 24 });

    const decision = await verifyPayload(reader, buildPayload(credential));

    expect(decision).toEqual({ granted: false, reason: 'card_expired' });
  });

  it('refuses a copied hour key in a later hour', async () => {
    const { reader, credential } = await createReaderAndCard();
    advanceClock({ hours: 1 });
    const payload = buildPayload({ ...credential, firstHourIndex: credential.firstHourIndex + 1 });

    expect(await verifyPayload(reader, payload)).toEqual({ granted: false, reason: 'invalid_hmac' });
  });

  it('refuses a payload signed with the keys of another card', async () => {
    const { reader, credential } = await createReaderAndCard();
    const { hourKeys } = await createCredential(await createResident());

    const decision = await verifyPayload(reader, buildPayload({ ...credential, hourKeys }));

    expect(decision).toEqual({ granted: false, reason: 'invalid_hmac' });
  });

  it('refuses keys issued before a seed rotation', async () => {
    const { reader, resident, credential } = await createReaderAndCard();
    await rotateKeyCardSeed(getContext().pool, resident.id);

    const decision = await verifyPayload(reader, buildPayload(credential));

    expect(decision).toEqual({ granted: false, reason: 'invalid_hmac' });
  });

  it('refuses a revoked card', async () => {
    const { reader, manager, credential } = await createReaderAndCard();
    await manager.client.post(`/keycards/${credential.cardId}/revoke`);

    const decision = await verifyPayload(reader, buildPayload(credential));

    expect(decision).toEqual({ granted: false, reason: 'card_revoked' });
  });

  it('refuses an unknown card', async () => {
    const { reader, credential } = await createReaderAndCard();

    const decision = await verifyPayload(reader, buildPayload({ ...credential, cardId: randomUUID() }));

    expect(decision).toEqual({ granted: false, reason: 'unknown_card' });
  });

  it.each([
    ['an empty string', ''],
    ['a visitor pass code', '482916'],
    ['a NUL character', 'v1.\0'],
    ['a card id of hyphens', `v1.${'-'.repeat(36)}.1.${'A'.repeat(43)}`],
    ['an oversized window', `v1.${randomUUID()}.${'9'.repeat(400)}.${'A'.repeat(43)}`],
    ['a truncated HMAC', `v1.${randomUUID()}.1.AAAA`],
  ])('refuses %s as malformed', async (_description, payload) => {
    const decision = await verifyPayload(await createReader(), payload);

    expect(decision).toEqual({ granted: false, reason: 'malformed_payload' });
  });

  it('returns 422 when payload is not a string', async () => {
    const reader = await createReader();

    expect((await reader.client.post('/readers/verify', { payload: 7 })).status).toBe(422);
  });
});

describe('GET /readers/sync', () => {
  it('returns the hour keys of an active card with no seed or holder', async () => {
    const { reader, credential } = await createReaderAndCard();
    const { cardId, expiresAt, firstHourIndex, hourKeys } = credential;
    advanceClock({ minutes: 1 });

    const { body } = await reader.client.get('/readers/sync');

    expect(body.cards).toEqual([{ cardId, expiresAt, firstHourIndex, hourKeys }]);
  });

  it('includes the previous hour during the first window of an hour', async () => {
    const { reader, credential } = await createReaderAndCard();

    const { body } = await reader.client.get('/readers/sync');

    expect(body.cards[0].firstHourIndex).toBe(credential.firstHourIndex - 1);
  });

  it('omits a revoked card', async () => {
    const { reader, manager, credential } = await createReaderAndCard();
    await manager.client.post(`/keycards/${credential.cardId}/revoke`);

    expect((await reader.client.get('/readers/sync')).body.cards).toEqual([]);
  });

  it('omits an expired card', async () => {
    const { reader } = await createReaderAndCard();
    advanceClock({ hours: 24 });

    expect((await reader.client.get('/readers/sync')).body.cards).toEqual([]);
  });
});

describe.each([
  ['post', '/readers/verify'],
  ['get', '/readers/sync'],
])('authentication of %s %s', (method, path) => {
  it('returns 401 for the access token of a manager', async () => {
    const manager = await createManager();

    expect((await manager.client[method](path, { payload: '' })).status).toBe(401);
  });

  it('returns 401 for a revoked reader', async () => {
    const { reader, manager } = await createReaderAndCard();
    await manager.client.post(`/readers/${reader.id}/revoke`);

    expect((await reader.client[method](path, { payload: '' })).status).toBe(401);
  });
});
