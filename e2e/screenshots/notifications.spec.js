import { openScreen } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('inbox', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Inbox');
  await captureScreen(page, 'notifications/inbox', { readyText: 'Mark all read', includeNarrow: true });
  await backend.requestAs('dana', 'POST /updates', { title: 'Fire alarm test', body: 'Tuesday at 11 AM.' });
  await captureScreen(page, 'notifications/push-banner', { readyText: 'Fire alarm test' });
});

testListStates({
  name: 'notifications/inbox',
  personKey: 'maya',
  pathname: '/notifications',
  emptyText: 'You are all caught up',
  openList: (page) => openScreen(page, 'Inbox'),
});
