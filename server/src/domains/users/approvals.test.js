import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApprovedResident, postRefresh, postSignUp } from '../../../test/accountFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

function createApplicant(overrides) {
  return createResident({ ...overrides, status: 'pending' });
}

describe('GET /users/approvals', () => {
  it('lists the oldest account first', async () => {
    await createApplicant({ name: 'Wei' });
    advanceClock({ hours: 1 });
    await createApplicant({ name: 'Noah' });
    const manager = await createManager();

    const response = await manager.client.get('/users/approvals', { limit: 1 });

    expect(response.body).toMatchObject({ items: [{ name: 'Wei' }], count: 2 });
  });

  it('names the active residents of the claimed unit', async () => {
    const unit = await createUnit();
    await createResident({ unit, name: 'Maya Chen' });
    await createResident({ unit, status: 'suspended' });
    await createApplicant({ unit });
    const manager = await createManager();

    const response = await manager.client.get('/users/approvals');

    expect(response.body.items).toMatchObject([{ unitResidentNames: ['Maya Chen'] }]);
  });
});

describe('POST /users/:id/approve', () => {
  it('activates the existing session', async () => {
    const resident = await createApprovedResident(await createManager());

    const response = await resident.client.get('/me');

    expect(response.body.status).toBe('active');
  });

  it('issues a key card', async () => {
    const resident = await createApprovedResident(await createManager());

    const response = await resident.client.get('/keycard');

    expect(response.body.state).toBe('active');
  });

  it('notifies the resident', async () => {
    const resident = await createApprovedResident(await createManager());

    expect(await listNotifications(resident)).toMatchObject([{ title: 'Your account is approved' }]);
  });

  it('appends one audit entry for two concurrent approvals', async () => {
    const manager = await createManager();
    const applicant = await createApplicant();

    await runConcurrently(2, () => manager.client.post(`/users/${applicant.id}/approve`));

    expect(await listAuditEntries()).toMatchObject([
      { action: 'account.approved', actorId: manager.id, subjectUserId: applicant.id },
    ]);
  });

  it('returns 409 for a suspended account', async () => {
    const manager = await createManager();
    const resident = await createResident({ status: 'suspended' });

    const response = await manager.client.post(`/users/${resident.id}/approve`);

    expect(response.status).toBe(409);
  });
});

describe('POST /users/approve', () => {
  it('approves only the selected accounts', async () => {
    const userIds = [(await createApplicant()).id, (await createApplicant()).id];
    const manager = await createManager();
    const unselectedApplicant = await createApplicant();

    await manager.client.post('/users/approve', { userIds });

    const response = await manager.client.get('/users/approvals');
    expect(response.body.items).toMatchObject([{ id: unselectedApplicant.id }]);
  });

  it('skips the ids that are not pending', async () => {
    const manager = await createManager();
    const applicant = await createApplicant();
    const suspendedResident = await createResident({ status: 'suspended' });

    const response = await manager.client.post('/users/approve', {
      userIds: [suspendedResident.id, applicant.id, randomUUID()],
    });

    expect(response.body).toEqual({ approvedIds: [applicant.id] });
  });
});

describe('POST /users/:id/reject', () => {
  async function rejectSignUp(manager) {
    await createUnit({ label: '12B' });
    const { body: session } = await postSignUp({ unit: '12B' });
    await manager.client.post(`/users/${session.user.id}/reject`);
    return session;
  }

  it('lets the same email sign up again', async () => {
    const { user } = await rejectSignUp(await createManager());

    const response = await postSignUp({ email: user.email });

    expect(response.status).toBe(201);
  });

  it('makes the refresh token return 401', async () => {
    const { refreshToken } = await rejectSignUp(await createManager());

    const response = await postRefresh(refreshToken);

    expect(response.status).toBe(401);
  });

  it('appends an audit entry that names the claimed unit', async () => {
    await rejectSignUp(await createManager());

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.rejected', detail: 'Unit 12B' }]);
  });

  it('returns 409 for an approved account', async () => {
    const manager = await createManager();
    const resident = await createResident();

    const response = await manager.client.post(`/users/${resident.id}/reject`);

    expect(response.status).toBe(409);
  });
});
