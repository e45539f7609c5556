import { describe, expect, it } from 'vitest';
import { postSignUp } from '../../../test/accountFixtures.js';
import { createBlock } from '../../../test/blockFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { createDirectConversation, emitMessage } from '../../../test/conversationFixtures.js';
import { buildPayload, createReader, verifyPayload } from '../../../test/keyCardFixtures.js';
import { createListing } from '../../../test/listingFixtures.js';
import {
  createResidentWithRecords,
  dumpDatabase,
  failAuditInserts,
} from '../../../test/offboardingFixtures.js';
import { createPost } from '../../../test/postFixtures.js';
import { createRequest } from '../../../test/requestFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { createApiClient, getSuccessBody, runQueuedJobs, setUpTestServer } from '../../../test/testServer.js';
import { createUpdate } from '../../../test/updateFixtures.js';
import { createUpload } from '../../../test/uploadFixtures.js';
import { createManager, createResident, PASSWORD } from '../../../test/userFixtures.js';

setUpTestServer();

function postDeletion(user, password = PASSWORD) {
  return user.client.post('/auth/delete-account', { password });
}

async function createDeletedResident() {
  const records = await createResidentWithRecords();
  await getSuccessBody(postDeletion(records.resident));
  return records;
}

describe('POST /auth/delete-account', () => {
  it.each(['active', 'pending'])('returns 204 for a user who is %s', async (status) => {
    expect((await postDeletion(await createResident({ status }))).status).toBe(204);
  });

  it('returns a field message for a wrong password', async () => {
    const response = await postDeletion(await createResident(), 'not the password');

    expect(response).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_credentials', fields: { password: 'That is not your password.' } } },
    });
  });

  it('returns 429 after 10 wrong passwords', async () => {
    const resident = await createResident();
    await runConcurrently(10, () => postDeletion(resident, 'not the password'));

    expect((await postDeletion(resident)).status).toBe(429);
  });

  it('returns 401 without a token', async () => {
    expect((await postDeletion({ client: createApiClient() })).status).toBe(401);
  });

  it('returns account_deleted to the remaining tokens of the user', async () => {
    const resident = await createResident();

    await getSuccessBody(postDeletion(resident));

    expect(await resident.client.get('/me')).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
  });

  it('returns 409 for the last manager', async () => {
    expect((await postDeletion(await createManager())).body.error.code).toBe('last_manager');
  });

  it('changes nothing when its last step fails', async () => {
    const { resident } = await createResidentWithRecords();
    const expectedRows = await dumpDatabase();
    await failAuditInserts();

    const response = await postDeletion(resident);

    expect(response.status).toBe(503);
    expect(await dumpDatabase()).toEqual(expectedRows);
  });
});

describe('after an account is deleted', () => {
  it('refuses the key card', async () => {
    const { credential } = await createDeletedResident();

    expect((await verifyPayload(await createReader(), buildPayload(credential))).granted).toBe(false);
  });

  it('has cancelled future bookings', async () => {
    const { manager, booking } = await createDeletedResident();

    expect((await manager.client.get(`/bookings/${booking.id}`)).body.status).toBe('cancelled');
  });

  it.each(['name', 'email', 'phone'])('stores the user’s %s in no table', async (fieldName) => {
    const { resident } = await createDeletedResident();

    await runQueuedJobs();

    expect(JSON.stringify(await dumpDatabase())).not.toContain(resident[fieldName]);
  });

  it('has an empty inbox', async () => {
    const { resident } = await createDeletedResident();

    expect(await listNotifications(resident)).toEqual([]);
  });

  it('stores none of the user’s blocks', async () => {
    const resident = await createResident();
    await createBlock(resident, await createResident());

    await postDeletion(resident);

    expect((await dumpDatabase()).blocks).toEqual([]);
  });

  it('keeps a building-wide notification for its other recipients', async () => {
    const neighbor = await createResident();

    await createDeletedResident();

    expect(await listNotifications(neighbor)).toMatchObject([{ targetType: 'event' }]);
  });

  it('lets the email sign up again', async () => {
    const { resident } = await createDeletedResident();

    const response = await postSignUp({ email: resident.email, unit: '12B' });

    expect(response.status).toBe(201);
  });

  it('cannot be reinstated', async () => {
    const { manager, resident } = await createDeletedResident();

    expect((await manager.client.post(`/users/${resident.id}/reinstate`)).status).toBe(404);
  });

  it('shows a request under "Former resident"', async () => {
    const { manager, request } = await createDeletedResident();

    const { body } = await manager.client.get(`/requests/${request.id}`);

    expect(body).toMatchObject({ description: request.description, residentName: 'Former resident' });
  });

  it('shows a message under "Former resident"', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await emitMessage(sender, conversation, { text: 'See you at six' });

    await postDeletion(sender);

    const { body } = await recipient.client.get(`/conversations/${conversation.id}/messages`);
    expect(body.items).toMatchObject([{ text: 'See you at six', sender: { name: 'Former resident' } }]);
  });

  it.each([
    ['an avatar', (user, id) => getSuccessBody(user.client.patch('/me', { avatarId: id }))],
    ['a post image', (user, id) => createPost(user, { imageIds: [id] })],
    ['a listing photo', (user, id) => createListing(user, { photoIds: [id] })],
    ['a request photo', (user, id) => createRequest(user, { photoIds: [id] })],
  ])('no longer serves %s', async (_description, attachUpload) => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    await attachUpload(resident, upload.id);

    await postDeletion(resident);
    await runQueuedJobs();

    expect((await createApiClient().get(upload.url)).status).toBe(404);
  });

  it('still serves the image of a manager’s update', async () => {
    await createManager();
    const manager = await createManager();
    const upload = await createUpload(manager);
    await createUpdate(manager, { imageId: upload.id });

    await getSuccessBody(postDeletion(manager));
    await runQueuedJobs();

    expect((await createApiClient().get(upload.url)).status).toBe(200);
  });
});
