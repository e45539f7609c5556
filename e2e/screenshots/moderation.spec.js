import { getButton, openScreen, pressButton } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('review queue', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'Reports');
  await captureScreen(page, 'moderation/queue', {
    readyText: 'Hidden until you decide',
    includeNarrow: true,
  });
  await getButton(page, 'Remove').first().click();
  await captureScreen(page, 'moderation/remove', { readyText: 'Remove this post?' });
  await pressButton(page, 'Remove post');
  await captureScreen(page, 'moderation/removed', { readyText: 'The post was removed' });
});

testListStates({
  name: 'moderation/queue',
  personKey: 'dana',
  pathname: '/reports',
  emptyText: 'Nothing to review',
  openList: (page) => openScreen(page, 'Reports'),
});
