import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { waitUntilIdle } from '../../../test/idleApp';
import { buildListing } from '../../../test/listingFixtures';
import { fillField, openScreen, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { RESIDENT } from '../../../test/userFixtures';

const LISTING = buildListing();
const OWN_LISTING = buildListing({ seller: RESIDENT });

function renderListing(listing, routes) {
  return renderApp({
    screenName: 'Listing',
    params: { id: listing.id },
    routes: { 'GET /listings/listing-1': listing, ...routes },
  });
}

describe('MarketplaceScreen', () => {
  function renderMarketplace(response) {
    return renderApp({
      screenName: 'Tabs',
      params: { screen: 'Marketplace' },
      routes: { 'GET /listings': response },
    });
  }

  it('shows a price of 0 as Free', async () => {
    await renderMarketplace(buildPage([buildListing({ priceCents: 0 })]));

    expect(await screen.findByRole('button', { name: /Velvet armchair/ })).toHaveTextContent(/^Free/);
  });

  it.each([
    ['Sold', { status: 'sold' }],
    ['Under review', { hidden: true }],
  ])('labels a tile as %s', async (expectedLabel, overrides) => {
    await renderMarketplace(buildPage([buildListing(overrides)]));

    expect(await screen.findByText(expectedLabel)).toBeVisible();
  });

  it('lists the chosen filter', async () => {
    await renderMarketplace(({ query }) => buildPage(query.filter === 'mine' ? [] : [LISTING]));

    fireEvent.press(await screen.findByRole('tab', { name: 'My listings' }));

    expect(await screen.findByText('You have no listings')).toBeVisible();
  });

  it('says when a search matches nothing', async () => {
    await renderMarketplace(({ query }) => buildPage(query.search === 'piano' ? [] : [LISTING]));

    await fillField('Search listings', 'piano');

    expect(await screen.findByText('Nothing here matches “piano”.')).toBeVisible();
  });
});

describe('ListingScreen', () => {
  it('starts a conversation about the listing', async () => {
    const { backend } = await renderListing(LISTING, { 'POST /conversations': { id: 'conversation-1' } });

    await pressButton('Message seller');

    expect((await waitForRequest(backend, 'POST /conversations')).body).toEqual({ listingId: 'listing-1' });
  });

  it('has no Message seller button once sold', async () => {
    await renderListing(buildListing({ status: 'sold' }));

    await screen.findByText('This item has been sold.');
    expect(screen.queryByText('Message seller')).toBeNull();
  });

  it('shows a sale that happened while another screen covered it', async () => {
    const { backend } = await renderListing(LISTING);
    await screen.findByText('Message seller');
    await waitUntilIdle();
    openScreen('PostForm');
    backend.setRoute('GET /listings/listing-1', buildListing({ status: 'sold' }));

    await pressButton('Back');

    expect(await screen.findByText('This item has been sold.')).toBeVisible();
  });

  it('shows a sale after Message seller is refused', async () => {
    const refusal = buildErrorResponse(409, { code: 'listing_sold', message: 'Already sold.' });
    const { backend } = await renderListing(LISTING, { 'POST /conversations': refusal });
    await screen.findByText('Message seller');
    backend.setRoute('GET /listings/listing-1', buildListing({ status: 'sold' }));

    await pressButton('Message seller');

    expect(await screen.findByText('This item has been sold.')).toBeVisible();
  });

  it('opens the viewer at the pressed photo', async () => {
    await renderListing(buildListing({ photoUrls: ['/uploads/1/full', '/uploads/2/full'] }));

    await pressButton('Open photo 2 of 2');

    expect(await screen.findByText('2 of 2')).toBeVisible();
  });

  it('offers to relist after the seller marks it sold', async () => {
    const soldListing = { ...OWN_LISTING, status: 'sold' };
    const { backend } = await renderListing(OWN_LISTING, {
      'POST /listings/listing-1/mark-sold': soldListing,
    });
    await pressButton('Mark as sold');
    backend.setRoute('GET /listings/listing-1', soldListing);

    await pressButton('Yes, it is sold');

    expect(await screen.findByText('List again')).toBeVisible();
  });

  it('relists a sold listing', async () => {
    await renderListing(
      { ...OWN_LISTING, status: 'sold' },
      { 'POST /listings/listing-1/relist': OWN_LISTING },
    );

    await pressButton('List again');

    expect(await screen.findByText('Back in the marketplace')).toBeOnTheScreen();
  });

  it('closes after the user blocks the seller', async () => {
    await renderListing(LISTING, { [`PUT /blocks/${LISTING.seller.id}`]: {} });

    await pressButton('Listing options');
    await pressButton('Block Sam Okafor');
    await pressButton('Block');

    await screen.findByText('Sam Okafor is blocked');
    expect(screen.queryByText('Velvet armchair')).toBeNull();
  });

  it('closes after the seller deletes it', async () => {
    await renderListing(OWN_LISTING, { 'DELETE /listings/listing-1': {} });

    await pressButton('Listing options');
    await pressButton('Delete listing');
    await pressButton('Yes, delete it');

    await screen.findByText('Listing deleted');
    expect(screen.queryByText('Velvet armchair')).toBeNull();
  });
});

describe('ListingFormScreen', () => {
  async function submitNewListing({ price, response = OWN_LISTING }) {
    const routes = { 'POST /listings': response, 'GET /listings/listing-1': OWN_LISTING };
    const app = await renderApp({ screenName: 'ListingForm', routes });
    await fillField('Title', 'Velvet armchair');
    await fillField('Price', price);
    await pressButton('Publish listing');
    return app;
  }

  it.each([
    ['0', 0],
    ['12,50', 1250],
    ['$1,200', 120_000],
  ])('sends the price %s as %i cents', async (price, expectedCents) => {
    const { backend } = await submitNewListing({ price });

    expect((await waitForRequest(backend, 'POST /listings')).body.priceCents).toBe(expectedCents);
  });

  it.each([
    ['', 'Enter a price, or 0 to give it away.'],
    ['10000.01', 'The price can be at most $10,000.'],
  ])('refuses the price "%s"', async (price, expectedMessage) => {
    await submitNewListing({ price });

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('keeps the typed price after a failed save', async () => {
    const response = buildErrorResponse(500, { code: 'internal_error', message: 'Something went wrong.' });

    await submitNewListing({ price: '12,50', response });

    await screen.findByText('Something went wrong.');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('12,50');
  });

  it('sends the stored values that an edit leaves unchanged', async () => {
    const listing = {
      ...OWN_LISTING,
      priceCents: 1250,
      photoIds: ['photo-1'],
      thumbnailUrls: ['/uploads/1/thumbnail'],
    };
    const { backend } = await renderListing(listing, { 'PATCH /listings/listing-1': listing });
    await pressButton('Listing options');
    await pressButton('Edit listing');

    await fillField('Title', 'Green armchair');
    await pressButton('Save changes');

    const { body } = await waitForRequest(backend, 'PATCH /listings/listing-1');
    expect(body).toMatchObject({ title: 'Green armchair', priceCents: 1250, photoIds: ['photo-1'] });
  });
});
