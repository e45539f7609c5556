import { fillField, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

async function checkInWalkIn(staffPage, name) {
  await pressButton(staffPage, 'Visitor desk');
  await pressButton(staffPage, 'Add walk-in');
  await fillField(staffPage, 'Name', name);
  await pressButton(staffPage, 'Visiting: Choose a unit');
  await fillField(staffPage, 'Unit or resident', 'amara');
  await expect(getText(staffPage, 'Unit 2A')).toBeHidden();
  await getText(staffPage, 'Unit 5B').click();
  await pressButton(staffPage, 'Check in');
}

test('a resident is told when the check-in of a walk-in is undone', async ({ openApp }) => {
  const residentPage = await openApp('amara');
  await pressTab(residentPage, 'More');
  await getText(residentPage, 'Notifications').click();
  const staffPage = await openApp('luis');
  await checkInWalkIn(staffPage, 'Alex Rivera');
  await getText(residentPage, 'Alex Rivera has arrived').waitFor();

  await pressTab(staffPage, 'Checked in');
  await pressButton(staffPage, 'Undo check-in of Alex Rivera');
  await pressButton(staffPage, 'Undo check-in');

  await expect(getText(residentPage, 'Alex Rivera has not arrived')).toBeVisible();
});
