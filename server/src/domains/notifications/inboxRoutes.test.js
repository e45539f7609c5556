import { beforeEach, describe, expect, it } from 'vitest';
import { sendNotification } from '../../../test/notificationFixtures.js';
import { advanceClock, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createResident } from '../../../test/userFixtures.js';

setUpTestServer();

let resident;

beforeEach(async () => {
  resident = await createResident();
  await sendNotification(resident, { title: 'Earlier' });
  advanceClock({ minutes: 1 });
  await sendNotification(resident, { title: 'Later' });
});

function fetchInbox(user, query) {
  return getSuccessBody(user.client.get('/notifications', query));
}

describe('GET /notifications', () => {
  it('lists the latest first', async () => {
    expect((await fetchInbox(resident)).items).toMatchObject([{ title: 'Later' }, { title: 'Earlier' }]);
  });

  it('continues from the cursor', async () => {
    const { nextCursor } = await fetchInbox(resident, { limit: 1 });

    const page = await fetchInbox(resident, { cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ title: 'Earlier' }], nextCursor: null });
  });

  it('omits the notifications of other users', async () => {
    expect(await fetchInbox(await createResident())).toMatchObject({ items: [], unreadCount: 0 });
  });
});

describe('POST /notifications/:id/read', () => {
  it('marks only that notification read', async () => {
    const [notification] = (await fetchInbox(resident)).items;

    await resident.client.post(`/notifications/${notification.id}/read`);

    expect((await fetchInbox(resident)).items).toMatchObject([
      { readAt: expect.any(String) },
      { readAt: null },
    ]);
  });

  it('returns 404 to a user who is not a recipient', async () => {
    const [notification] = (await fetchInbox(resident)).items;
    const neighbor = await createResident();

    const response = await neighbor.client.post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(404);
  });
});

describe('POST /notifications/read-all', () => {
  it('clears the unread count', async () => {
    await resident.client.post('/notifications/read-all');

    expect((await fetchInbox(resident)).unreadCount).toBe(0);
  });

  it('leaves the inbox of another user unread', async () => {
    await (await createResident()).client.post('/notifications/read-all');

    expect((await fetchInbox(resident)).unreadCount).toBe(2);
  });
});
