import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { suspendUser } from '../../../test/accountFixtures.js';
import { buildListingInput, createListing } from '../../../test/listingFixtures.js';
import { advanceClock, getContext, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createUpload, getReferenceCount } from '../../../test/uploadFixtures.js';
import { createResident } from '../../../test/userFixtures.js';
import { queryRows } from '../../db/query.js';
import { eraseListingData, removeUserListings } from './listingService.js';

setUpTestServer();

async function listTitles(user, query) {
  const { items } = await getSuccessBody(user.client.get('/listings', query));
  return items.map((listing) => listing.title);
}

describe('POST /listings', () => {
  it('creates an active listing', async () => {
    const seller = await createResident();

    const response = await seller.client.post('/listings', buildListingInput());

    expect(response).toMatchObject({
      status: 201,
      body: { ...buildListingInput(), sellerId: seller.id, status: 'active', photoUrls: [] },
    });
  });

  it.each([
    ['a price of 0', { priceCents: 0 }],
    ['a price of 1,000,000 cents', { priceCents: 1_000_000 }],
    ['a title of 3 characters', { title: 'Rug' }],
    ['a title of 80 emoji', { title: '🪑'.repeat(80) }],
    ['an empty description', { description: '' }],
  ])('accepts %s', async (_description, overrides) => {
    const listing = await createListing(await createResident(), overrides);

    expect(listing).toMatchObject(overrides);
  });

  it.each([
    ['priceCents', 'is negative', -1],
    ['priceCents', 'exceeds 1,000,000', 1_000_001],
    ['priceCents', 'is fractional', 12.5],
    ['title', 'has 2 characters', 'TV'],
    ['title', 'has 81 characters', 'a'.repeat(81)],
    ['condition', 'is unknown', 'broken'],
    ['photoIds', 'has 7 ids', Array.from({ length: 7 }, () => randomUUID())],
  ])('returns 422 when %s %s', async (fieldName, _description, value) => {
    const seller = await createResident();

    const response = await seller.client.post('/listings', buildListingInput({ [fieldName]: value }));

    expect(response).toMatchObject({
      status: 422,
      body: { error: { code: 'validation_failed', fields: { [fieldName]: expect.any(String) } } },
    });
  });

  it('returns 422 for the upload of another user', async () => {
    const upload = await createUpload(await createResident());
    const seller = await createResident();

    const response = await seller.client.post('/listings', buildListingInput({ photoIds: [upload.id] }));

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'upload_not_found' } } });
  });
});

describe('GET /listings', () => {
  it('lists the newest listing first', async () => {
    const seller = await createResident();
    await createListing(seller, { title: 'Lamp' });
    advanceClock({ minutes: 1 });
    await createListing(seller, { title: 'Bike' });

    expect(await listTitles(seller)).toEqual(['Bike', 'Lamp']);
  });

  it('lists only a price of 0 for filter=free', async () => {
    const seller = await createResident();
    await createListing(seller, { title: 'Lamp', priceCents: 1 });
    await createListing(seller, { title: 'Plant', priceCents: 0 });

    expect(await listTitles(seller, { filter: 'free' })).toEqual(['Plant']);
  });

  it('omits other sellers for filter=mine', async () => {
    const seller = await createResident();
    await createListing(seller, { title: 'Lamp' });
    await createListing(await createResident(), { title: 'Bike' });

    expect(await listTitles(seller, { filter: 'mine' })).toEqual(['Lamp']);
  });

  it.each([
    ['all', []],
    ['mine', ['Lamp']],
  ])('with one sold listing, filter=%s lists %j', async (filter, expectedTitles) => {
    const seller = await createResident();
    const listing = await createListing(seller, { title: 'Lamp' });

    await seller.client.post(`/listings/${listing.id}/mark-sold`);

    expect(await listTitles(seller, { filter })).toEqual(expectedTitles);
  });

  it('omits the listings of a suspended seller', async () => {
    const seller = await createResident();
    await createListing(seller);

    await suspendUser(seller);

    expect(await listTitles(await createResident())).toEqual([]);
  });

  it.each([
    ['ignores case', 'TABLE', ['Café table']],
    ['ignores accents', 'cafe', ['Café table']],
    ['covers the description', 'marble', ['Café table']],
    ['matches words in any order', 'rug  wool', ['100% wool rug']],
    ['treats % as text', '%', ['100% wool rug']],
    ['treats _ as text', '_', []],
  ])('search %s', async (_description, search, expectedTitles) => {
    const seller = await createResident();
    await createListing(seller, { title: 'Café table', description: 'Marble top' });
    await createListing(seller, { title: '100% wool rug', description: '' });

    expect(await listTitles(seller, { search })).toEqual(expectedTitles);
  });
});

describe('changing a listing', () => {
  it('keeps the fields that a PATCH omits', async () => {
    const seller = await createResident();
    const listing = await createListing(seller, { photoIds: [(await createUpload(seller)).id] });

    await seller.client.patch(`/listings/${listing.id}`, { priceCents: 9000 });

    expect((await seller.client.get(`/listings/${listing.id}`)).body).toEqual({
      ...listing,
      priceCents: 9000,
    });
  });

  it('releases a photo that a PATCH drops', async () => {
    const seller = await createResident();
    const upload = await createUpload(seller);
    const listing = await createListing(seller, { photoIds: [upload.id] });

    await seller.client.patch(`/listings/${listing.id}`, { photoIds: [] });

    expect(await getReferenceCount(upload)).toBe(0);
  });

  it('shows a sold listing as sold to a neighbor', async () => {
    const seller = await createResident();
    const neighbor = await createResident();
    const listing = await createListing(seller);

    await seller.client.post(`/listings/${listing.id}/mark-sold`);

    expect((await neighbor.client.get(`/listings/${listing.id}`)).body.status).toBe('sold');
  });

  it('lists a sold listing again after relist', async () => {
    const seller = await createResident();
    const listing = await createListing(seller);
    await seller.client.post(`/listings/${listing.id}/mark-sold`);

    await seller.client.post(`/listings/${listing.id}/relist`);

    expect(await listTitles(seller)).toEqual([listing.title]);
  });

  it.each([
    ['get', ''],
    ['post', '/relist'],
  ])('returns 404 for %s /listings/:id%s after deletion', async (method, suffix) => {
    const seller = await createResident();
    const listing = await createListing(seller);
    await seller.client.delete(`/listings/${listing.id}`);

    const response = await seller.client[method](`/listings/${listing.id}${suffix}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/mark-sold'],
    ['post', '/relist'],
  ])('returns 403 for %s /listings/:id%s by another resident', async (method, suffix) => {
    const listing = await createListing(await createResident());
    const neighbor = await createResident();

    const response = await neighbor.client[method](`/listings/${listing.id}${suffix}`);

    expect(response.status).toBe(403);
  });
});

describe('offboarding', () => {
  it('removeUserListings leaves only the listings of other sellers', async () => {
    const seller = await createResident();
    const neighbor = await createResident();
    await createListing(seller, { title: 'Lamp' });
    await createListing(neighbor, { title: 'Bike' });

    await removeUserListings(getContext().pool, seller.id);

    expect(await listTitles(neighbor)).toEqual(['Bike']);
  });

  it('eraseListingData leaves none of the content', async () => {
    const seller = await createResident();
    await createListing(seller, { photoIds: [(await createUpload(seller)).id] });

    await eraseListingData(getContext().pool, seller.id);

    expect(await queryRows(getContext().pool, 'SELECT title, description, photo_ids FROM listings')).toEqual([
      { title: 'Removed listing', description: '', photoIds: [] },
    ]);
  });
});
