import { fillField, openScreen, pressButton } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';

test('building settings', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'BuildingSettings');
  await captureScreen(page, 'building/settings', { readyText: 'Save settings' });
  await fillField(page, 'Building name', LONG_NAME);
  await captureScreen(page, 'building/settings-long-name', {
    readyText: 'Save settings',
    includeNarrow: true,
  });
  await pressButton(page, 'Time zone: New York');
  await fillField(page, 'City or time zone', 'pacific time');
  await captureScreen(page, 'building/time-zones', { readyText: 'Los Angeles' });
});

test('setup checklist', async ({ openApp, backend }) => {
  await backend.context.pool.query('UPDATE building SET configured_at = NULL');
  const page = await openApp('dana');
  await captureScreen(page, 'building/checklist', { readyText: 'Set up your building', includeNarrow: true });
  await openScreen(page, 'BuildingSettings');
  await captureScreen(page, 'building/settings-first-time', { readyText: 'Suggested from this phone.' });
});
