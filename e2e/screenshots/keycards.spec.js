import { formatPayload, getWindowIndex } from '@fanlight/contracts/keycards';
import { computePayloadHmac } from '@fanlight/dev/doorReader/payloadHmac.js';
import { hoursToMilliseconds } from 'date-fns';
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
import { failRequests, stallRequests } from '../support/responses.js';

const CODE_CAPTION = 'Show this to the door reader';

async function scanText(page, text) {
  await fillField(page, 'Scanned text', text);
  await getField(page, 'Scanned text').press('Enter');
}

test('key card', async ({ openApp, backend }) => {
  const page = await openApp('maya', { previewFlags: ['nfcOutOfRange'] });
  await captureScreen(page, 'keycards/button', { readyText: 'Ready, even offline', includeNarrow: true });
  await openScreen(page, 'KeyCard');
  await captureScreen(page, 'keycards/card', { readyText: CODE_CAPTION, includeNarrow: true });
  await pressButton(page, 'Hold near reader');
  await captureScreen(page, 'keycards/card-nfc', { readyText: 'Ready for the reader' });
  await pressButton(page, 'Show code instead');
  await setOffline(page, true);
  await captureScreen(page, 'keycards/card-offline', { readyText: 'Offline' });
  await backend.clock.advanceBy(hoursToMilliseconds(25));
  await captureScreen(page, 'keycards/card-expired', { readyText: 'Your card has expired' });
});

test('key card with a long name and no NFC', async ({ openApp, backend }) => {
  await backend.requestAs('maya', 'PATCH /me', { name: LONG_NAME });
  const page = await openApp('maya', { previewFlags: ['noNfc'] });
  await openScreen(page, 'KeyCard');
  await captureScreen(page, 'keycards/card-long-name', { readyText: CODE_CAPTION, includeNarrow: true });
});

for (const { name, previewFlag, readyText } of [
  { name: 'locked', previewFlag: 'biometricsRefused', readyText: 'Your card is locked' },
  { name: 'no-screen-lock', previewFlag: 'noScreenLock', readyText: 'Set a screen lock first' },
]) {
  test(`key card ${name}`, async ({ openApp }) => {
    const page = await openApp('luis', { previewFlags: [previewFlag] });
    await openScreen(page, 'KeyCard');
    await captureScreen(page, `keycards/card-${name}`, { readyText });
  });
}

test('key card that has never been fetched', async ({ openApp }) => {
  const page = await openApp('maya');
  await getText(page, 'Ready, even offline').waitFor();
  await page.addInitScript(() => localStorage.removeItem('secure.keyCard.credential'));
  await stallRequests(page, '/keycard');
  await page.reload();
  await pressButton(page, 'Open key card');
  await captureScreen(page, 'keycards/card-loading', { readyText: 'Loading' });
  await failRequests(page, '/keycard');
  await page.reload();
  await pressButton(page, 'Open key card');
  await captureScreen(page, 'keycards/card-missing', { readyText: 'We could not get your card' });
});

test('revoked key card', async ({ openApp, backend }) => {
  const { cardId } = await backend.requestAs('maya', 'GET /keycard');
  await backend.requestAs('dana', `POST /keycards/${cardId}/revoke`);
  const page = await openApp('maya');
  await captureScreen(page, 'keycards/button-revoked', { readyText: 'Card disabled' });
  await openScreen(page, 'KeyCard');
  await captureScreen(page, 'keycards/card-revoked', { readyText: 'Call the front desk' });
});

test('key card list', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'KeyCards');
  await captureScreen(page, 'keycards/list', { readyText: 'Amara Diallo', includeNarrow: true });
  await getText(page, 'Amara Diallo').click();
  await captureScreen(page, 'keycards/list-actions', { readyText: 'Revoke card' });
  await pressButton(page, 'Revoke card');
  await captureScreen(page, 'keycards/list-revoke', { readyText: 'Keep card' });
  await pressButton(page, 'Keep card');
  await pressTab(page, 'Expired');
  await captureScreen(page, 'keycards/list-expired', { readyText: 'Theo Lindqvist' });
});

testListStates({
  name: 'keycards/list',
  personKey: 'dana',
  pathname: '/keycards',
  emptyText: 'No key cards yet',
  openList: (page) => openScreen(page, 'KeyCards'),
});

test('key card scanner', async ({ openApp, backend }) => {
  const page = await openApp('luis');
  await openScreen(page, 'ScanKeyCard');
  await captureScreen(page, 'keycards/scan', { readyText: 'Scan a key card' });
  const credential = await backend.requestAs('maya', 'GET /keycard');
  const buildPayload = (windowIndex) =>
    formatPayload({ ...credential, windowIndex, hmac: computePayloadHmac(credential, windowIndex) });
  await scanText(page, buildPayload(getWindowIndex(backend.clock.now())));
  await captureScreen(page, 'keycards/scan-granted', { readyText: 'Access granted' });
  await pressButton(page, 'Scan another');
  await scanText(page, buildPayload(getWindowIndex(backend.clock.now()) - 10));
  await captureScreen(page, 'keycards/scan-refused', { readyText: 'Access refused', includeNarrow: true });
});
