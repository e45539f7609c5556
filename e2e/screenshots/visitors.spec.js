import {
  fillField,
  getField,
  getText,
  openScreen,
  pressButton,
  pressTab,
  setOffline,
} from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';
import { failRequests } from '../support/responses.js';

test('visitor lists', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Visitors');
  await captureScreen(page, 'visitors/upcoming', { readyText: 'Jordan Lee', includeNarrow: true });
  await pressTab(page, 'Past');
  await captureScreen(page, 'visitors/past', { readyText: 'Chris Novak', includeNarrow: true });
  await setOffline(page, true);
  await captureScreen(page, 'visitors/offline', { readyText: 'Offline' });
});

testListStates({
  name: 'visitors/list',
  personKey: 'maya',
  pathname: '/visitors',
  emptyText: 'No one is expected',
  openList: (page) => openScreen(page, 'Visitors'),
});

test('visitor form', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'VisitorForm');
  await captureScreen(page, 'visitors/form', { readyText: 'Create pass', includeNarrow: true });
  await pressButton(page, 'Create pass');
  await captureScreen(page, 'visitors/form-invalid', { readyText: 'Enter the visitor’s name.' });
  await failRequests(page, '/visitors');
  await fillField(page, 'Name', 'Alex Rivera');
  await pressButton(page, 'Create pass');
  await captureScreen(page, 'visitors/form-failed', { readyText: 'Try again' });
  await pressButton(page, 'Back');
  await captureScreen(page, 'visitors/form-discard', { readyText: 'Keep editing' });
});

test('visitor pass', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Visitors');
  await getText(page, 'Jordan Lee').click();
  await captureScreen(page, 'visitors/pass', { readyText: 'Share pass' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share pass');
  await (
    await download
  ).saveAs(`${import.meta.dirname}/../output/screenshots/visitors/pass-shared-image.png`);
  await pressButton(page, 'Cancel pass');
  await pressButton(page, 'Yes, cancel it');
  await captureScreen(page, 'visitors/pass-cancelled', { readyText: 'Invite again' });
});

test('visitor pass with a long name', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'VisitorForm');
  await fillField(page, 'Name', LONG_NAME);
  await pressButton(page, 'Create pass');
  await captureScreen(page, 'visitors/pass-long-name', { readyText: 'Share pass', includeNarrow: true });
});

test('unavailable visitor pass', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'VisitorPass', { id: crypto.randomUUID() });
  await captureScreen(page, 'visitors/pass-unavailable', { readyText: 'This pass is no longer available.' });
});

test('visitor desk', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'VisitorDesk');
  await captureScreen(page, 'visitors/desk', { readyText: 'Due now', includeNarrow: true });
  await pressButton(page, 'Check in Tom Weiss');
  await captureScreen(page, 'visitors/desk-early', { readyText: 'Check in early?' });
  await pressButton(page, 'Check in now');
  await pressTab(page, 'Checked in');
  await captureScreen(page, 'visitors/desk-checked-in', { readyText: 'Undo' });
  await fillField(page, 'Code, name or unit', 'Zebediah');
  await captureScreen(page, 'visitors/desk-no-matches', { readyText: 'No matches' });
});

test('early pass at the desk', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'VisitorDesk');
  await getText(page, 'Tom Weiss').click();
  await captureScreen(page, 'visitors/pass-staff-early', { readyText: 'Pass code' });
});

test('later-day pass at the desk', async ({ openApp, backend }) => {
  const page = await openApp('luis');
  const { items } = await backend.requestAs('maya', 'GET /visitors');
  await openScreen(page, 'VisitorDesk');
  await fillField(page, 'Code, name or unit', items.at(-1).passCode);
  await captureScreen(page, 'visitors/desk-later-day', { readyText: 'Not today' });
  await getText(page, 'Not today').click();
  await captureScreen(page, 'visitors/pass-staff-later-day', { readyText: 'Pass code' });
});

test('walk-in form', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'WalkInForm');
  await captureScreen(page, 'visitors/walk-in', { readyText: 'Visiting' });
  await pressButton(page, 'Visiting: Choose a unit');
  await captureScreen(page, 'visitors/walk-in-units', { readyText: 'Unit 2A' });
});

test('pass scanner', async ({ openApp, backend }) => {
  const page = await openApp('luis');
  const { items } = await backend.requestAs('luis', 'GET /visitors/desk?search=Jordan');
  await openScreen(page, 'ScanPass');
  await captureScreen(page, 'visitors/scan', { readyText: 'Scan a pass' });
  await fillField(page, 'Scanned text', items[0].passCode);
  await getField(page, 'Scanned text').press('Enter');
  await captureScreen(page, 'visitors/pass-staff', { readyText: 'Check in' });
});

test('pass scanner without camera permission', async ({ openApp }) => {
  const page = await openApp('luis', { previewFlags: ['cameraDenied'] });
  await openScreen(page, 'ScanPass');
  await captureScreen(page, 'visitors/scan-denied', { readyText: 'Open Settings' });
});
