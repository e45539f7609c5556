import { fillField, getText, pressButton, pressTab, signIn } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const NAME = 'Alex Rivera';
const CREDENTIALS = { email: 'alex@example.com', password: 'a long enough password' };

async function signUp(page) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Full name', NAME);
  await fillField(page, 'Unit number', 'apt 6-a');
  await fillField(page, 'Email', CREDENTIALS.email);
  await fillField(page, 'Password', CREDENTIALS.password);
  await pressButton(page, 'Create account');
  await getText(page, 'Waiting for approval').waitFor();
}

async function openConsoleRow(page, title) {
  await pressTab(page, 'More');
  await getText(page, 'Manager console').click();
  await getText(page, title).click();
}

test('check 1: a pending account waits until a manager approves it', async ({ openApp }) => {
  await signUp(await openApp());
  const residentPage = await openApp();
  await signIn(residentPage, CREDENTIALS);
  await expect(getText(residentPage, 'Waiting for approval')).toBeVisible();

  const managerPage = await openApp('dana');
  await openConsoleRow(managerPage, 'Approvals');
  await pressButton(managerPage, `Approve ${NAME}`);

  await expect(getText(residentPage, 'Hello, Alex')).toBeVisible();
});

test('an invited staff member signs in with the code that the manager sees', async ({ openApp }) => {
  const managerPage = await openApp('dana');
  await openConsoleRow(managerPage, 'Invite staff');
  await fillField(managerPage, 'Full name', NAME);
  await fillField(managerPage, 'Email', CREDENTIALS.email);
  await pressButton(managerPage, 'Create invitation');
  const code = await getText(managerPage, /^[A-Z\d]{4}-[A-Z\d]{4}$/).textContent();

  const staffPage = await openApp();
  await pressButton(staffPage, 'Use a one-time code');
  await fillField(staffPage, 'Email', CREDENTIALS.email);
  await fillField(staffPage, 'One-time code', code);
  await fillField(staffPage, 'New password', CREDENTIALS.password);
  await pressButton(staffPage, 'Save and sign in');

  await expect(getText(staffPage, 'The Alder · Staff')).toBeVisible();
});

test('suspension signs the resident out at once', async ({ openApp }) => {
  const residentPage = await openApp('maya');
  const managerPage = await openApp('dana');
  await openConsoleRow(managerPage, 'People');
  await getText(managerPage, 'Maya Chen').click();

  await getText(managerPage, 'Suspend').click();
  await pressButton(managerPage, 'Suspend account');

  await expect(getText(residentPage, 'Your account is suspended. Please contact management.')).toBeVisible();
});
