import { fillField, getText, openScreen, pressButton, pressTab, setOffline } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { failRequests } from '../support/responses.js';

test('marketplace', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Marketplace');
  await captureScreen(page, 'listings/grid', { readyText: 'Velvet armchair', includeNarrow: true });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'listings/grid-end', { readyText: 'Folding step stool' });
  await pressTab(page, 'My listings');
  await captureScreen(page, 'listings/grid-mine', { readyText: 'Oak bookshelf' });
  await fillField(page, 'Search listings', 'piano');
  await captureScreen(page, 'listings/grid-no-matches', { readyText: 'No matches' });
});

testListStates({
  name: 'listings/grid',
  personKey: 'maya',
  pathname: '/listings',
  emptyText: 'Nothing for sale yet',
  openList: (page) => pressTab(page, 'Marketplace'),
});

test('listing of a neighbor', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'Marketplace');
  await getText(page, 'Velvet armchair').click();
  await captureScreen(page, 'listings/listing', { readyText: 'Message seller', includeNarrow: true });
  await pressButton(page, 'Open photo 3 of 3');
  await captureScreen(page, 'listings/viewer', { readyText: '3 of 3' });
  await pressButton(page, 'Close');
  await setOffline(page, true);
  await captureScreen(page, 'listings/listing-offline', { readyText: 'Offline' });
  await pressButton(page, 'Listing options');
  await captureScreen(page, 'listings/menu', { readyText: 'Report listing' });
});

test('own listing', async ({ openApp }) => {
  const page = await openApp('sam');
  await pressTab(page, 'Marketplace');
  await getText(page, 'Velvet armchair').click();
  await captureScreen(page, 'listings/listing-own', { readyText: 'Mark as sold' });
  await pressButton(page, 'Listing options');
  await pressButton(page, 'Edit listing');
  await captureScreen(page, 'listings/form-edit', { readyText: 'Save changes' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Mark as sold');
  await pressButton(page, 'Yes, it is sold');
  await captureScreen(page, 'listings/listing-own-sold', { readyText: 'List again' });
});

test('listing with no photo', async ({ openApp, backend }) => {
  await backend.requestAs('sam', 'PATCH /me', { name: LONG_NAME });
  const { id } = await backend.requestAs('sam', 'POST /listings', {
    title: 'Mid-century extendable walnut dining table with six matching upholstered chairs',
    priceCents: 999_950,
    condition: 'like_new',
  });
  const page = await openApp('dana');
  await openScreen(page, 'Listing', { id });
  await captureScreen(page, 'listings/listing-long', { readyText: 'Message seller', includeNarrow: true });
  await pressButton(page, 'Listing options');
  await pressButton(page, 'Hide listing');
  await pressButton(page, 'Yes, hide it');
  await captureScreen(page, 'listings/listing-under-review', { readyText: 'Messages are paused.' });
});

test('sold listing', async ({ openApp, backend }) => {
  const { items } = await backend.requestAs('maya', 'GET /listings?filter=mine&search=bookshelf');
  const page = await openApp('sam');
  await openScreen(page, 'Listing', { id: items[0].id });
  await captureScreen(page, 'listings/listing-sold', { readyText: 'This item has been sold.' });
});

test('listing form', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'ListingForm');
  await captureScreen(page, 'listings/form', { readyText: 'Publish listing', includeNarrow: true });
  await fillField(page, 'Price', '$12,000');
  await pressButton(page, 'Publish listing');
  await captureScreen(page, 'listings/form-invalid', { readyText: 'The price can be at most $10,000.' });
  await failRequests(page, '/listings');
  await fillField(page, 'Title', 'Standing desk');
  await fillField(page, 'Price', '120');
  await pressButton(page, 'Publish listing');
  await captureScreen(page, 'listings/form-failed', { readyText: 'Try again' });
});
