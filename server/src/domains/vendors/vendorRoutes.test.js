import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';

setUpTestServer();

const VENDOR_INPUT = {
  name: 'Juniper Bakery',
  category: 'Food & drink',
  description: 'Bread and coffee.',
  dealText: '15% off',
  promoCode: 'ALDER15',
  contactUrl: 'https://example.com',
};

async function postVendor(overrides) {
  const manager = await createManager();
  return manager.client.post('/vendors', { ...VENDOR_INPUT, ...overrides });
}

async function createVendor(overrides) {
  const manager = await createManager();
  return getSuccessBody(manager.client.post('/vendors', { ...VENDOR_INPUT, ...overrides }));
}

async function listVendorNames(user, query) {
  const { items } = await getSuccessBody(user.client.get('/vendors', query));
  return items.map((vendor) => vendor.name);
}

describe('POST /vendors', () => {
  it('creates an active vendor', async () => {
    expect(await postVendor()).toMatchObject({ status: 201, body: { ...VENDOR_INPUT, active: true } });
  });

  it('defaults the optional fields', async () => {
    const manager = await createManager();

    const response = await manager.client.post('/vendors', { name: 'Ace Locks', category: 'Locksmith' });

    expect(response.body).toMatchObject({ description: '', dealText: '', promoCode: null, contactUrl: null });
  });

  it('stores a phone number as a tel: link', async () => {
    const vendor = await createVendor({ contactUrl: '(212) 555-0142' });

    expect(vendor.contactUrl).toBe('tel:212-555-0142');
  });

  it('reuses the capitalization of an existing category', async () => {
    await createVendor({ category: 'Pets' });

    const vendor = await createVendor({ category: 'PETS' });

    expect(vendor.category).toBe('Pets');
  });

  it.each([
    ['name', ' '],
    ['category', null],
    ['dealText', 15],
    ['contactUrl', 'javascript:window.close()'],
    ['contactUrl', {}],
    ['active', 'maybe'],
  ])('returns 422 when %s is %j', async (fieldName, value) => {
    const response = await postVendor({ [fieldName]: value });

    expect(response).toMatchObject({
      status: 422,
      body: { error: { fields: { [fieldName]: expect.any(String) } } },
    });
  });
});

describe('GET /vendors', () => {
  it('orders by category, then name', async () => {
    await createVendor({ name: 'A', category: 'Pets' });
    await createVendor({ name: 'C', category: 'Fitness' });
    await createVendor({ name: 'B', category: 'Fitness' });

    expect(await listVendorNames(await createResident())).toEqual(['B', 'C', 'A']);
  });

  it('continues from the cursor', async () => {
    const resident = await createResident();
    await createVendor({ name: 'A' });
    await createVendor({ name: 'B' });
    const { nextCursor } = await getSuccessBody(resident.client.get('/vendors', { limit: 1 }));

    expect(await listVendorNames(resident, { cursor: nextCursor })).toEqual(['B']);
  });

  it('filters by category', async () => {
    await createVendor({ name: 'A', category: 'Pets' });
    await createVendor({ name: 'B', category: 'Fitness' });

    expect(await listVendorNames(await createResident(), { category: 'Pets' })).toEqual(['A']);
  });

  it('returns every category with a filtered page', async () => {
    const resident = await createResident();
    await createVendor({ category: 'Pets' });
    await createVendor({ category: 'Fitness' });

    const response = await resident.client.get('/vendors', { category: 'Pets' });

    expect(response.body.categories).toEqual(['Fitness', 'Pets']);
  });

  it('omits an inactive vendor for a resident', async () => {
    const resident = await createResident();
    await createVendor({ active: false });

    const response = await resident.client.get('/vendors');

    expect(response.body).toEqual({ items: [], nextCursor: null, categories: [] });
  });

  it('includes an inactive vendor for a manager', async () => {
    const vendor = await createVendor({ active: false });

    expect(await listVendorNames(await createManager())).toEqual([vendor.name]);
  });
});

describe('GET /vendors/:id', () => {
  it('returns the vendor to a resident', async () => {
    const resident = await createResident();
    const vendor = await createVendor();

    const response = await resident.client.get(`/vendors/${vendor.id}`);

    expect(response.body).toEqual(vendor);
  });

  it('returns 404 to a resident for an inactive vendor', async () => {
    const resident = await createResident();
    const vendor = await createVendor({ active: false });

    const response = await resident.client.get(`/vendors/${vendor.id}`);

    expect(response.status).toBe(404);
  });
});

describe('PATCH /vendors/:id', () => {
  it('removes the deal without changing other fields', async () => {
    const manager = await createManager();
    const vendor = await createVendor();

    const response = await manager.client.patch(`/vendors/${vendor.id}`, { dealText: '', promoCode: '' });

    expect(response.body).toEqual({ ...vendor, dealText: '', promoCode: null });
  });
});

describe('DELETE /vendors/:id', () => {
  it('removes the vendor from the list', async () => {
    const manager = await createManager();
    const vendor = await createVendor();

    await manager.client.delete(`/vendors/${vendor.id}`);

    expect(await listVendorNames(manager)).toEqual([]);
  });
});

describe('vendor writes', () => {
  it('returns 403 when staff create a vendor', async () => {
    const staff = await createStaff();

    const response = await staff.client.post('/vendors', VENDOR_INPUT);

    expect(response.status).toBe(403);
  });

  it.each(['patch', 'delete'])('returns 403 when staff %s a vendor', async (method) => {
    const staff = await createStaff();
    const vendor = await createVendor();

    const response = await staff.client[method](`/vendors/${vendor.id}`);

    expect(response.status).toBe(403);
  });

  it.each(['patch', 'delete'])('returns 404 for %s of an unknown id', async (method) => {
    const manager = await createManager();

    const response = await manager.client[method](`/vendors/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
