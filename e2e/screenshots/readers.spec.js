import { fillField, openScreen, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('door readers', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'Readers');
  await captureScreen(page, 'readers/list', { readyText: 'Front door', includeNarrow: true });
  await pressButton(page, 'Remove Gym');
  await captureScreen(page, 'readers/list-remove', { readyText: 'Keep reader' });
  await pressButton(page, 'Keep reader');
  await pressButton(page, 'Add reader');
  await captureScreen(page, 'readers/form', { readyText: 'Create token' });
  await fillField(page, 'Name', 'Roof terrace');
  await pressButton(page, 'Create token');
  await captureScreen(page, 'readers/token', { readyText: 'Copy token', includeNarrow: true });
});

testListStates({
  name: 'readers/list',
  personKey: 'dana',
  pathname: '/readers',
  emptyText: 'No readers yet',
  openList: (page) => openScreen(page, 'Readers'),
});

test('access log', async ({ openApp, backend }) => {
  await backend.requestAs('luis', 'POST /keycards/verify', { payload: '482916' });
  const page = await openApp('dana');
  await openScreen(page, 'AccessLog');
  await captureScreen(page, 'readers/access-log', { readyText: 'Unknown person', includeNarrow: true });
});

testListStates({
  name: 'readers/access-log',
  personKey: 'dana',
  pathname: '/access-events',
  emptyText: 'No entries yet',
  openList: (page) => openScreen(page, 'AccessLog'),
});
