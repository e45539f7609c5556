import { fillField, getText, openScreen, pressButton } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { failRequests } from '../support/responses.js';

test('updates of a resident', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Updates');
  await captureScreen(page, 'updates/list', { readyText: 'Pinned', includeNarrow: true });
  await getText(page, 'New bike racks on P1').click();
  await captureScreen(page, 'updates/detail-photo', { readyText: 'Dana Whitfield' });
  await pressButton(page, 'Back');
  await getText(page, 'Window cleaning next week').click();
  await captureScreen(page, 'updates/detail', { readyText: 'Dana Whitfield' });
  await openScreen(page, 'Update', { id: crypto.randomUUID() });
  await captureScreen(page, 'updates/unavailable', { readyText: 'This update is no longer available.' });
});

test('updates with notifications denied', async ({ openApp, backend }) => {
  await backend.requestAs('dana', 'POST /updates', {
    title: `Welcome ${LONG_NAME}`,
    body: 'Our new concierge.',
  });
  const page = await openApp('maya', { previewFlags: ['notificationsDenied'] });
  await openScreen(page, 'Updates');
  await captureScreen(page, 'updates/list-denied', { readyText: 'Pinned' });
});

test('updates of a manager', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'Updates');
  await captureScreen(page, 'updates/manager-list', { readyText: 'Pinned' });
  await getText(page, 'Water off on floors 10–14').click();
  await captureScreen(page, 'updates/manager-detail', { readyText: 'Unpin', includeNarrow: true });
  await pressButton(page, 'Delete update');
  await captureScreen(page, 'updates/manager-delete', { readyText: 'Keep update' });
  await pressButton(page, 'Keep update');
  await pressButton(page, 'Edit update');
  await captureScreen(page, 'updates/form-edit', { readyText: 'Save changes' });
});

test('update form', async ({ openApp }) => {
  const page = await openApp('dana');
  await pressButton(page, 'Post update');
  await captureScreen(page, 'updates/form', { readyText: 'Post to everyone' });
  await pressButton(page, 'Post to everyone');
  await captureScreen(page, 'updates/form-invalid', { readyText: 'Enter a title.' });
  await failRequests(page, '/updates');
  await fillField(page, 'Title', 'Fire alarm test');
  await fillField(page, 'Message', 'The alarms will sound for a few minutes at 11 AM on Tuesday.');
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await captureScreen(page, 'updates/form-urgent', { readyText: 'Post to everyone', includeNarrow: true });
  await pressButton(page, 'Post to everyone');
  await captureScreen(page, 'updates/form-failed', { readyText: 'Try again' });
});

testListStates({
  name: 'updates/list',
  personKey: 'dana',
  pathname: '/updates',
  emptyText: 'No updates yet',
  openList: (page) => openScreen(page, 'Updates'),
});
