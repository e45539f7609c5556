import { NEIGHBOR } from './postFixtures';

export function buildListing({ seller = NEIGHBOR, ...overrides } = {}) {
  return {
    id: 'listing-1',
    sellerId: seller.id,
    seller,
    title: 'Velvet armchair',
    description: 'Forest green, with walnut legs.',
    priceCents: 12_000,
    condition: 'like_new',
    photoIds: [],
    photoUrls: [],
    thumbnailUrls: [],
    status: 'active',
    hidden: false,
    createdAt: '2027-01-04T17:00:00.000Z',
    ...overrides,
  };
}
