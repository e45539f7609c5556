import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('sign in', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'auth/sign-in', { readyText: 'Welcome home', includeNarrow: true });
});
