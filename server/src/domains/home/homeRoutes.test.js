import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createAmenity, createAmenityBooking } from '../../../test/bookingFixtures.js';
import { sendNotification } from '../../../test/notificationFixtures.js';
import { createPackage } from '../../../test/packageFixtures.js';
import { createRequest } from '../../../test/requestFixtures.js';
import { advanceClock, getSuccessBody, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createUpdate } from '../../../test/updateFixtures.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { createVisitor } from '../../../test/visitorFixtures.js';

setUpTestServer();

const EMPTY_PERSONAL = { todaysVisitors: [], laterVisitors: [], bookings: [], requests: [], packages: [] };

function fetchHome(user) {
  return getSuccessBody(user.client.get('/home'));
}

/** Creates one record for each part of the Home of `resident`. */
async function createHomeRecords(resident) {
  return {
    visitor: await createVisitor(resident),
    booking: await createAmenityBooking(resident, await createAmenity(), addHours(NOW, 2)),
    request: await createRequest(resident, { priority: 'urgent' }),
    parcel: await createPackage(await createStaff(), resident),
  };
}

describe('GET /home', () => {
  it('returns the latest 3 updates', async () => {
    const manager = await createManager();
    for (const title of ['First', 'Second', 'Third', 'Fourth']) {
      await createUpdate(manager, { title });
      advanceClock({ minutes: 1 });
    }

    const { updates } = await fetchHome(await createResident());

    expect(updates.map((update) => update.title)).toEqual(['Fourth', 'Third', 'Second']);
  });

  it('returns the unread notification count', async () => {
    const resident = await createResident();
    await sendNotification(resident);

    expect((await fetchHome(resident)).unreadNotificationCount).toBe(1);
  });

  it('returns the records of a resident', async () => {
    const resident = await createResident();
    const { visitor, booking, request, parcel } = await createHomeRecords(resident);

    expect((await fetchHome(resident)).personal).toMatchObject({
      todaysVisitors: [{ id: visitor.id }],
      bookings: [{ id: booking.id }],
      requests: [{ id: request.id }],
      packages: [{ id: parcel.id }],
    });
  });

  it('returns nothing about other units to a resident', async () => {
    await createHomeRecords(await createResident());

    const home = await fetchHome(await createResident());

    expect(home).toMatchObject({ personal: EMPTY_PERSONAL, desk: null, management: null });
  });

  it('splits visitors at midnight in the building’s time zone', async () => {
    const resident = await createResident();
    const windowEnd = addHours(NOW, 14);
    await createVisitor(resident, { name: 'At 11 PM', windowStart: addHours(NOW, 11), windowEnd });
    await createVisitor(resident, { name: 'At midnight', windowStart: addHours(NOW, 12), windowEnd });

    expect((await fetchHome(resident)).personal).toMatchObject({
      todaysVisitors: [{ name: 'At 11 PM' }],
      laterVisitors: [{ name: 'At midnight' }],
    });
  });

  it('returns only the building’s counts to staff', async () => {
    await createHomeRecords(await createResident());

    expect(await fetchHome(await createStaff())).toMatchObject({
      desk: { visitors: { expected: 1 }, bookingCount: 1, requests: { urgentCount: 1 }, packageCount: 1 },
      personal: null,
      management: null,
    });
  });

  it('returns only their own records as the personal part of staff who have a unit', async () => {
    await createHomeRecords(await createResident());
    const staff = await createStaff({ unit: await createUnit() });

    expect((await fetchHome(staff)).personal).toEqual(EMPTY_PERSONAL);
  });

  it('returns the management part to a manager', async () => {
    await createResident({ status: 'pending' });

    expect((await fetchHome(await createManager())).management).toMatchObject({
      approvals: { count: 1 },
      reports: { count: 0 },
      setupChecklist: { units: true, amenities: false },
    });
  });
});
