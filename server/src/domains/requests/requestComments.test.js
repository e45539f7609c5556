import { describe, expect, it } from 'vitest';
import { fetchRequest, createRequestWithUsers } from '../../../test/requestFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { getContext, setUpTestServer } from '../../../test/testServer.js';
import { createResident } from '../../../test/userFixtures.js';

setUpTestServer();

function postComment(user, request, text) {
  return user.client.post(`/requests/${request.id}/comments`, { text });
}

describe('POST /requests/:id/comments', () => {
  it('adds comments to the request in order', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    await postComment(resident, request, 'Any news?');
    await postComment(staff, request, 'Before noon.');

    expect((await fetchRequest(resident, request)).comments).toMatchObject([
      { text: 'Any news?', author: { name: resident.name } },
      { text: 'Before noon.', author: { name: staff.name } },
    ]);
  });

  it('notifies the resident of a staff comment', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    await postComment(staff, request, 'Before noon.');

    expect(await listNotifications(resident)).toMatchObject([{ body: 'Before noon.' }]);
  });

  it('notifies all staff when the request has no assignee', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    await postComment(resident, request, 'Any news?');

    expect(await listNotifications(staff)).toMatchObject([{ body: 'Any news?' }]);
  });

  it('does not notify other staff when the request has an assignee', async () => {
    const { resident, staff, request } = await createRequestWithUsers({ status: 'in_progress' });

    await postComment(resident, request, 'Any news?');

    expect(await listNotifications(staff)).toEqual([]);
  });

  it('notifies the assignee', async () => {
    const { resident, request } = await createRequestWithUsers({ status: 'in_progress' });

    await postComment(resident, request, 'Any news?');

    expect(await listNotifications(request.assignee)).toMatchObject([{ body: 'Any news?' }]);
  });

  it('does not notify an assignee who is no longer staff', async () => {
    const { resident, request } = await createRequestWithUsers({ status: 'in_progress' });
    await getContext().pool.query(`UPDATE users SET role = 'resident' WHERE id = $1`, [request.assigneeId]);

    await postComment(resident, request, 'Any news?');

    expect(await listNotifications(request.assignee)).toEqual([]);
  });

  it('notifies all staff when the assignee is suspended', async () => {
    const { resident, staff, request } = await createRequestWithUsers({ status: 'in_progress' });
    await getContext().pool.query(`UPDATE users SET status = 'suspended' WHERE id = $1`, [
      request.assigneeId,
    ]);

    await postComment(resident, request, 'Any news?');

    expect(await listNotifications(staff)).toMatchObject([{ body: 'Any news?' }]);
  });

  it('returns 404 to a neighbor', async () => {
    const { request } = await createRequestWithUsers();

    const response = await postComment(await createResident(), request, 'Hello');

    expect(response.status).toBe(404);
  });

  it('returns 422 for blank text', async () => {
    const { resident, request } = await createRequestWithUsers();

    const response = await postComment(resident, request, ' ');

    expect(response.status).toBe(422);
  });
});
