import { describe, expect, it } from 'vitest';
import {
  buildAmenityInput,
  createAmenity,
  createAmenityBooking,
  findSlot,
  getSlotStart,
  fetchBooking,
  updateAmenity,
} from '../../../test/bookingFixtures.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { createUpload } from '../../../test/uploadFixtures.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

describe('POST /amenities', () => {
  it('defaults maxAdvanceDays to 365', async () => {
    const manager = await createManager();

    const response = await manager.client.post('/amenities', buildAmenityInput());

    expect(response).toMatchObject({ status: 201, body: { ...buildAmenityInput(), maxAdvanceDays: 365 } });
  });

  it('returns the URL of an attached photo', async () => {
    const manager = await createManager();
    const upload = await createUpload(manager);

    const response = await manager.client.post('/amenities', buildAmenityInput({ imageId: upload.id }));

    expect(response.body.imageUrl).toBe(upload.url);
  });

  it.each([
    ['name', ' '],
    ['slotMinutes', 0],
    ['slotMinutes', 15 * 60],
    ['openTime', '8am'],
    ['closeTime', 22],
    ['capacity', 2 ** 40],
    ['feeCents', -1],
    ['feeCents', 12.5],
    ['cancelHours', null],
    ['scene', 'castle'],
  ])('returns 422 when %s is %j', async (fieldName, value) => {
    const manager = await createManager();

    const response = await manager.client.post('/amenities', buildAmenityInput({ [fieldName]: value }));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('PATCH /amenities/:id', () => {
  it('changes only the given fields', async () => {
    const amenity = await createAmenity({ scene: 'pool', feeCents: 500 });

    expect(await updateAmenity(amenity, { name: 'Lap pool' })).toEqual({ ...amenity, name: 'Lap pool' });
  });

  it('leaves an existing booking unchanged', async () => {
    const resident = await createResident();
    const amenity = await createAmenity();
    const booking = await createAmenityBooking(resident, amenity);

    await updateAmenity(amenity, { closeTime: '12:00', feeCents: 9000, cancelHours: 100 });

    expect(await fetchBooking(resident, booking)).toEqual(booking);
  });

  it.each(['17:00', '18:30'])(
    'counts an 18:00 booking against the new 90-minute slot at %s',
    async (time) => {
      const amenity = await createAmenity();
      await createAmenityBooking(await createResident(), amenity);

      await updateAmenity(amenity, { slotMinutes: 90 });

      const slot = await findSlot(await createResident(), amenity, getSlotStart(time));
      expect(slot).toMatchObject({ available: false, remainingCount: 0 });
    },
  );
});

describe('manager routes', () => {
  it.each([
    ['post', '/amenities'],
    ['patch', '/amenities/:id'],
    ['get', '/amenities/:id/bookings'],
    ['post', '/amenities/:id/closures'],
    ['post', '/amenities/:id/archive'],
    ['post', '/amenities/:id/restore'],
    ['delete', '/amenity-closures/:id'],
    ['get', '/charges/building'],
    ['get', '/charges/export'],
  ])('returns 403 to staff for %s %s', async (method, path) => {
    const staff = await createStaff();
    const amenity = await createAmenity();

    const response = await staff.client[method](path.replace(':id', amenity.id));

    expect(response.status).toBe(403);
  });
});
