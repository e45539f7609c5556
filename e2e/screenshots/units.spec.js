import { fillField, getText, openScreen, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { chooseCsvFile } from '../support/csvFiles.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('unit list', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'Units');
  await captureScreen(page, 'units/list', { readyText: 'Unit 2A' });
  await getText(page, 'Unit 2A').click();
  await captureScreen(page, 'units/form-occupied', { readyText: 'Lives here' });
  await pressButton(page, 'Back');
  await getText(page, 'Unit 2B').click();
  await pressButton(page, 'Delete unit');
  await captureScreen(page, 'units/form-delete', { readyText: 'Keep unit' });
});

testListStates({
  name: 'units/list',
  personKey: 'dana',
  pathname: '/units',
  emptyText: 'No units yet',
  emptyFields: { counts: { total: 0, floors: 0, occupied: 0 } },
  openList: (page) => openScreen(page, 'Units'),
});

test('unit generation', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'GenerateUnits');
  await fillField(page, 'Top floor', '25');
  await fillField(page, 'Units a floor', '12');
  await captureScreen(page, 'units/generate', { readyText: 'Add 300 units', includeNarrow: true });
  await fillField(page, 'First floor', '30');
  await pressButton(page, 'Add units');
  await captureScreen(page, 'units/generate-invalid', { readyText: 'Enter 30 or higher.' });
});

test('unit import', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'ImportUnits');
  await captureScreen(page, 'units/import', { readyText: 'Choose a file' });
  await chooseCsvFile(page, 'Choose a file', Buffer.from('Unit,Floor\nCafé,1', 'latin1'));
  await captureScreen(page, 'units/import-unreadable', { readyText: 'Choose another file' });
  await chooseCsvFile(page, 'Change', 'Unit,Floor\n2A,2\nPH1,top\n,15\nPH3,15\nPH3,16');
  await captureScreen(page, 'units/import-errors', { readyText: 'Row 3', includeNarrow: true });
  await chooseCsvFile(page, 'Change', 'Unit,Floor\n2A,2\n1A,1\n1B,1\nPH1,15\nPH2,15\nPH3,15');
  await captureScreen(page, 'units/import-preview', { readyText: 'Import 5 units' });
});
