import { DEMO_PASSWORD } from '@fanlight/dev/seed/demoPeople.js';
import { fillField, pressButton, setOffline } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { stallRequests } from '../support/responses.js';

test('sign in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'auth/sign-in', { readyText: 'Sign in to The Alder.', includeNarrow: true });
  await fillField(page, 'Email', 'maya@example.com');
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in-refused', { readyText: 'That email and password do not match.' });
  await stallRequests(page, '/auth/login');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'auth/sign-in-busy', { readyText: 'Sign in' });
});

test('sign up', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'auth/sign-up', { readyText: 'Create your account', includeNarrow: true });
  await fillField(page, 'Full name', 'Alex Rivera');
  await fillField(page, 'Unit number', '41Z');
  await fillField(page, 'Email', 'alex@example.com');
  await fillField(page, 'Password', DEMO_PASSWORD);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth/sign-up-unknown-unit', {
    readyText: 'We could not find that unit. Enter it as it appears on your door.',
  });
  await setOffline(page, true);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth/sign-up-offline', { readyText: 'Try again' });
});

test('one-time code', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth/enter-code', { readyText: 'Call the desk', includeNarrow: true });
});

test('waiting for approval', async ({ openApp, backend }) => {
  const page = await openApp('noah');
  await captureScreen(page, 'auth/waiting', { readyText: 'Waiting for approval', includeNarrow: true });
  const { items } = await backend.requestAs('dana', 'GET /users?search=noah');
  await backend.requestAs('dana', `POST /users/${items[0].id}/reject`);
  await captureScreen(page, 'auth/rejected', { readyText: 'Sign up again', includeNarrow: true });
});
