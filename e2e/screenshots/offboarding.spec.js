import { DEMO_PASSWORD } from '@fanlight/dev/seed/demoPeople.js';
import { fillField, openScreen, pressButton } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('move-out', async ({ openApp, backend }) => {
  const { id } = await backend.requestAs('maya', 'GET /me');
  const page = await openApp('dana');
  await openScreen(page, 'MoveOut', { id });
  await captureScreen(page, 'offboarding/move-out', { readyText: 'Leaves unit 12B', includeNarrow: true });
  await pressButton(page, 'Move out');
  await captureScreen(page, 'offboarding/move-out-confirmation', { readyText: 'Yes, move out' });
  await pressButton(page, 'Yes, move out');
  await captureScreen(page, 'offboarding/move-out-done', { readyText: 'Maya Chen has moved out' });
});

test('move-out with nothing to cancel', async ({ openApp, backend }) => {
  const { items } = await backend.requestAs('dana', 'GET /users?status=pending&search=Noah');
  await backend.requestAs('dana', `POST /users/${items[0].id}/approve`);
  await backend.requestAs('noah', 'PATCH /me', { name: LONG_NAME });
  const page = await openApp('dana');
  await openScreen(page, 'MoveOut', { id: items[0].id });
  await captureScreen(page, 'offboarding/move-out-no-records', { readyText: 'Leaves unit 4A' });
});

test('move-out of an unknown account', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'MoveOut', { id: crypto.randomUUID() });
  await captureScreen(page, 'offboarding/move-out-unavailable', {
    readyText: 'This account no longer exists.',
  });
});

for (const [personKey, status] of [
  ['maya', 'active'],
  ['noah', 'pending'],
]) {
  test(`deletion of an account that is ${status}`, async ({ openApp }) => {
    const page = await openApp(personKey);
    const name = `offboarding/delete-${status}`;
    await openScreen(page, 'DeleteAccount');
    await captureScreen(page, name, { readyText: 'Your details are erased' });
    await fillField(page, 'Password', 'not the password');
    await pressButton(page, 'Delete my account');
    await captureScreen(page, `${name}-invalid`, { readyText: 'That is not your password.' });
    await fillField(page, 'Password', DEMO_PASSWORD);
    await pressButton(page, 'Delete my account');
    await captureScreen(page, `${name}-done`, { readyText: 'Your account has been deleted.' });
  });
}
