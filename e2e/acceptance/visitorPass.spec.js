import { fillField, getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('check 4: a pass that staff check in by its code can no longer be edited', async ({
  openApp,
  backend,
}) => {
  const residentPage = await openApp('maya');
  await pressButton(residentPage, 'Add visitor');
  await fillField(residentPage, 'Name', 'Alex Rivera');
  await pressButton(residentPage, 'Create pass');
  const passCode = (await getText(residentPage, /^\d{3} \d{3}$/).innerText()).replace(' ', '');
  await expect(getButton(residentPage, 'Edit')).toBeVisible();

  const staffPage = await openApp('luis');
  await pressButton(staffPage, 'Visitor desk');
  await expect(getText(staffPage, 'Ana Sousa')).toBeVisible();
  await fillField(staffPage, 'Code, name or unit', passCode);
  await expect(getText(staffPage, 'Ana Sousa')).toBeHidden();
  await pressButton(staffPage, 'Check in Alex Rivera');

  await expect(getText(residentPage, 'Checked in').first()).toBeVisible();
  await expect(getButton(residentPage, 'Edit')).toBeHidden();
  const { items } = await backend.requestAs('luis', `GET /visitors/desk?search=${passCode}`);
  expect(items).toMatchObject([{ name: 'Alex Rivera', status: 'checked_in' }]);
});
