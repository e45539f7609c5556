import { fillField, getText, openScreen, pressButton, pressTab } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

function openVendors(page) {
  return openScreen(page, 'Tabs', { screen: 'Services', params: { screen: 'Vendors' } });
}

test('vendors for a resident', async ({ openApp }) => {
  const page = await openApp('maya');
  await openVendors(page);
  await captureScreen(page, 'vendors/list', { readyText: 'Crisp Laundry', includeNarrow: true });
  await pressTab(page, 'Food & drink');
  await captureScreen(page, 'vendors/list-category', { readyText: 'Trattoria Lucia' });
  await getText(page, 'Juniper Coffee & Bakery').click();
  await captureScreen(page, 'vendors/detail', { readyText: 'ALDER15' });
});

testListStates({
  name: 'vendors/list',
  personKey: 'dana',
  pathname: '/vendors',
  emptyText: 'No vendors yet',
  emptyFields: { categories: [] },
  openList: openVendors,
});

test('vendors for a manager', async ({ openApp }) => {
  const page = await openApp('dana');
  await openVendors(page);
  await getText(page, 'Crisp Laundry').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'vendors/manager-list', { readyText: 'Hidden' });
  await getText(page, 'Fern & Fir').click();
  await captureScreen(page, 'vendors/manager-detail', { readyText: 'Hidden from residents' });
  await pressButton(page, 'Edit vendor');
  await captureScreen(page, 'vendors/form-edit', { readyText: 'Save changes', includeNarrow: true });
});

test('vendor form', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'VendorForm');
  await captureScreen(page, 'vendors/form', { readyText: 'Save vendor' });
  await fillField(page, 'Contact', 'ask at the desk');
  await pressButton(page, 'Save vendor');
  await captureScreen(page, 'vendors/form-invalid', { readyText: 'Enter the vendor’s name.' });
  await fillField(page, 'Name', LONG_NAME);
  await page.getByRole('radio', { name: 'Home services' }).click();
  await fillField(page, 'Deal', '10% off labor on weekdays');
  await fillField(page, 'Promo code', 'WELCOME-HOME-ALDER-2027');
  await fillField(page, 'Contact', '(212) 555-0167');
  await pressButton(page, 'Save vendor');
  await captureScreen(page, 'vendors/detail-long-name', { readyText: 'Call', includeNarrow: true });
});

test('unavailable vendor', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Vendor', { id: crypto.randomUUID() });
  await captureScreen(page, 'vendors/detail-unavailable', { readyText: 'This vendor is no longer listed.' });
});
