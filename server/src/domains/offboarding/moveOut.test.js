import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postLogin, postRefresh } from '../../../test/accountFixtures.js';
import { buildPayload, createReader, verifyPayload } from '../../../test/keyCardFixtures.js';
import {
  createResidentWithRecords,
  dumpDatabase,
  failAuditInserts,
} from '../../../test/offboardingFixtures.js';
import { connectSocket, waitForEvent } from '../../../test/socketFixtures.js';
import { listAuditEntries } from '../../../test/storedRecords.js';
import {
  advanceClock,
  getContext,
  getSuccessBody,
  runQueuedJobs,
  setUpTestServer,
} from '../../../test/testServer.js';
import {
  createManager,
  createResident,
  createStaff,
  createUnit,
  PASSWORD,
} from '../../../test/userFixtures.js';
import { buildVisitorInput } from '../../../test/visitorFixtures.js';

setUpTestServer();

const NO_EFFECTS = {
  visitorCount: 0,
  bookingCount: 0,
  refundCents: 0,
  rsvpCount: 0,
  listingCount: 0,
  entryPermissionCount: 0,
};
const SUSPENDED_RESPONSE = { status: 403, body: { error: { code: 'account_suspended' } } };

function postMoveOut(manager, user) {
  return manager.client.post(`/users/${user.id}/move-out`);
}

function fetchPreview(manager, user) {
  return getSuccessBody(manager.client.get(`/users/${user.id}/move-out`));
}

async function createMovedOutResident() {
  const records = await createResidentWithRecords();
  await getSuccessBody(postMoveOut(records.manager, records.resident));
  return records;
}

describe('GET /users/:id/move-out', () => {
  it('counts what the move-out will change', async () => {
    const { manager, resident } = await createResidentWithRecords();

    expect(await fetchPreview(manager, resident)).toMatchObject({
      user: { name: 'Maya Chen', unitLabel: '12B' },
      visitorCount: 1,
      bookingCount: 1,
      refundCents: 4000,
      rsvpCount: 1,
      listingCount: 1,
      entryPermissionCount: 1,
    });
  });

  it('does not count past passes, bookings or events', async () => {
    const { manager, resident } = await createResidentWithRecords();

    advanceClock({ days: 7 });

    expect(await fetchPreview(manager, resident)).toMatchObject({
      ...NO_EFFECTS,
      listingCount: 1,
      entryPermissionCount: 1,
    });
  });

  it('counts nothing after the move-out', async () => {
    const { manager, resident } = await createMovedOutResident();

    expect(await fetchPreview(manager, resident)).toMatchObject(NO_EFFECTS);
  });
});

describe('access after a move-out', () => {
  it('refuses the key card', async () => {
    const { credential } = await createMovedOutResident();

    const decision = await verifyPayload(await createReader(), buildPayload(credential));

    expect(decision).toEqual({ granted: false, reason: 'card_revoked' });
  });

  it('refuses the password', async () => {
    const { resident } = await createMovedOutResident();

    const response = await postLogin(resident.email, PASSWORD);

    expect(response).toMatchObject(SUSPENDED_RESPONSE);
  });

  it('refuses the access token', async () => {
    const { resident } = await createMovedOutResident();

    expect(await resident.client.get('/me')).toMatchObject(SUSPENDED_RESPONSE);
  });

  it('refuses the refresh token', async () => {
    const { resident } = await createMovedOutResident();

    const response = await postRefresh(resident.refreshToken);

    expect(response).toMatchObject(SUSPENDED_RESPONSE);
  });

  it('closes an open socket', async () => {
    const resident = await createResident();
    const disconnection = waitForEvent(await connectSocket(resident), 'disconnect');

    await postMoveOut(await createManager(), resident);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a visitor pass at the desk', async () => {
    const { manager, visitor } = await createMovedOutResident();

    const response = await manager.client.post(`/visitors/${visitor.id}/check-in`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'pass_not_expected' } } });
  });
});

describe('POST /users/:id/move-out', () => {
  it('returns a suspended user with no unit', async () => {
    const response = await postMoveOut(await createManager(), await createResident());

    expect(response).toMatchObject({ status: 200, body: { status: 'suspended', unitId: null } });
  });

  it('refunds a future booking to the unit that paid', async () => {
    const { unit } = await createMovedOutResident();

    await runQueuedJobs();

    const { rows } = await getContext().pool.query(
      'SELECT amount_cents FROM account_entries WHERE unit_id = $1 ORDER BY amount_cents',
      [unit.id],
    );
    expect(rows).toEqual([{ amount_cents: -4000 }, { amount_cents: 4000 }]);
  });

  it('keeps a request open without permission to enter', async () => {
    const { manager, request } = await createMovedOutResident();

    const { body } = await manager.client.get(`/requests/${request.id}`);

    expect(body).toMatchObject({ status: 'submitted', entryAllowed: false });
  });

  it('leaves another resident of the unit active', async () => {
    const unit = await createUnit();
    const otherResident = await createResident({ unit });

    await postMoveOut(await createManager(), await createResident({ unit }));

    expect((await otherResident.client.get('/me')).body).toMatchObject({ status: 'active', unitId: unit.id });
  });

  it('leaves no pass that was created concurrently', async () => {
    const manager = await createManager();
    const resident = await createResident();
    const createPass = () => resident.client.post('/visitors', buildVisitorInput());

    await Promise.all([
      createPass(),
      createPass(),
      postMoveOut(manager, resident),
      createPass(),
      createPass(),
    ]);

    expect(await fetchPreview(manager, resident)).toMatchObject({ visitorCount: 0 });
  });

  it('audits a repeated move-out once', async () => {
    const manager = await createManager();
    const resident = await createResident({ unit: await createUnit({ label: '7A' }) });

    await postMoveOut(manager, resident);
    await postMoveOut(manager, resident);

    expect(await listAuditEntries()).toMatchObject([{ action: 'account.moved_out', detail: 'Unit 7A' }]);
  });

  it('changes nothing when its last step fails', async () => {
    const { manager, resident } = await createResidentWithRecords();
    const expectedRows = await dumpDatabase();
    await failAuditInserts();

    const response = await postMoveOut(manager, resident);

    expect(response.status).toBe(503);
    expect(await dumpDatabase()).toEqual(expectedRows);
  });

  it('returns 409 for the last manager', async () => {
    const manager = await createManager();

    expect((await postMoveOut(manager, manager)).body.error.code).toBe('last_manager');
  });

  it('returns 409 for a pending account', async () => {
    const response = await postMoveOut(await createManager(), await createResident({ status: 'pending' }));

    expect(response.status).toBe(409);
  });
});

describe.each(['get', 'post'])('authorization of %s /users/:id/move-out', (method) => {
  it('returns 403 to staff', async () => {
    const staff = await createStaff();
    const resident = await createResident();

    expect((await staff.client[method](`/users/${resident.id}/move-out`)).status).toBe(403);
  });

  it('returns 404 for an unknown user', async () => {
    const manager = await createManager();

    expect((await manager.client[method](`/users/${randomUUID()}/move-out`)).status).toBe(404);
  });
});

describe('the next occupant', () => {
  it.each(['/visitors?period=past', '/requests', '/bookings', '/charges', '/packages', '/notifications'])(
    'gets an empty list from %s',
    async (path) => {
      const { unit } = await createMovedOutResident();
      const nextOccupant = await createResident({ unit });
      await runQueuedJobs();

      expect((await nextOccupant.client.get(path)).body.items).toEqual([]);
    },
  );

  it.each([
    ['visitor', '/visitors'],
    ['request', '/requests'],
    ['booking', '/bookings'],
    ['parcel', '/packages'],
  ])('gets 404 for the previous occupant’s %s', async (recordName, path) => {
    const records = await createMovedOutResident();
    const nextOccupant = await createResident({ unit: records.unit });

    expect((await nextOccupant.client.get(`${path}/${records[recordName].id}`)).status).toBe(404);
  });
});
