import { fillField, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('a resident follows a package from logging to collection', async ({ openApp }) => {
  const [residentPage, staffPage] = [await openApp('amara'), await openApp('luis')];

  await pressButton(staffPage, 'Packages');
  await pressButton(staffPage, 'Log a package');
  await pressButton(staffPage, 'Unit: Choose a unit');
  await fillField(staffPage, 'Unit or resident', 'amara');
  await expect(getText(staffPage, 'Unit 2A')).toBeHidden();
  await getText(staffPage, 'Unit 5B').click();
  await staffPage.getByRole('radio', { name: 'DHL' }).click();
  await pressButton(staffPage, 'Log and notify');
  await pressButton(staffPage, 'Done');

  await getText(residentPage, 'DHL package').click();
  await expect(getText(residentPage, 'At the front desk')).toBeVisible();

  await pressButton(staffPage, 'Hand over DHL package for 5B');
  await pressButton(staffPage, 'Amara Diallo');

  await expect(getText(residentPage, 'Collected by Amara Diallo')).toBeVisible();
});
