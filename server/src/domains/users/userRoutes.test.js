import { describe, expect, it } from 'vitest';
import { getContext, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

function listNames(response) {
  return response.body.items.map((user) => user.name);
}

async function createDeletedResident() {
  const resident = await createResident({ status: 'suspended' });
  await getContext().pool.query('UPDATE users SET email = NULL, deleted_at = $2 WHERE id = $1', [
    resident.id,
    NOW,
  ]);
  return resident;
}

describe('access to /users', () => {
  it.each([
    ['get', '/users'],
    ['get', '/users/approvals'],
    ['post', '/users/approve'],
    ['post', '/users/invitations'],
    ['get', '/users/:id'],
    ['patch', '/users/:id'],
    ['post', '/users/:id/approve'],
    ['post', '/users/:id/reject'],
    ['post', '/users/:id/suspend'],
    ['post', '/users/:id/reinstate'],
    ['post', '/users/:id/one-time-code'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const staff = await createStaff();

    const response = await staff.client[method](path.replace(':id', staff.id));

    expect(response.status).toBe(403);
  });

  it('returns 403 to a resident for the resident lookup', async () => {
    const resident = await createResident();

    const response = await resident.client.get('/users/residents');

    expect(response.status).toBe(403);
  });
});

describe('GET /users', () => {
  async function createUserOfEachKind() {
    await createResident({ name: 'Maya' });
    await createResident({ name: 'Noah', status: 'pending' });
    await createResident({ name: 'Victor', status: 'suspended' });
    await createStaff({ name: 'Luis' });
    return createManager({ name: 'Dana' });
  }

  it.each([
    [{}, ['Dana', 'Luis', 'Maya', 'Noah', 'Victor']],
    [{ group: 'team' }, ['Dana', 'Luis']],
    [{ group: 'residents', status: 'active' }, ['Maya']],
    [{ status: 'suspended' }, ['Victor']],
  ])('filters by %j', async (query, expectedNames) => {
    const manager = await createUserOfEachKind();

    const response = await manager.client.get('/users', query);

    expect(listNames(response)).toEqual(expectedNames);
  });

  it('counts every group whatever the filter', async () => {
    const manager = await createUserOfEachKind();

    const response = await manager.client.get('/users', { status: 'suspended' });

    expect(response.body.counts).toEqual({ residents: 1, team: 2, pending: 1, suspended: 1 });
  });

  it('searches emails', async () => {
    await createResident({ name: 'Maya', email: 'mchen@example.com' });
    const manager = await createManager();

    const response = await manager.client.get('/users', { search: 'MChen@' });

    expect(listNames(response)).toEqual(['Maya']);
  });

  it('pages in the order of normalized names', async () => {
    await Promise.all(['Zoë', 'Émile', 'amara'].map((name) => createResident({ name })));
    const manager = await createManager({ name: 'Dana' });

    const firstPage = await manager.client.get('/users', { limit: 3 });
    const secondPage = await manager.client.get('/users', { cursor: firstPage.body.nextCursor });

    expect([...listNames(firstPage), ...listNames(secondPage)]).toEqual(['amara', 'Dana', 'Émile', 'Zoë']);
  });
});

describe('a deleted account', () => {
  it('is not listed', async () => {
    await createDeletedResident();
    const manager = await createManager();

    const response = await manager.client.get('/users', { status: 'suspended' });

    expect(response.body).toMatchObject({ items: [], counts: { suspended: 0 } });
  });

  it('cannot be reinstated', async () => {
    const resident = await createDeletedResident();
    const manager = await createManager();

    const response = await manager.client.post(`/users/${resident.id}/reinstate`);

    expect(response.status).toBe(404);
  });
});

describe('GET /users/residents', () => {
  it.each(['zoe mart', '12', 'apt 12-b'])('finds the phone of a resident by %s', async (search) => {
    const unit = await createUnit({ label: '12B' });
    await createResident({ name: 'Zoë Martínez', phone: '+1 212 555 0111', unit });
    await createResident({ name: 'Sam Okafor', unit: await createUnit({ label: '7A' }) });
    const staff = await createStaff();

    const response = await staff.client.get('/users/residents', { search });

    expect(response.body.items).toMatchObject([{ unitLabel: '12B', phone: '+1 212 555 0111' }]);
  });

  it.each(['pending', 'suspended'])('omits a %s account', async (status) => {
    await createResident({ status });
    const staff = await createStaff();

    const response = await staff.client.get('/users/residents');

    expect(response.body.items).toEqual([]);
  });
});
