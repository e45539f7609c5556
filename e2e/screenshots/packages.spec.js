import { fillField, getText, openScreen, pressButton, pressTab } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('desk packages', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'Packages');
  await captureScreen(page, 'packages/desk', { readyText: '12B · UPS', includeNarrow: true });
  await getText(page, '9D · Amazon').click();
  await captureScreen(page, 'packages/detail-staff', { readyText: 'Remove package' });
  await pressButton(page, 'Hand over Amazon package for 9D');
  await captureScreen(page, 'packages/collector-choice', { readyText: 'Someone else' });
  await pressButton(page, 'Someone else');
  await captureScreen(page, 'packages/collector-form', {
    readyText: 'Mark as collected',
    includeNarrow: true,
  });
  await fillField(page, 'Collected by', LONG_NAME);
  await pressButton(page, 'Mark as collected');
  await captureScreen(page, 'packages/detail-collected', { readyText: 'Undo handover', includeNarrow: true });
  await pressButton(page, 'Back');
  await pressTab(page, 'Collected');
  await captureScreen(page, 'packages/desk-collected', { readyText: '2A · Pharmacy' });
});

test('package form', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'PackageForm');
  await pressButton(page, 'Log and notify');
  await captureScreen(page, 'packages/form-invalid', { readyText: 'Choose who delivered it.' });
  await pressButton(page, 'Unit: Choose a unit');
  await getText(page, 'Unit 2A').click();
  await page.getByRole('radio', { name: 'FedEx' }).click();
  await captureScreen(page, 'packages/form', { readyText: 'Log and notify' });
  await pressButton(page, 'Log and notify');
  await captureScreen(page, 'packages/form-next', { readyText: 'Done', includeNarrow: true });
});

test('resident packages', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Packages');
  await captureScreen(page, 'packages/resident', { readyText: '1 package to collect' });
  await getText(page, 'UPS package').click();
  await captureScreen(page, 'packages/detail-resident', { readyText: 'At the front desk' });
  await openScreen(page, 'Package', { id: crypto.randomUUID() });
  await captureScreen(page, 'packages/unavailable', { readyText: 'This package is no longer listed.' });
});

testListStates({
  name: 'packages/list',
  personKey: 'luis',
  pathname: '/packages',
  emptyText: 'No packages waiting',
  openList: (page) => openScreen(page, 'Packages'),
});
