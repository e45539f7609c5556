import { getText, openScreen, pressButton, pressTab, setOffline } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('More for a resident', async ({ openApp }) => {
  const page = await openApp('maya');
  await pressTab(page, 'More');
  await captureScreen(page, 'more/resident', { readyText: 'My home' });
  await getText(page, 'Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more/resident-scrolled', { readyText: 'Sign out' });
});

test('More for staff, offline and with a long name', async ({ openApp, backend }) => {
  await backend.requestAs('luis', 'PATCH /me', { name: LONG_NAME });
  const page = await openApp('luis');
  await pressTab(page, 'More');
  await captureScreen(page, 'more/staff', { readyText: 'Front desk', includeNarrow: true });
  await setOffline(page, true);
  await captureScreen(page, 'more/staff-offline', { readyText: 'Offline' });
});

test('More and the console for a manager', async ({ openApp }) => {
  const page = await openApp('dana');
  await pressTab(page, 'More');
  await captureScreen(page, 'more/manager', { readyText: '3 waiting' });
  await getText(page, 'Manager console').click();
  await captureScreen(page, 'more/console', { readyText: 'To approve', includeNarrow: true });
  await getText(page, 'Audit log').scrollIntoViewIfNeeded();
  await captureScreen(page, 'more/console-scrolled', { readyText: 'Audit log' });
});

test('profile form', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'EditProfile');
  await captureScreen(page, 'more/edit-profile', { readyText: 'Show my unit', includeNarrow: true });
});

test('password form', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Password');
  await captureScreen(page, 'more/password', { readyText: 'Save password' });
  await pressButton(page, 'Save password');
  await captureScreen(page, 'more/password-invalid', { readyText: 'Enter your current password.' });
});

test('notification settings', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'NotificationSettings');
  await page.getByRole('switch', { name: 'Community' }).click();
  await captureScreen(page, 'more/notification-settings', {
    readyText: 'Alert me about',
    includeNarrow: true,
  });
});
