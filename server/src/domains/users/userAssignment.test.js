import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApprovedResident } from '../../../test/accountFixtures.js';
import { createRequest, fetchRequest } from '../../../test/requestFixtures.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { listAuditEntries } from '../../../test/storedRecords.js';
import { getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { createVisitor } from '../../../test/visitorFixtures.js';

setUpTestServer();

async function patchUser(user, changes) {
  const manager = await createManager();
  return manager.client.patch(`/users/${user.id}`, changes);
}

async function transferToNewUnit(user, label) {
  return patchUser(user, { unitId: (await createUnit({ label })).id });
}

describe('PATCH /users/:id with a role', () => {
  it('applies to the next request of the user', async () => {
    const manager = await createManager();

    await patchUser(manager, { role: 'staff' });

    expect((await manager.client.get('/users')).status).toBe(403);
  });

  it('closes open sockets', async () => {
    const staff = await createStaff();
    const disconnection = waitForEvent(await connectSocket(staff), 'disconnect');

    await patchUser(staff, { role: 'resident' });

    await expect(disconnection).resolves.toBe('io server disconnect');
  });

  it('appends an audit entry with both roles', async () => {
    await patchUser(await createStaff(), { role: 'manager' });

    expect(await listAuditEntries()).toMatchObject([
      { action: 'account.role_changed', detail: 'From staff to manager' },
    ]);
  });

  it('appends no audit entry for the current role', async () => {
    await patchUser(await createStaff(), { role: 'staff' });

    expect(await listAuditEntries()).toEqual([]);
  });
});

describe('PATCH /users/:id with a unitId', () => {
  it('shows the new unit to the existing session', async () => {
    const resident = await createResident();

    await transferToNewUnit(resident, '9D');

    expect((await resident.client.get('/me')).body.unitLabel).toBe('9D');
  });

  it('keeps the key card', async () => {
    const resident = await createApprovedResident(await createManager());
    const card = await getSuccessBody(resident.client.get('/keycard'));

    await transferToNewUnit(resident, '9D');

    expect((await resident.client.get('/keycard')).body).toEqual(card);
  });

  it('withdraws permission to enter the previous unit', async () => {
    const resident = await createResident();
    const request = await createRequest(resident, { entryAllowed: true });

    await transferToNewUnit(resident, '9D');

    expect((await fetchRequest(resident, request)).entryAllowed).toBe(false);
  });

  it('sends expected visitors to the new unit', async () => {
    const resident = await createResident();
    const visitor = await createVisitor(resident);

    await transferToNewUnit(resident, '9D');

    expect((await resident.client.get(`/visitors/${visitor.id}`)).body.unitLabel).toBe('9D');
  });

  it('appends an audit entry with both units', async () => {
    const resident = await createResident({ unit: await createUnit({ label: '12B' }) });

    await transferToNewUnit(resident, '9D');

    expect(await listAuditEntries()).toMatchObject([
      { action: 'account.transferred', detail: 'From unit 12B to unit 9D' },
    ]);
  });

  it('clears the unit of a staff member', async () => {
    const staff = await createStaff({ unit: await createUnit() });

    const response = await patchUser(staff, { unitId: null });

    expect(response.body.unitId).toBeNull();
  });

  it('refuses to clear the unit of a resident', async () => {
    const response = await patchUser(await createResident(), { unitId: null });

    expect(response.status).toBe(422);
  });

  it('keeps the role when the unitId of the same request is unknown', async () => {
    const resident = await createResident();

    await patchUser(resident, { role: 'staff', unitId: randomUUID() });

    expect((await resident.client.get('/me')).body.role).toBe('resident');
  });
});
