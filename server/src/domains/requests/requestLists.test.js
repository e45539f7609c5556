import { describe, expect, it } from 'vitest';
import { createRequest, listRequestIds, postRequestStatus } from '../../../test/requestFixtures.js';
import { advanceClock, getContext, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { getRequestQueueSummary, listOpenRequests } from './requestListService.js';

setUpTestServer();

describe('GET /requests for a resident', () => {
  it('lists the newest request first', async () => {
    const resident = await createResident();
    const olderRequest = await createRequest(resident);
    advanceClock({ minutes: 1 });
    const newerRequest = await createRequest(resident);

    expect(await listRequestIds(resident)).toEqual([newerRequest.id, olderRequest.id]);
  });

  it('lists open requests before closed ones', async () => {
    const resident = await createResident();
    const openRequest = await createRequest(resident);
    const closedRequest = await createRequest(resident, { status: 'cancelled' });

    expect(await listRequestIds(resident)).toEqual([openRequest.id, closedRequest.id]);
  });

  it('continues from the cursor', async () => {
    const resident = await createResident();
    await createRequest(resident);
    const closedRequest = await createRequest(resident, { status: 'cancelled' });
    const { nextCursor } = await getSuccessBody(resident.client.get('/requests', { limit: 1 }));

    expect(await listRequestIds(resident, { cursor: nextCursor })).toEqual([closedRequest.id]);
  });

  it('returns nothing of an earlier occupant of the unit', async () => {
    const unit = await createUnit();
    await createRequest(await createResident({ unit }));
    const laterOccupant = await createResident({ unit });

    const response = await laterOccupant.client.get('/requests');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });
});

describe('GET /requests for staff', () => {
  it('orders by priority, then oldest first', async () => {
    const resident = await createResident();
    const olderRequest = await createRequest(resident);
    advanceClock({ minutes: 1 });
    const newerRequest = await createRequest(resident);
    const urgentRequest = await createRequest(resident, { priority: 'urgent' });

    expect(await listRequestIds(await createStaff())).toEqual([
      urgentRequest.id,
      olderRequest.id,
      newerRequest.id,
    ]);
  });

  it('continues from the cursor', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    const normalRequest = await createRequest(resident);
    await createRequest(resident, { priority: 'urgent' });
    const { nextCursor } = await getSuccessBody(staff.client.get('/requests', { limit: 1 }));

    expect(await listRequestIds(staff, { cursor: nextCursor })).toEqual([normalRequest.id]);
  });

  it('omits closed requests by default', async () => {
    await createRequest(await createResident(), { status: 'completed' });

    expect(await listRequestIds(await createStaff())).toEqual([]);
  });

  it.each(['in_progress', 'on_hold', 'completed', 'cancelled'])('filters by status %s', async (status) => {
    const resident = await createResident();
    await createRequest(resident);
    const request = await createRequest(resident, { status });

    expect(await listRequestIds(await createStaff(), { status })).toEqual([request.id]);
  });

  it('filters by assigneeId', async () => {
    const resident = await createResident();
    await createRequest(resident);
    const { id, assigneeId } = await createRequest(resident, { status: 'in_progress' });

    expect(await listRequestIds(await createStaff(), { assigneeId })).toEqual([id]);
  });

  it('counts the open requests whatever the filter', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    await createRequest(resident);
    await createRequest(resident, { status: 'on_hold' });
    await createRequest(resident, { status: 'completed' });
    await postRequestStatus(staff, await createRequest(resident), 'in_progress');

    const response = await staff.client.get('/requests', { status: 'completed' });

    expect(response.body.counts).toEqual({
      open: 3,
      submitted: 1,
      inProgress: 1,
      onHold: 1,
      assignedToMe: 1,
    });
  });
});

describe('GET /requests/:id', () => {
  it('gives staff the contact details of the resident', async () => {
    const resident = await createResident({ phone: '+1 212 555 0111' });
    const request = await createRequest(resident);
    const staff = await createStaff();

    const response = await staff.client.get(`/requests/${request.id}`);

    expect(response.body).toMatchObject({
      residentName: resident.name,
      residentPhone: resident.phone,
      unitLabel: resident.unitLabel,
    });
  });

  it('returns 404 to a later occupant of the unit', async () => {
    const unit = await createUnit();
    const request = await createRequest(await createResident({ unit }));
    const laterOccupant = await createResident({ unit });

    const response = await laterOccupant.client.get(`/requests/${request.id}`);

    expect(response.status).toBe(404);
  });
});

describe('listOpenRequests', () => {
  it('omits closed requests', async () => {
    const resident = await createResident();
    const { id } = await createRequest(resident);
    await createRequest(resident, { status: 'completed' });

    expect(await listOpenRequests(getContext(), resident, 3)).toMatchObject([{ id }]);
  });
});

describe('getRequestQueueSummary', () => {
  it('summarizes only the open requests', async () => {
    const resident = await createResident();
    await createRequest(resident);
    await createRequest(resident, { priority: 'urgent' });
    await createRequest(resident, { priority: 'urgent', status: 'in_progress' });
    await createRequest(resident, { priority: 'urgent', status: 'cancelled' });

    expect(await getRequestQueueSummary(getContext())).toEqual({
      openCount: 3,
      urgentCount: 2,
      unassignedUrgentCount: 1,
    });
  });
});
