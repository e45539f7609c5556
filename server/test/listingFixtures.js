import { getSuccessBody } from './testServer.js';

export function buildListingInput(overrides) {
  return {
    title: 'Velvet armchair',
    priceCents: 12_000,
    condition: 'like_new',
    description: 'Forest green, with walnut legs.',
    ...overrides,
  };
}

export function createListing(seller, overrides) {
  return getSuccessBody(seller.client.post('/listings', buildListingInput(overrides)));
}
