import { fillField, pressButton, pressTab } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

async function openPolls(page) {
  await pressTab(page, 'Community');
  await pressTab(page, 'Polls');
}

test('voting', async ({ openApp }) => {
  const page = await openApp('maya');
  await openPolls(page);
  await page.getByRole('radio', { name: 'A shaded seating area' }).click();
  await captureScreen(page, 'polls/ballot', { readyText: 'Vote' });
  await pressButton(page, 'Vote');
  await captureScreen(page, 'polls/results', { readyText: '63%', includeNarrow: true });
});

testListStates({
  name: 'polls/list',
  personKey: 'dana',
  pathname: '/polls',
  emptyText: 'No polls yet',
  openList: openPolls,
});

test('managing polls', async ({ openApp }) => {
  const question = 'Who should the lounge be named after?';
  const page = await openApp('dana');
  await openPolls(page);
  await pressButton(page, 'New poll');
  await pressButton(page, 'Publish poll');
  await captureScreen(page, 'polls/form-invalid', { readyText: 'Fill in this option.' });
  await fillField(page, 'Question', question);
  await fillField(page, 'Option 1', LONG_NAME);
  await fillField(page, 'Option 2', 'No one');
  await pressButton(page, 'Add option');
  await fillField(page, 'Option 3', 'The architect');
  await captureScreen(page, 'polls/form', { readyText: 'Publish poll' });
  await pressButton(page, 'Publish poll');
  await captureScreen(page, 'polls/manager', { readyText: 'Poll published', includeNarrow: true });
  await pressButton(page, `Manage poll: ${question}`);
  await captureScreen(page, 'polls/manager-menu', { readyText: 'Close voting now' });
});
