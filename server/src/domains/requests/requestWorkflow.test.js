import { randomUUID } from 'node:crypto';
import { REQUEST_STATUSES } from '@fanlight/contracts/requests';
import { describe, expect, it } from 'vitest';
import { listSortedStatuses } from '../../../test/concurrency.js';
import { fetchRequest, postRequestStatus, createRequestWithUsers } from '../../../test/requestFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

const VALID_TRANSITIONS = [
  { from: 'submitted', to: 'in_progress' },
  { from: 'submitted', to: 'cancelled' },
  { from: 'in_progress', to: 'on_hold' },
  { from: 'in_progress', to: 'completed' },
  { from: 'on_hold', to: 'in_progress' },
  { from: 'on_hold', to: 'completed' },
];
const ALL_TRANSITIONS = REQUEST_STATUSES.flatMap((from) => REQUEST_STATUSES.map((to) => ({ from, to })));
const INVALID_TRANSITIONS = ALL_TRANSITIONS.filter(
  ({ from, to }) => !VALID_TRANSITIONS.some((transition) => transition.from === from && transition.to === to),
);

function postAssignee(user, request, assigneeId) {
  return user.client.post(`/requests/${request.id}/assign`, { assigneeId });
}

describe('POST /requests/:id/status', () => {
  it.each(VALID_TRANSITIONS)('changes $from to $to', async ({ from, to }) => {
    const { resident, staff, request } = await createRequestWithUsers({ status: from });

    const response = await postRequestStatus(to === 'cancelled' ? resident : staff, request, to);

    expect(response).toMatchObject({ status: 200, body: { status: to } });
  });

  it.each(INVALID_TRANSITIONS)('returns 409 for $from to $to', async ({ from, to }) => {
    const { resident, staff, request } = await createRequestWithUsers({ status: from });

    const response = await postRequestStatus(to === 'cancelled' ? resident : staff, request, to);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'invalid_status_transition' } } });
  });

  it('returns 403 when a manager cancels', async () => {
    const { request } = await createRequestWithUsers();

    const response = await postRequestStatus(await createManager(), request, 'cancelled');

    expect(response.status).toBe(403);
  });

  it('returns 403 when the resident starts the work', async () => {
    const { resident, request } = await createRequestWithUsers();

    const response = await postRequestStatus(resident, request, 'in_progress');

    expect(response.status).toBe(403);
  });

  it('returns 404 to a neighbor', async () => {
    const { request } = await createRequestWithUsers();

    const response = await postRequestStatus(await createResident(), request, 'cancelled');

    expect(response.status).toBe(404);
  });

  it('appends each change to the history', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    await postRequestStatus(staff, request, 'in_progress');
    await postRequestStatus(staff, request, 'completed');

    expect((await fetchRequest(resident, request)).history).toMatchObject([
      { status: 'submitted', byId: resident.id },
      { status: 'in_progress', byId: staff.id, byName: staff.name },
      { status: 'completed', byId: staff.id, byName: staff.name },
    ]);
  });

  it('applies one of two concurrent changes', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    const responses = await Promise.all([
      postRequestStatus(resident, request, 'cancelled'),
      postRequestStatus(staff, request, 'in_progress'),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });

  it('assigns an unassigned request to the staff member who starts it', async () => {
    const { staff, request } = await createRequestWithUsers();

    const response = await postRequestStatus(staff, request, 'in_progress');

    expect(response.body.assigneeId).toBe(staff.id);
  });

  it('keeps an existing assignee', async () => {
    const { staff, request } = await createRequestWithUsers({ status: 'on_hold' });

    const response = await postRequestStatus(staff, request, 'in_progress');

    expect(response.body.assigneeId).toBe(request.assigneeId);
  });

  it('notifies the resident', async () => {
    const { resident, request } = await createRequestWithUsers({ status: 'in_progress' });

    expect(await listNotifications(resident)).toMatchObject([
      { title: `Request #${request.number} is in progress`, targetType: 'request', targetId: request.id },
    ]);
  });
});

describe('request:status', () => {
  async function recordStartOfWork(listener, { staff, request }) {
    const socket = await connectSocket(listener);
    await flushSocketEvents(socket);
    const events = recordEvents(socket, 'request:status');
    await postRequestStatus(staff, request, 'in_progress');
    await flushSocketEvents(socket);
    return events;
  }

  it.each(['resident', 'staff'])('reaches the %s', async (role) => {
    const fixture = await createRequestWithUsers();

    const events = await recordStartOfWork(fixture[role], fixture);

    expect(events).toMatchObject([{ id: fixture.request.id, status: 'in_progress' }]);
  });

  it('does not reach a neighbor', async () => {
    const events = await recordStartOfWork(await createResident(), await createRequestWithUsers());

    expect(events).toEqual([]);
  });
});

describe('POST /requests/:id/assign', () => {
  it('sets the assignee', async () => {
    const { staff, request } = await createRequestWithUsers();

    const response = await postAssignee(staff, request, staff.id);

    expect(response.body).toMatchObject({ assigneeId: staff.id, assignee: { name: staff.name } });
  });

  it('removes the assignee for null', async () => {
    const { staff, request } = await createRequestWithUsers({ status: 'in_progress' });

    const response = await postAssignee(staff, request, null);

    expect(response.body).toMatchObject({ assigneeId: null, assignee: null });
  });

  it('notifies the assignee once for a repeated assignment', async () => {
    const { staff, request } = await createRequestWithUsers();
    const manager = await createManager();

    await postAssignee(manager, request, staff.id);
    await postAssignee(manager, request, staff.id);

    expect(await listNotifications(staff)).toMatchObject([{ targetId: request.id }]);
  });

  it.each([
    ['a resident', createResident],
    ['unknown', () => ({ id: randomUUID() })],
  ])('returns 422 when the assignee is %s', async (_description, createAssignee) => {
    const { staff, request } = await createRequestWithUsers();

    const response = await postAssignee(staff, request, (await createAssignee()).id);

    expect(response.status).toBe(422);
  });

  it('returns 409 for a closed request', async () => {
    const { staff, request } = await createRequestWithUsers({ status: 'completed' });

    const response = await postAssignee(staff, request, staff.id);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'request_closed' } } });
  });

  it('returns 403 to the resident', async () => {
    const { resident, staff, request } = await createRequestWithUsers();

    const response = await postAssignee(resident, request, staff.id);

    expect(response.status).toBe(403);
  });
});

describe('GET /requests/assignees', () => {
  it('lists staff with their number of open requests', async () => {
    const { staff, request } = await createRequestWithUsers();
    await postAssignee(staff, request, staff.id);

    const response = await staff.client.get('/requests/assignees');

    expect(response.body.items).toMatchObject([{ id: staff.id, openRequestCount: 1 }]);
  });

  it('returns 403 to a resident', async () => {
    const resident = await createResident();

    const response = await resident.client.get('/requests/assignees');

    expect(response.status).toBe(403);
  });
});
