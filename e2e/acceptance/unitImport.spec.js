import { getText, pressButton } from '../support/actions.js';
import { chooseCsvFile } from '../support/csvFiles.js';
import { expect, test } from '../support/fixtures.js';

const SPREADSHEET_EXPORT = '\ufeffThe Alder;;\r\n\r\nFloor;Notes;UNIT\r\n0;Garden;007\r\n1;;1E2\r\n2;;2A\r\n';

test('a manager imports the new units of a spreadsheet export', async ({ openApp }) => {
  const page = await openApp('dana');
  await pressButton(page, 'Console');
  await getText(page, 'Units').click();
  await getText(page, 'Import units').click();

  await chooseCsvFile(page, 'Choose a file', SPREADSHEET_EXPORT);
  await expect(getText(page, 'Already here · 1')).toBeVisible();
  await pressButton(page, 'Import 2 units');

  await expect(getText(page, '54 units on 15 floors')).toBeVisible();
  await expect(getText(page, 'Unit 007')).toBeVisible();
});
