import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listSortedStatuses } from '../../../test/concurrency.js';
import { createPackage } from '../../../test/packageFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { erasePackageData, listWaitingPackages } from './packageService.js';

setUpTestServer();

let staff;
let unit;
let resident;

beforeEach(async () => {
  staff = await createStaff({ name: 'Luis Ortega' });
  unit = await createUnit({ label: '6D' });
  resident = await createResident({ name: 'Zoë Martínez', unit });
});

function postCollection(parcel, collector = { collectorId: resident.id }) {
  return staff.client.post(`/packages/${parcel.id}/collect`, collector);
}

async function listPackageIds(user, query) {
  const response = await user.client.get('/packages', query);
  return response.body.items.map((parcel) => parcel.id);
}

describe('package permissions', () => {
  it.each([
    ['post', '/packages'],
    ['post', '/packages/:id/collect'],
    ['post', '/packages/:id/undo-collection'],
    ['delete', '/packages/:id'],
  ])('returns 403 to a resident for %s %s', async (method, path) => {
    const parcel = await createPackage(staff, resident);

    const response = await resident.client[method](path.replace(':id', parcel.id));

    expect(response.status).toBe(403);
  });

  it('returns 404 to a later occupant of the unit', async () => {
    const parcel = await createPackage(staff, resident);
    const laterOccupant = await createResident({ unit });

    const response = await laterOccupant.client.get(`/packages/${parcel.id}`);

    expect(response.status).toBe(404);
  });

  it('lists nothing for a later occupant of the unit', async () => {
    await createPackage(staff, resident);

    expect(await listPackageIds(await createResident({ unit }))).toEqual([]);
  });
});

describe('POST /packages', () => {
  it('makes only the active residents of the unit its recipients', async () => {
    await createResident({ unit, status: 'pending' });

    const parcel = await createPackage(staff, resident);

    expect(parcel.recipients).toMatchObject([{ id: resident.id }]);
  });

  it('notifies the recipients', async () => {
    const parcel = await createPackage(staff, resident);

    expect(await listNotifications(resident)).toMatchObject([{ targetType: 'package', targetId: parcel.id }]);
  });

  it('accepts a unit with no residents', async () => {
    const emptyUnit = await createUnit();

    const response = await staff.client.post('/packages', { unitId: emptyUnit.id, carrier: 'DHL' });

    expect(response).toMatchObject({ status: 201, body: { status: 'waiting', recipients: [] } });
  });

  it('returns the URL of an attached photo', async () => {
    const upload = await createUpload(staff);

    const parcel = await createPackage(staff, resident, { photoId: upload.id });

    expect(parcel.photoUrl).toBe(upload.url);
  });

  it.each(['unitId', 'photoId'])('returns 422 for an unknown %s', async (fieldName) => {
    const response = await staff.client.post('/packages', {
      unitId: unit.id,
      carrier: 'UPS',
      [fieldName]: randomUUID(),
    });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('GET /packages', () => {
  it.each(['6d', 'zoe', 'fedex', 'fridge'])('finds a package by "%s"', async (search) => {
    const parcel = await createPackage(staff, resident, { carrier: 'FedEx', storageLocation: 'Fridge' });
    await createPackage(staff, await createResident());

    expect(await listPackageIds(staff, { search })).toEqual([parcel.id]);
  });

  it('continues with older packages on the next page', async () => {
    const olderParcel = await createPackage(staff, resident);
    advanceClock({ minutes: 1 });
    await createPackage(staff, resident);
    const firstPage = await staff.client.get('/packages', { limit: 1 });

    expect(await listPackageIds(staff, { cursor: firstPage.body.nextCursor })).toEqual([olderParcel.id]);
  });

  it('lists a collected package for staff', async () => {
    const parcel = await createPackage(staff, resident);
    await createPackage(staff, resident);
    await postCollection(parcel);

    expect(await listPackageIds(staff, { status: 'collected' })).toEqual([parcel.id]);
  });

  it('lists only their own collected packages for a resident', async () => {
    const parcel = await createPackage(staff, resident);
    await postCollection(parcel);
    await postCollection(await createPackage(staff, await createResident()), { collectorName: 'Tom Weiss' });

    expect(await listPackageIds(resident, { status: 'collected' })).toEqual([parcel.id]);
  });

  it('counts the collections of the current day only', async () => {
    await postCollection(await createPackage(staff, resident));
    advanceClock({ days: 1 });
    await postCollection(await createPackage(staff, resident));

    const response = await staff.client.get('/packages');

    expect(response.body.counts).toEqual({ waiting: 0, collectedToday: 1 });
  });

  it('counts only their own packages for a resident', async () => {
    await createPackage(staff, resident);
    await createPackage(staff, await createResident());

    const response = await resident.client.get('/packages');

    expect(response.body.counts.waiting).toBe(1);
  });
});

describe('POST /packages/:id/collect', () => {
  it('records the recipient who collected it', async () => {
    const response = await postCollection(await createPackage(staff, resident));

    expect(response.body).toMatchObject({
      status: 'collected',
      collectorName: 'Zoë Martínez',
      releasedByName: 'Luis Ortega',
    });
  });

  it('tells the recipients the name of another collector', async () => {
    await postCollection(await createPackage(staff, resident), { collectorName: 'Tom Weiss' });

    expect(await listNotifications(resident)).toContainEqual(
      expect.objectContaining({ body: 'Tom Weiss collected your UPS package.' }),
    );
  });

  it('sends the collecting recipient a receipt', async () => {
    await postCollection(await createPackage(staff, resident));

    expect(await listNotifications(resident)).toContainEqual(
      expect.objectContaining({ body: 'You collected your UPS package.' }),
    );
  });

  it('returns 422 without a collector', async () => {
    const response = await postCollection(await createPackage(staff, resident), {});

    expect(response.status).toBe(422);
  });

  it('returns 422 when collectorId is not a recipient', async () => {
    const response = await postCollection(await createPackage(staff, resident), { collectorId: staff.id });

    expect(response.status).toBe(422);
  });

  it('accepts one of two concurrent collections', async () => {
    const parcel = await createPackage(staff, resident);

    const responses = await Promise.all([postCollection(parcel), postCollection(parcel)]);

    expect(listSortedStatuses(responses)).toEqual([200, 409]);
  });
});

describe('POST /packages/:id/undo-collection', () => {
  it('returns the package to the waiting list', async () => {
    const parcel = await createPackage(staff, resident);
    await postCollection(parcel).expect(200);

    await staff.client.post(`/packages/${parcel.id}/undo-collection`);

    expect(await listPackageIds(resident)).toEqual([parcel.id]);
  });
});

describe('DELETE /packages/:id', () => {
  it('removes a waiting package', async () => {
    const parcel = await createPackage(staff, resident);

    await staff.client.delete(`/packages/${parcel.id}`);

    expect(await listPackageIds(resident)).toEqual([]);
  });

  it('releases its photo', async () => {
    const upload = await createUpload(staff);
    const parcel = await createPackage(staff, resident, { photoId: upload.id });

    await staff.client.delete(`/packages/${parcel.id}`);

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('replaces the notification that leads to the package', async () => {
    const parcel = await createPackage(staff, resident);

    await staff.client.delete(`/packages/${parcel.id}`);

    expect(await listNotifications(resident)).toMatchObject([{ title: 'Package logged by mistake' }]);
  });

  it('returns 409 for a collected package', async () => {
    const parcel = await createPackage(staff, resident);
    await postCollection(parcel);

    const response = await staff.client.delete(`/packages/${parcel.id}`);

    expect(response.status).toBe(409);
  });
});

describe('listWaitingPackages', () => {
  it('omits collected packages', async () => {
    const parcel = await createPackage(staff, resident);
    await postCollection(await createPackage(staff, resident));

    expect(await listWaitingPackages(getContext(), resident, 5)).toMatchObject([{ id: parcel.id }]);
  });
});

describe('erasePackageData', () => {
  it('removes the photo from the packages of a recipient', async () => {
    const parcel = await createPackage(staff, resident, { photoId: (await createUpload(staff)).id });

    await erasePackageData(getContext().pool, resident.id);

    const response = await staff.client.get(`/packages/${parcel.id}`);
    expect(response.body).toMatchObject({ id: parcel.id, photoUrl: null });
  });
});
