import { describe, expect, it } from 'vitest';
import { createAmenity } from '../../../test/bookingFixtures.js';
import { createReader } from '../../../test/keyCardFixtures.js';
import { createApiClient, getContext, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../../../test/userFixtures.js';
import { getSetupChecklist } from './buildingService.js';

setUpTestServer();

const SETTINGS = {
  name: 'Maple Court',
  timeZone: 'Europe/London',
  currency: 'GBP',
  deskPhone: '+44 20 7946 0000',
};

describe('GET /auth/building', () => {
  it('returns only the public fields without a token', async () => {
    const response = await createApiClient().get('/auth/building');

    expect(response.body).toEqual({ name: 'The Alder', deskPhone: null });
  });
});

describe('PUT /building', () => {
  it('stores the settings for every user', async () => {
    const manager = await createManager();
    const resident = await createResident();

    await manager.client.put('/building', SETTINGS);

    const response = await resident.client.get('/building');
    expect(response.body).toEqual({ ...SETTINGS, isConfigured: true });
  });

  it.each([
    ['name', ' '],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+05:00'],
    ['timeZone', 'PST'],
    ['currency', 'ZZZ'],
    ['currency', 5],
    ['deskPhone', 'call us'],
  ])('returns 422 when %s is %j', async (fieldName, value) => {
    const manager = await createManager();

    const response = await manager.client.put('/building', { ...SETTINGS, [fieldName]: value });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });

  it('returns 403 to staff', async () => {
    const staff = await createStaff();

    const response = await staff.client.put('/building', SETTINGS);

    expect(response.status).toBe(403);
  });
});

describe('setting options', () => {
  it.each([
    ['time-zones', 'new york', 'America/New_York'],
    ['time-zones', 'São Paulo', 'America/Sao_Paulo'],
    ['time-zones', 'kolkata', 'Asia/Kolkata'],
    ['time-zones', 'pacific time', 'America/Los_Angeles'],
    ['currencies', 'british', 'GBP'],
  ])('GET /building/%s finds "%s"', async (listName, search, expectedId) => {
    const manager = await createManager();

    const response = await manager.client.get(`/building/${listName}`, { search });

    expect(response.body.items.map((option) => option.id)).toContain(expectedId);
  });
});

describe('getSetupChecklist', () => {
  it('marks only the completed steps', async () => {
    await createUnit();

    const checklist = await getSetupChecklist(getContext());

    expect(checklist).toEqual({
      building: false,
      units: true,
      staff: false,
      amenities: false,
      reader: false,
    });
  });

  it('returns null once every step is complete', async () => {
    const { client } = await createManager();
    await Promise.all([createUnit(), createStaff()]);
    await getSuccessBody(client.put('/building', SETTINGS));
    await createReader();
    await createAmenity();

    expect(await getSetupChecklist(getContext())).toBeNull();
  });

  it('returns null after a manager dismisses it', async () => {
    const manager = await createManager();

    await manager.client.delete('/building/setup-checklist');

    expect(await getSetupChecklist(getContext())).toBeNull();
  });
});
