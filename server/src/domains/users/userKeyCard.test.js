import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

describe('keyCard of GET /users/:id', () => {
  it('is the latest card after a reissue', async () => {
    const manager = await createManager();
    const resident = await createResident();
    await manager.client.post('/keycards', { userId: resident.id });
    const { body: latestCard } = await manager.client.post('/keycards', { userId: resident.id });

    const response = await manager.client.get(`/users/${resident.id}`);

    expect(response.body.keyCard).toEqual(latestCard);
  });

  it('is null for a pending account', async () => {
    const manager = await createManager();
    const resident = await createResident({ status: 'pending' });

    const response = await manager.client.get(`/users/${resident.id}`);

    expect(response.body.keyCard).toBeNull();
  });
});
