import { describe, expect, it } from 'vitest';
import { createOneTimeCode, postLogin, postPasswordReset } from '../../../test/accountFixtures.js';
import { listAuditEntries } from '../../../test/storedRecords.js';
import { createApiClient, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

const EMAIL = 'luis@example.com';

async function postInvitation() {
  const manager = await createManager();
  return manager.client.post('/users/invitations', { name: 'Luis Ortega', email: EMAIL, role: 'staff' });
}

async function acceptInvitation() {
  const invitation = await postInvitation();
  const response = await postPasswordReset(EMAIL, invitation.body.code);
  return response.body;
}

describe('POST /users/invitations', () => {
  it('returns a code that signs in an active staff member', async () => {
    const { user } = await acceptInvitation();

    expect(user).toMatchObject({ name: 'Luis Ortega', role: 'staff', status: 'active', unitId: null });
  });

  it('issues a key card', async () => {
    const { accessToken } = await acceptInvitation();

    const response = await createApiClient(accessToken).get('/keycard');

    expect(response.body.state).toBe('active');
  });

  it('does not accept the code as a password', async () => {
    const invitation = await postInvitation();

    const response = await postLogin(EMAIL, invitation.body.code);

    expect(response.status).toBe(401);
  });

  it('appends an audit entry', async () => {
    await postInvitation();

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.invited', detail: 'As staff' }]);
  });

  it('returns 409 for a taken email', async () => {
    await createResident({ email: EMAIL });

    const response = await postInvitation();

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });
});

describe('POST /users/:id/one-time-code', () => {
  it('appends an audit entry without the code', async () => {
    await createOneTimeCode(await createManager(), await createResident());

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.code_issued', detail: null }]);
  });

  it('leaves a pending account pending after its code is used', async () => {
    const resident = await createResident({ status: 'pending' });
    const code = await createOneTimeCode(await createManager(), resident);

    const response = await postPasswordReset(resident.email, code);

    expect(response.body.user.status).toBe('pending');
  });

  it('returns 409 for a suspended account', async () => {
    const manager = await createManager();
    const resident = await createResident({ status: 'suspended' });

    const response = await manager.client.post(`/users/${resident.id}/one-time-code`);

    expect(response.status).toBe(409);
  });
});
