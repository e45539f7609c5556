import { WINDOW_DURATION_MS } from '@fanlight/contracts/keycards';
import { hoursToMilliseconds } from 'date-fns';
import { fillField, getText, pressButton, pressTab } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { decodeKeyCardCode, verifyAtReader } from '../support/keyCardCode.js';

async function verifyAtNewReader(backend, payload) {
  const { token } = await backend.requestAs('dana', 'POST /readers', { name: 'Side door' });
  return verifyAtReader(backend.url, token, payload);
}

async function openKeyCard(openApp) {
  const page = await openApp('maya');
  await pressButton(page, 'Open key card');
  return page;
}

test.describe('2. Key card refresh', () => {
  test('a reader grants the QR code on the screen', async ({ openApp, backend }) => {
    const page = await openKeyCard(openApp);

    const decision = await verifyAtNewReader(backend, await decodeKeyCardCode(page));

    expect(decision).toEqual({ granted: true });
  });

  test('the QR code changes within 30 seconds', async ({ openApp, backend }) => {
    const page = await openKeyCard(openApp);
    const firstPayload = await decodeKeyCardCode(page);

    await backend.clock.advanceBy(WINDOW_DURATION_MS);

    await expect.poll(() => decodeKeyCardCode(page)).not.toBe(firstPayload);
  });

  test('a reader grants the card after a cold start 23 hours offline', async ({ openApp, backend }) => {
    const page = await openApp('maya');
    await getText(page, 'Ready, even offline').waitFor();
    // Only the API is cut off: unlike a phone, the preview loads its own code over the network.
    await page.route('**', (route) =>
      route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
    );
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await backend.clock.advanceBy(hoursToMilliseconds(23));
    await page.reload();

    await pressButton(page, 'Open key card');

    expect(await verifyAtNewReader(backend, await decodeKeyCardCode(page))).toEqual({ granted: true });
  });
});

test.describe('3. Revoked card', () => {
  test('the open card shows "Card disabled" once a manager revokes it', async ({ openApp }) => {
    const residentPage = await openKeyCard(openApp);
    const managerPage = await openApp('dana');
    await pressTab(managerPage, 'More');
    await getText(managerPage, 'Manager console').click();
    await getText(managerPage, 'Key cards').click();
    await fillField(managerPage, 'Name or unit', 'Maya');
    await getText(managerPage, 'Amara Diallo').waitFor({ state: 'detached' });

    await getText(managerPage, 'Maya Chen').click();
    await pressButton(managerPage, 'Revoke card');
    await pressButton(managerPage, 'Yes, revoke it');

    await expect(getText(residentPage, 'Card disabled – contact management')).toBeVisible();
  });

  test('a reader refuses a code that was shown before the revocation', async ({ openApp, backend }) => {
    const payload = await decodeKeyCardCode(await openKeyCard(openApp));
    const { cardId } = await backend.requestAs('maya', 'GET /keycard');

    await backend.requestAs('dana', `POST /keycards/${cardId}/revoke`);

    expect(await verifyAtNewReader(backend, payload)).toEqual({ granted: false, reason: 'card_revoked' });
  });
});
