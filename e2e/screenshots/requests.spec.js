import { fillField, getText, openScreen, pressButton, pressTab, setOffline } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { addPhotos } from '../support/photos.js';

const TAP_DESCRIPTION = 'The kitchen tap leaks at the base and water pools in the cabinet below.';

function openRequests(page) {
  return openScreen(page, 'Tabs', { screen: 'Services', params: { screen: 'Requests' } });
}

async function openRequest(page, number) {
  await openRequests(page);
  await page.getByRole('button', { name: `#${number}` }).click();
}

test('resident request list', async ({ openApp }) => {
  const page = await openApp('maya');
  await openRequests(page);
  await captureScreen(page, 'requests/list', { readyText: 'Past', includeNarrow: true });
});

testListStates({
  name: 'requests/list',
  personKey: 'maya',
  pathname: '/requests',
  emptyText: 'Nothing to fix',
  openList: openRequests,
});
testListStates({
  name: 'requests/queue',
  personKey: 'luis',
  pathname: '/requests',
  emptyText: 'All caught up',
  openList: openRequests,
});

test('request in progress', async ({ openApp }) => {
  const page = await openApp('maya');
  await openRequest(page, 1005);
  await captureScreen(page, 'requests/detail', { readyText: 'Timeline' });
  await fillField(page, 'Add a comment', 'Thank you. I am home all afternoon.');
  await pressButton(page, 'Send');
  await captureScreen(page, 'requests/detail-comments', { readyText: 'Maya Chen' });
  await pressButton(page, 'Open photo 1 of 2');
  await captureScreen(page, 'requests/detail-photo', { readyText: '1 of 2' });
});

test('submitted request', async ({ openApp }) => {
  const page = await openApp('maya');
  await openRequest(page, 1008);
  await captureScreen(page, 'requests/detail-submitted', { readyText: 'Timeline' });
  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'requests/detail-cancel', { readyText: 'Keep request' });
});

test('unavailable request', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Request', { id: crypto.randomUUID() });
  await captureScreen(page, 'requests/detail-unavailable', {
    readyText: 'This request is no longer available.',
  });
});

test('request form', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'RequestForm');
  await captureScreen(page, 'requests/form', { readyText: 'Send request', includeNarrow: true });
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await pressButton(page, 'Send request');
  await captureScreen(page, 'requests/form-urgent-invalid', { readyText: 'Describe the problem.' });
});

test('unsent request', async ({ openApp }) => {
  const page = await openApp('maya');
  const error = { code: 'rate_limited', message: 'Too many attempts. Please try again in a minute.' };
  await openRequests(page);
  await pressButton(page, 'New request');
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Other' }).click();
  await fillField(page, 'Description', 'The bedroom window does not close all the way.');
  await pressButton(page, 'Send request');
  await captureScreen(page, 'requests/list-pending', { readyText: 'Pending' });
  await page.route('**/requests', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 429, json: { error } }) : route.continue(),
  );
  await setOffline(page, false);
  await captureScreen(page, 'requests/list-failed', { readyText: 'Retry' });
});

test('request queue', async ({ openApp }) => {
  const page = await openApp('luis');
  await openRequests(page);
  await captureScreen(page, 'requests/queue', { readyText: TAP_DESCRIPTION, includeNarrow: true });
  await pressTab(page, 'Completed');
  await captureScreen(page, 'requests/queue-completed', { readyText: 'Recently closed' });
  await pressButton(page, 'New request');
  await captureScreen(page, 'requests/staff-form', { readyText: 'Send request' });
  await pressButton(page, 'Resident: Choose a resident');
  await getText(page, 'Amara Diallo').click();
  await addPhotos(page);
  await captureScreen(page, 'requests/staff-form-filled', { readyText: '1 of 3 photos' });
});

test('request for staff', async ({ openApp }) => {
  const page = await openApp('luis');
  await openRequest(page, 1009);
  await captureScreen(page, 'requests/staff-detail', { readyText: 'Start work' });
  await pressButton(page, 'Assign');
  await captureScreen(page, 'requests/staff-assign', { readyText: 'Assign to' });
});

test('request with long names', async ({ openApp, backend }) => {
  await backend.context.pool.query('UPDATE users SET name = $1', [LONG_NAME]);
  const page = await openApp('dana');
  await openRequests(page);
  await pressTab(page, 'On hold');
  await captureScreen(page, 'requests/queue-long-name', { readyText: 'Normal priority' });
  await openRequest(page, 1004);
  await captureScreen(page, 'requests/staff-long-name', { readyText: 'Resume', includeNarrow: true });
});
