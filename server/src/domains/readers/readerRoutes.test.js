import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildPayload,
  createCredential,
  createReader,
  verifyPayload,
} from '../../../test/keyCardFixtures.js';
import { listAuditEntries } from '../../../test/storedRecords.js';
import { advanceClock, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

async function listAsManager(path, query) {
  const manager = await createManager();
  return (await manager.client.get(path, query)).body.items;
}

async function buildResidentPayload(overrides) {
  return buildPayload(await createCredential(await createResident(overrides)));
}

describe('reader enrollment', () => {
  it('returns the token', async () => {
    const manager = await createManager();

    const response = await manager.client.post('/readers', { name: ' Garage ' });

    expect(response).toMatchObject({ status: 201, body: { name: 'Garage', token: expect.any(String) } });
  });

  it('returns 422 for a blank name', async () => {
    const manager = await createManager();

    expect((await manager.client.post('/readers', { name: ' ' })).status).toBe(422);
  });

  it('lists a reader without its token', async () => {
    const { id } = await createReader({ name: 'Garage' });

    expect(await listAsManager('/readers')).toEqual([
      { id, name: 'Garage', createdAt: NOW.toISOString(), revokedAt: null, lastSeenAt: null },
    ]);
  });

  it.each([
    ['get', '/readers/sync'],
    ['post', '/readers/verify'],
  ])('sets lastSeenAt on %s %s', async (method, path) => {
    const reader = await createReader();

    await reader.client[method](path, { payload: '' });

    expect(await listAsManager('/readers')).toMatchObject([{ lastSeenAt: NOW.toISOString() }]);
  });

  it('gives a reader token no access to user routes', async () => {
    const reader = await createReader();

    expect((await reader.client.get('/readers')).status).toBe(401);
  });
});

describe('POST /readers/:id/revoke', () => {
  it('removes the reader from the list', async () => {
    const manager = await createManager();
    const reader = await createReader({ manager });

    await manager.client.post(`/readers/${reader.id}/revoke`);

    expect(await listAsManager('/readers')).toEqual([]);
  });

  it('audits a repeated revocation once', async () => {
    const manager = await createManager();
    const reader = await createReader({ manager });

    await manager.client.post(`/readers/${reader.id}/revoke`);
    await manager.client.post(`/readers/${reader.id}/revoke`);

    expect(await listAuditEntries()).toMatchObject([
      { action: 'reader.enrolled' },
      { action: 'reader.revoked' },
    ]);
  });

  it('returns 404 for an unknown reader', async () => {
    const manager = await createManager();

    expect((await manager.client.post(`/readers/${randomUUID()}/revoke`)).status).toBe(404);
  });
});

describe('POST /keycards/verify', () => {
  it('names the holder to staff', async () => {
    const staff = await createStaff();
    const payload = await buildResidentPayload({
      name: 'Maya Chen',
      unit: await createUnit({ label: '12B' }),
    });

    const { body } = await staff.client.post('/keycards/verify', { payload });

    expect(body).toMatchObject({ granted: true, holder: { name: 'Maya Chen', unitLabel: '12B' } });
  });

  it('names no holder for an invalid HMAC', async () => {
    const staff = await createStaff();
    const payload = (await buildResidentPayload()).replace(/[\w-]{43}$/, 'A'.repeat(43));

    const { body } = await staff.client.post('/keycards/verify', { payload });

    expect(body).toEqual({ granted: false, reason: 'invalid_hmac', holder: null });
  });

  it('logs who scanned the card', async () => {
    const staff = await createStaff({ name: 'Luis Ortega' });

    await staff.client.post('/keycards/verify', { payload: await buildResidentPayload() });

    expect(await listAsManager('/access-events')).toMatchObject([{ scannedByName: 'Luis Ortega' }]);
  });

  it('returns 403 to a resident', async () => {
    const resident = await createResident();

    expect((await resident.client.post('/keycards/verify', { payload: '' })).status).toBe(403);
  });
});

describe('GET /access-events', () => {
  async function recordGrantThenRefusal() {
    const reader = await createReader({ name: 'Garage' });
    await verifyPayload(reader, await buildResidentPayload({ name: 'Zoë Martínez' }));
    advanceClock({ seconds: 1 });
    await verifyPayload(reader, 'https://example.com');
  }

  it('lists decisions newest first', async () => {
    await recordGrantThenRefusal();

    expect(await listAsManager('/access-events')).toMatchObject([
      { granted: false, reason: 'malformed_payload', readerName: 'Garage', holder: null },
      { granted: true, reason: null, readerName: 'Garage', holder: { name: 'Zoë Martínez' } },
    ]);
  });

  it('filters refusals', async () => {
    await recordGrantThenRefusal();

    expect(await listAsManager('/access-events', { result: 'refused' })).toMatchObject([{ granted: false }]);
  });

  it('searches by holder name', async () => {
    await recordGrantThenRefusal();

    expect(await listAsManager('/access-events', { search: 'zoe' })).toMatchObject([{ granted: true }]);
  });
});

it.each([
  ['get', '/readers'],
  ['post', '/readers'],
  ['post', '/readers/:id/revoke'],
  ['get', '/access-events'],
])('returns 403 to staff for %s %s', async (method, path) => {
  const staff = await createStaff();

  expect((await staff.client[method](path.replace(':id', randomUUID()))).status).toBe(403);
});
