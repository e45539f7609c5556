import { addHours, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { suspendUser } from '../../../test/accountFixtures.js';
import { listSortedStatuses, runConcurrently, waitForBlockedQueries } from '../../../test/concurrency.js';
import { lockTable } from '../../../test/faults/faultFixtures.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getSuccessBody, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { createVisitor } from '../../../test/visitorFixtures.js';

setUpTestServer();

// NOW is noon in the building, so its day ends 12 hours later and the UTC day ends 7 hours later.
const WINDOW_TONIGHT = { windowStart: addHours(NOW, 11), windowEnd: addHours(NOW, 14) };
const WINDOW_TOMORROW = { windowStart: addHours(NOW, 12), windowEnd: addHours(NOW, 14) };
const WINDOW_SINCE_YESTERDAY = { windowStart: subHours(NOW, 20), windowEnd: addHours(NOW, 1) };

async function createCheckedInVisitor(staff) {
  const visitor = await createVisitor(await createResident());
  await staff.client.post(`/visitors/${visitor.id}/check-in`);
  return visitor;
}

describe('GET /visitors/desk', () => {
  it.each([
    ['crosses midnight tonight', 1, WINDOW_TONIGHT],
    ['started yesterday', 1, WINDOW_SINCE_YESTERDAY],
    ['starts tomorrow', 0, WINDOW_TOMORROW],
  ])('lists a window that %s %i times', async (_description, expectedCount, window) => {
    const staff = await createStaff();
    await createVisitor(await createResident(), window);

    const response = await staff.client.get('/visitors/desk');

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('finds a pass for tomorrow by its whole code', async () => {
    const staff = await createStaff();
    const { id, passCode } = await createVisitor(await createResident(), WINDOW_TOMORROW);

    const response = await staff.client.get('/visitors/desk', { search: passCode });

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('does not find a pass for tomorrow by a part of its code', async () => {
    const staff = await createStaff();
    const { passCode } = await createVisitor(await createResident(), WINDOW_TOMORROW);

    const response = await staff.client.get('/visitors/desk', { search: passCode.slice(0, 5) });

    expect(response.body.items).toEqual([]);
  });

  it('finds a code typed with a space', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    const { id, passCode } = await createVisitor(resident);
    await createVisitor(resident);

    const response = await staff.client.get('/visitors/desk', {
      search: `${passCode.slice(0, 3)} ${passCode.slice(3)}`,
    });

    expect(response.body.items).toMatchObject([{ id }]);
  });

  it.each([
    ['JOSE nunez', 1],
    ['12b', 1],
    ['%', 0],
    ['_', 0],
  ])('matches the search %s %i times', async (search, expectedCount) => {
    const resident = await createResident({ unit: await createUnit({ label: '12B' }) });
    await createVisitor(resident, { name: 'José Núñez' });
    const staff = await createStaff();

    const response = await staff.client.get('/visitors/desk', { search });

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('counts each status whatever the status filter', async () => {
    const staff = await createStaff();
    await createCheckedInVisitor(staff);
    await createVisitor(await createResident());

    const response = await staff.client.get('/visitors/desk', { status: 'expected' });

    expect(response.body).toMatchObject({
      items: [{ status: 'expected' }],
      counts: { expected: 1, checkedIn: 1 },
    });
  });
});

describe('POST /visitors/:id/check-in', () => {
  it('records the staff member', async () => {
    const staff = await createStaff();
    const visitor = await createVisitor(await createResident(), WINDOW_TONIGHT);

    const response = await staff.client.post(`/visitors/${visitor.id}/check-in`);

    expect(response.body).toMatchObject({ status: 'checked_in', checkedInBy: staff.id });
  });

  it('notifies the host', async () => {
    const resident = await createResident();
    const staff = await createStaff();
    const visitor = await createVisitor(resident, { name: 'Jordan Lee' });
    const notification = waitForEvent(await connectSocket(resident), 'notification:new');

    await staff.client.post(`/visitors/${visitor.id}/check-in`);

    expect(await notification).toMatchObject({ title: 'Jordan Lee has arrived', targetId: visitor.id });
  });

  it('appends an audit entry', async () => {
    const staff = await createStaff();

    await createCheckedInVisitor(staff);

    expect(await listAuditEntries()).toMatchObject([{ action: 'visitor.checked_in', actorId: staff.id }]);
  });

  it('accepts one of two concurrent check-ins', async () => {
    const staff = await createStaff();
    const visitor = await createVisitor(await createResident());

    const responses = await runConcurrently(2, () => staff.client.post(`/visitors/${visitor.id}/check-in`));

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });

  it('returns 409 for a pass that starts tomorrow', async () => {
    const staff = await createStaff();
    const visitor = await createVisitor(await createResident(), WINDOW_TOMORROW);

    const response = await staff.client.post(`/visitors/${visitor.id}/check-in`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'pass_not_today' } } });
  });

  it('returns 409 for an expired pass', async () => {
    const staff = await createStaff();
    const visitor = await createVisitor(await createResident(), { windowEnd: addHours(NOW, 1) });
    advanceClock({ hours: 2 });

    const response = await staff.client.post(`/visitors/${visitor.id}/check-in`);

    expect(response).toMatchObject({ status: 409, body: { error: { message: 'This pass has expired.' } } });
  });
});

describe('POST /visitors/:id/undo-check-in', () => {
  it('restores the pass at 5 minutes', async () => {
    const staff = await createStaff();
    const visitor = await createCheckedInVisitor(staff);
    advanceClock({ minutes: 5 });

    const response = await staff.client.post(`/visitors/${visitor.id}/undo-check-in`);

    expect(response.body).toEqual(visitor);
  });

  it('cancels the pass of a host who was suspended after the check-in', async () => {
    const staff = await createStaff();
    const visitor = await createCheckedInVisitor(staff);
    await suspendUser({ id: visitor.hostId });

    const response = await staff.client.post(`/visitors/${visitor.id}/undo-check-in`);

    expect(response.body.status).toBe('cancelled');
  });

  it('cancels the pass when a suspension of the host is in progress', async () => {
    const manager = await createManager();
    const visitor = await createCheckedInVisitor(manager);
    // Both transactions write an audit entry after their change, so the lock keeps both uncommitted.
    const { waitForBlockedWrite, unlockTable } = await lockTable('audit_entries');
    const suspension = getSuccessBody(manager.client.post(`/users/${visitor.hostId}/suspend`));
    await waitForBlockedWrite();

    const undo = getSuccessBody(manager.client.post(`/visitors/${visitor.id}/undo-check-in`));
    await waitForBlockedQueries(2);
    await Promise.all([unlockTable(), suspension]);

    expect(await undo).toMatchObject({ status: 'cancelled' });
  });

  it('returns 409 after 5 minutes', async () => {
    const staff = await createStaff();
    const visitor = await createCheckedInVisitor(staff);
    advanceClock({ minutes: 5, seconds: 1 });

    const response = await staff.client.post(`/visitors/${visitor.id}/undo-check-in`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'undo_unavailable' } } });
  });
});

describe('POST /visitors/walk-ins', () => {
  function postWalkIn(staff, unitId) {
    return staff.client.post('/visitors/walk-ins', { name: 'Tom Weiss', type: 'guest', unitId });
  }

  it('checks the visitor in for the unit', async () => {
    const unit = await createUnit({ label: '9D' });

    const response = await postWalkIn(await createStaff(), unit.id);

    expect(response).toMatchObject({ status: 201, body: { status: 'checked_in', unitLabel: '9D' } });
  });

  it('notifies the residents of the unit', async () => {
    const resident = await createResident();

    await postWalkIn(await createStaff(), resident.unitId);

    expect(await listNotifications(resident)).toMatchObject([{ title: 'Tom Weiss has arrived' }]);
  });

  it('leaves no usable pass when it is undone', async () => {
    const staff = await createStaff();
    const walkIn = await postWalkIn(staff, (await createUnit()).id);

    const response = await staff.client.post(`/visitors/${walkIn.body.id}/undo-check-in`);

    expect(response.body.status).toBe('cancelled');
  });

  it('returns 422 for an unknown unitId', async () => {
    const staff = await createStaff();

    const response = await postWalkIn(staff, staff.id);

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { unitId: expect.any(String) } } },
    });
  });
});
