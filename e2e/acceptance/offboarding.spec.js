import { DEMO_PASSWORD } from '@fanlight/dev/seed/demoPeople.js';
import { fillField, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('a move-out signs the resident out at once', async ({ openApp }) => {
  const residentPage = await openApp('maya');
  const managerPage = await openApp('dana');
  await pressButton(managerPage, 'Console');
  await getText(managerPage, 'People').click();
  await getText(managerPage, 'Maya Chen').click();
  await getText(managerPage, 'Move out').click();

  await pressButton(managerPage, 'Move out');
  await pressButton(managerPage, 'Yes, move out');

  await expect(getText(residentPage, 'Welcome home')).toBeVisible();
});

test('deleting an account says so on both of its phones', async ({ openApp }) => {
  const firstPage = await openApp('maya');
  const secondPage = await openApp('maya');
  await pressTab(firstPage, 'More');
  await pressButton(firstPage, 'Delete my account');

  await fillField(firstPage, 'Password', DEMO_PASSWORD);
  await pressButton(firstPage, 'Delete my account');

  await expect(getText(firstPage, 'Your account has been deleted.')).toBeVisible();
  await expect(getText(secondPage, 'Your account has been deleted.')).toBeVisible();
});
