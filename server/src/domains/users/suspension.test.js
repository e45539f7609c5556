import { describe, expect, it } from 'vitest';
import {
  createApprovedResident,
  createOneTimeCode,
  postPasswordReset,
} from '../../../test/accountFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { listAuditEntries } from '../../../test/storedRecords.js';
import { getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, signInAs } from '../../../test/userFixtures.js';
import { createVisitor } from '../../../test/visitorFixtures.js';
import { suspendUser } from './suspensionService.js';

setUpTestServer();

function postSuspension(manager, user) {
  return manager.client.post(`/users/${user.id}/suspend`);
}

function postReinstatement(manager, user) {
  return manager.client.post(`/users/${user.id}/reinstate`);
}

describe('POST /users/:id/suspend', () => {
  it('refuses the next request of the user', async () => {
    const resident = await createResident();

    await postSuspension(await createManager(), resident);

    expect((await resident.client.get('/me')).body.error.code).toBe('account_suspended');
  });

  it('revokes the key card', async () => {
    const manager = await createManager();
    const resident = await createApprovedResident(manager);

    await postSuspension(manager, resident);

    const { rows } = await getContext().pool.query('SELECT revoked_at FROM key_cards');
    expect(rows).toEqual([{ revoked_at: expect.any(Date) }]);
  });

  it('closes open sockets', async () => {
    const resident = await createResident();
    const disconnection = waitForEvent(await connectSocket(resident), 'disconnect');

    await postSuspension(await createManager(), resident);

    await expect(disconnection).resolves.toBe('io server disconnect');
  });

  it('cancels expected visitors', async () => {
    const manager = await createManager();
    const resident = await createResident();
    const visitor = await createVisitor(resident);

    await postSuspension(manager, resident);

    expect((await manager.client.get(`/visitors/${visitor.id}`)).body.status).toBe('cancelled');
  });

  it('revokes an unused one-time code', async () => {
    const manager = await createManager();
    const resident = await createResident();
    const code = await createOneTimeCode(manager, resident);

    await postSuspension(manager, resident);

    expect((await postPasswordReset(resident.email, code)).status).toBe(401);
  });

  it('appends one audit entry when it is repeated', async () => {
    const manager = await createManager();
    const resident = await createResident();
    await postSuspension(manager, resident);

    await postSuspension(manager, resident);

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.suspended', actorId: manager.id }]);
  });
});

describe('POST /users/:id/reinstate', () => {
  it('issues a new key card', async () => {
    const manager = await createManager();
    const resident = await createApprovedResident(manager);
    const { body: previousCard } = await resident.client.get('/keycard');
    await postSuspension(manager, resident);

    await postReinstatement(manager, resident);

    const { client } = await signInAs(resident);
    expect((await client.get('/keycard')).body).toMatchObject({
      state: 'active',
      cardId: expect.not.stringContaining(previousCard.cardId),
    });
  });

  it('does not restore the sessions that suspension ended', async () => {
    const manager = await createManager();
    const resident = await createResident();
    await postSuspension(manager, resident);

    await postReinstatement(manager, resident);

    expect((await resident.client.get('/me')).status).toBe(401);
  });

  it('appends an audit entry', async () => {
    await postReinstatement(await createManager(), await createResident({ status: 'suspended' }));

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.reinstated' }]);
  });

  it('returns 409 for a pending account', async () => {
    const response = await postReinstatement(
      await createManager(),
      await createResident({ status: 'pending' }),
    );

    expect(response.status).toBe(409);
  });
});

describe('the last active manager', () => {
  it('cannot be suspended', async () => {
    await createManager({ status: 'suspended' });
    const manager = await createManager();

    const response = await postSuspension(manager, manager);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'last_manager' } } });
  });

  it('is not replaced by an invited manager who has no password', async () => {
    const manager = await createManager();
    await manager.client.post('/users/invitations', {
      name: 'Rosa Delgado',
      email: 'rosa@example.com',
      role: 'manager',
    });

    const response = await postSuspension(manager, manager);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'last_manager' } } });
  });

  it('cannot be demoted', async () => {
    const manager = await createManager();

    const response = await manager.client.patch(`/users/${manager.id}`, { role: 'staff' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'last_manager' } } });
  });

  it('remains when every manager is suspended concurrently', async () => {
    const managers = await runConcurrently(4, () => createManager());

    const results = await Promise.allSettled(
      managers.map((manager, index) => suspendUser(getContext(), managers.at(index - 1), manager.id)),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'last_manager' } },
    ]);
  });
});
