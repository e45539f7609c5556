import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { muteCategory } from '../../../test/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { buildUpdateInput, createUpdate } from '../../../test/updateFixtures.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

let manager;
let resident;

beforeEach(async () => {
  manager = await createManager();
  resident = await createResident();
});

async function createUpdatesInOrder(inputs) {
  const updates = [];
  for (const input of inputs) {
    updates.push(await createUpdate(manager, input));
    advanceClock({ minutes: 1 });
  }
  return updates;
}

async function listTitles(query) {
  const response = await resident.client.get('/updates', query);
  return response.body.items.map((update) => update.title);
}

describe('POST /updates', () => {
  it('pins an urgent update', async () => {
    const response = await manager.client.post('/updates', buildUpdateInput({ urgent: true }));

    expect(response).toMatchObject({ status: 201, body: { authorId: manager.id, isPinned: true } });
  });

  it('returns the URL of an attached image', async () => {
    const upload = await createUpload(manager);

    const update = await createUpdate(manager, { imageId: upload.id });

    expect(update.imageUrl).toContain(upload.id);
  });

  it('returns 422 for the upload of another user', async () => {
    const upload = await createUpload(resident);

    const response = await manager.client.post('/updates', buildUpdateInput({ imageId: upload.id }));

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'upload_not_found' } } });
  });

  it.each([
    ['title', '  '],
    ['body', 42],
    ['urgent', 'very'],
    ['imageId', 'photo'],
  ])('returns 422 when %s is %j', async (fieldName, value) => {
    const response = await manager.client.post('/updates', buildUpdateInput({ [fieldName]: value }));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });

  it('emits update:new as a resident would fetch it', async () => {
    const event = waitForEvent(await connectSocket(resident), 'update:new');

    const update = await createUpdate(manager);

    expect(await event).toEqual((await resident.client.get(`/updates/${update.id}`)).body);
  });

  it.each([true, false])('alerts a resident who muted updates only if urgent (%s)', async (urgent) => {
    await muteCategory(resident, 'updates');

    const update = await createUpdate(manager, { urgent });

    expect(await listNotifications(resident)).toMatchObject([{ targetId: update.id, shouldAlert: urgent }]);
  });
});

describe('GET /updates', () => {
  const INPUTS = [{ title: 'Oldest' }, { title: 'Urgent', urgent: true }, { title: 'Latest' }];

  it('lists pinned updates ahead of the latest', async () => {
    await createUpdatesInOrder(INPUTS);

    expect(await listTitles()).toEqual(['Urgent', 'Latest', 'Oldest']);
  });

  it('continues from a pinned update on the next page', async () => {
    await createUpdatesInOrder(INPUTS);
    const { nextCursor } = (await resident.client.get('/updates', { limit: 1 })).body;

    expect(await listTitles({ cursor: nextCursor })).toEqual(['Latest', 'Oldest']);
  });

  it('orders an unpinned update by its time', async () => {
    const [, urgentUpdate] = await createUpdatesInOrder(INPUTS);

    await manager.client.post(`/updates/${urgentUpdate.id}/unpin`);

    expect(await listTitles()).toEqual(['Latest', 'Urgent', 'Oldest']);
  });
});

describe('POST /updates/:id/read', () => {
  it('names no other reader to a resident', async () => {
    const update = await createUpdate(manager);
    await (await createResident()).client.post(`/updates/${update.id}/read`);

    const response = await resident.client.post(`/updates/${update.id}/read`);

    expect(response.body).toMatchObject({ isRead: true, readBy: [resident.id] });
  });

  it('withholds readCount from a resident', async () => {
    const update = await createUpdate(manager);

    const readUpdate = await getSuccessBody(resident.client.post(`/updates/${update.id}/read`));

    expect(readUpdate).not.toHaveProperty('readCount');
  });

  it('counts each reader once under concurrent reads', async () => {
    const update = await createUpdate(manager);
    const readers = [resident, resident, resident, await createResident()];

    await Promise.all(readers.map((reader) => reader.client.post(`/updates/${update.id}/read`)));

    expect((await manager.client.get(`/updates/${update.id}`)).body.readCount).toBe(2);
  });

  it('does not count the author', async () => {
    const update = await createUpdate(manager);

    const response = await manager.client.post(`/updates/${update.id}/read`);

    expect(response.body.readCount).toBe(0);
  });

  it('marks the notification of the update read', async () => {
    const [update] = await createUpdatesInOrder([{ title: 'Read' }, { title: 'Unread' }]);

    await resident.client.post(`/updates/${update.id}/read`);

    expect((await resident.client.get('/notifications')).body.unreadCount).toBe(1);
  });
});

describe('PATCH /updates/:id', () => {
  it('leaves editedAt null when no field changes', async () => {
    const { id, title, body } = await createUpdate(manager);

    const update = await getSuccessBody(
      manager.client.patch(`/updates/${id}`, { title, body, imageId: null }),
    );

    expect(update.editedAt).toBeNull();
  });

  it('keeps the fields that the body omits', async () => {
    const update = await createUpdate(manager, { urgent: true });

    const response = await manager.client.patch(`/updates/${update.id}`, { title: 'Corrected' });

    expect(response.body).toMatchObject({ title: 'Corrected', body: update.body, isPinned: true });
  });

  it('corrects the text in the inbox', async () => {
    const update = await createUpdate(manager);

    await manager.client.patch(`/updates/${update.id}`, { title: 'Corrected' });

    expect(await listNotifications(resident)).toMatchObject([{ title: 'Corrected' }]);
  });

  it.each([true, false])('sets isPinned when urgent changes to %s', async (urgent) => {
    const update = await createUpdate(manager, { urgent: !urgent });

    const response = await manager.client.patch(`/updates/${update.id}`, { urgent });

    expect(response.body.isPinned).toBe(urgent);
  });

  it.each([true, false])('sets urgent to %s in the inbox', async (urgent) => {
    const update = await createUpdate(manager, { urgent: !urgent });

    await manager.client.patch(`/updates/${update.id}`, { urgent });

    expect((await resident.client.get('/notifications')).body.items).toMatchObject([{ urgent }]);
  });

  it('leaves an unpinned urgent update unpinned', async () => {
    const update = await createUpdate(manager, { urgent: true });
    await manager.client.post(`/updates/${update.id}/unpin`);

    const response = await manager.client.patch(`/updates/${update.id}`, { urgent: true });

    expect(response.body.isPinned).toBe(false);
  });

  it('alerts a resident who muted updates when the update becomes urgent', async () => {
    await muteCategory(resident, 'updates');
    const update = await createUpdate(manager);

    await manager.client.patch(`/updates/${update.id}`, { urgent: true });

    expect(await listNotifications(resident)).toMatchObject([{ shouldAlert: true }]);
  });

  it('lets another manager keep the image', async () => {
    const upload = await createUpload(manager);
    const update = await createUpdate(manager, { imageId: upload.id });
    const otherManager = await createManager();

    const response = await otherManager.client.patch(`/updates/${update.id}`, { imageId: upload.id });

    expect(response).toMatchObject({ status: 200, body: { imageId: upload.id } });
  });

  it('releases a removed image', async () => {
    const upload = await createUpload(manager);
    const update = await createUpdate(manager, { imageId: upload.id });

    await manager.client.patch(`/updates/${update.id}`, { imageId: null });

    expect(await getReferenceCount(upload)).toBe(0);
  });
});

describe('DELETE /updates/:id', () => {
  it('removes the update from the list', async () => {
    const [update] = await createUpdatesInOrder([{ title: 'Deleted' }, { title: 'Kept' }]);

    await manager.client.delete(`/updates/${update.id}`);

    expect(await listTitles()).toEqual(['Kept']);
  });

  it('removes its notification', async () => {
    const update = await createUpdate(manager);

    await manager.client.delete(`/updates/${update.id}`);

    expect(await listNotifications(resident)).toEqual([]);
  });

  it('releases its image', async () => {
    const upload = await createUpload(manager);
    const update = await createUpdate(manager, { imageId: upload.id });

    await manager.client.delete(`/updates/${update.id}`);

    expect(await getReferenceCount(upload)).toBe(0);
  });
});

describe('refusals', () => {
  it.each([
    ['post', '/updates'],
    ['patch', '/updates/:id'],
    ['delete', '/updates/:id'],
    ['post', '/updates/:id/unpin'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const update = await createUpdate(manager);
    const staff = await createStaff();

    const response = await staff.client[method](path.replace(':id', update.id), buildUpdateInput());

    expect(response.status).toBe(403);
  });

  it.each([
    ['get', '/updates/:id'],
    ['patch', '/updates/:id'],
    ['delete', '/updates/:id'],
    ['post', '/updates/:id/unpin'],
    ['post', '/updates/:id/read'],
  ])('returns 404 for an unknown id in %s %s', async (method, path) => {
    const response = await manager.client[method](path.replace(':id', randomUUID()));

    expect(response.status).toBe(404);
  });
});
