import { getWindowIndex, parsePayload } from '@fanlight/contracts/keycards';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours, subMinutes } from 'date-fns';
import { setAppState } from '../../../test/fakeAppState';
import { buildErrorResponse } from '../../../test/fakeBackend';
import { createFakeDeviceAdapters } from '../../../test/fakeDeviceAdapters';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { buildCredential, CARD_ID } from '../../../test/keyCardFixtures';
import { openScreen, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { CREDENTIAL_STORAGE_KEY } from '../../features/keycards/keyCardSync';

jest.mock('react-native-qrcode-svg', () => 'QRCode');

const CODE_LABEL = 'Key card QR code';
const DISABLED_TEXT = 'Card disabled – contact management';
const REVOKED_RESPONSE = buildErrorResponse(403, { code: 'card_revoked', message: DISABLED_TEXT });

/** Launches the app on Home, and waits until the credential has been stored. */
async function renderWithCredential(credential = buildCredential()) {
  const app = await renderApp({ routes: { 'GET /keycard': credential } });
  await screen.findByText('Ready, even offline');
  return app;
}

async function renderUnlockedCard(credential) {
  const app = await renderWithCredential(credential);
  await pressButton('Open key card');
  await screen.findByLabelText(CODE_LABEL);
  return app;
}

function getShownPayload() {
  return parsePayload(screen.getByLabelText(CODE_LABEL).findByType('QRCode').props.value);
}

/** Opens the card after a cold start in airplane mode. Timers are fake from then on. */
async function renderOfflineCard() {
  const app = await renderWithCredential();
  setNetworkConnected(false);
  await restartApp(app);
  // React schedules its work with these, and a callback lost to a fake one would stall every later test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await pressButton('Open key card');
  await screen.findByLabelText(CODE_LABEL);
}

describe('QR code', () => {
  it('uses the server’s clock when the phone’s is 10 minutes fast', async () => {
    const serverTime = subMinutes(new Date().setSeconds(5), 10);

    await renderUnlockedCard(buildCredential({ serverTime }));

    expect(getShownPayload()).toMatchObject({ cardId: CARD_ID, windowIndex: getWindowIndex(serverTime) });
  });

  it('rotates with no network', async () => {
    await renderOfflineCard();
    const { windowIndex } = getShownPayload();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await waitFor(() => expect(getShownPayload().windowIndex).toBeGreaterThan(windowIndex));
  });

  it('appears after an offline cold start', async () => {
    await renderOfflineCard();

    expect(getShownPayload().cardId).toBe(CARD_ID);
  });

  it('is shown at full brightness', async () => {
    const { deviceAdapters } = await renderUnlockedCard();

    expect(deviceAdapters.brightness.maximizeBrightness).toHaveBeenCalledTimes(1);
  });

  it('restores the brightness on close', async () => {
    const { deviceAdapters } = await renderUnlockedCard();

    await pressButton('Close key card');

    await waitFor(() => expect(deviceAdapters.brightness.restoreBrightness).toHaveBeenCalledTimes(1));
  });
});

describe('biometric check', () => {
  it('withholds the code when the phone has no screen lock', async () => {
    const { deviceAdapters } = await renderWithCredential();
    deviceAdapters.biometrics.hasScreenLock.mockResolvedValue(false);

    await pressButton('Open key card');

    await screen.findByText('Set a screen lock first');
    expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
  });

  it('withholds the code after a failed check', async () => {
    const { deviceAdapters } = await renderWithCredential();
    deviceAdapters.biometrics.authenticateUser.mockResolvedValue(false);

    await act(async () => openScreen('KeyCard'));

    expect(screen.getByText('Your card is locked')).toBeVisible();
  });

  it('shows the code after a successful retry', async () => {
    const { deviceAdapters } = await renderWithCredential();
    deviceAdapters.biometrics.authenticateUser.mockResolvedValueOnce(false);
    await act(async () => openScreen('KeyCard'));

    await pressButton('Unlock');

    expect(await screen.findByLabelText(CODE_LABEL)).toBeVisible();
  });

  it('locks the card in the background', async () => {
    await renderUnlockedCard();

    setAppState('background');

    expect(await screen.findByText('Your card is locked')).toBeVisible();
  });

  it('prompts again on return from the background', async () => {
    const { deviceAdapters } = await renderUnlockedCard();
    setAppState('background');

    setAppState('active');

    await waitFor(() => expect(deviceAdapters.biometrics.authenticateUser).toHaveBeenCalledTimes(2));
  });

  it('does not reopen a cancelled prompt that sent the app to the background', async () => {
    const { deviceAdapters } = await renderWithCredential();
    deviceAdapters.biometrics.authenticateUser.mockImplementation(async () => {
      setAppState('background');
      return false;
    });
    await act(async () => openScreen('KeyCard'));

    await act(async () => setAppState('active'));

    expect(deviceAdapters.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('stored credential', () => {
  it('fits the 2 KB limit of secure storage', async () => {
    const { deviceAdapters } = await renderWithCredential();

    expect(deviceAdapters.secureStore.values.get(CREDENTIAL_STORAGE_KEY).length).toBeLessThan(2048);
  });

  it('is ignored when it belongs to another user', async () => {
    const deviceAdapters = createFakeDeviceAdapters();
    const storedValue = { userId: 'other-user', credential: { ...buildCredential(), clockOffsetMs: 0 } };
    await deviceAdapters.secureStore.setItem(CREDENTIAL_STORAGE_KEY, JSON.stringify(storedValue));
    setNetworkConnected(false);

    await renderApp({ deviceAdapters, screenName: 'KeyCard' });

    expect(await screen.findByText('We could not get your card')).toBeVisible();
  });

  it('expires after 24 hours offline', async () => {
    await renderOfflineCard();

    jest.setSystemTime(addHours(new Date(), 24));

    expect(await screen.findByText('Your card has expired')).toBeVisible();
  });

  it('is refreshed by a keycard notification', async () => {
    const { backend } = await renderUnlockedCard();
    await backend.waitForSocket();
    backend.setRoute('GET /keycard', REVOKED_RESPONSE);

    await backend.emitEvent('notification:new', { id: 'notification-1', targetType: 'keycard' });

    expect(await screen.findByText(DISABLED_TEXT)).toBeVisible();
  });

  it('is deleted when a refresh on foreground finds the card revoked', async () => {
    const { backend, deviceAdapters } = await renderWithCredential();
    setAppState('background');
    backend.setRoute('GET /keycard', REVOKED_RESPONSE);

    setAppState('active');

    await waitFor(() => expect(deviceAdapters.secureStore.values.has(CREDENTIAL_STORAGE_KEY)).toBe(false));
  });

  it('is fetched when the network returns', async () => {
    setNetworkConnected(false);
    await renderApp({ routes: { 'GET /keycard': buildCredential() } });
    await screen.findByText('Go online to get it');

    setNetworkConnected(true);

    expect(await screen.findByText('Ready, even offline')).toBeVisible();
  });
});

describe('Hold near reader', () => {
  it('is absent on a phone without NFC', async () => {
    const { deviceAdapters } = await renderWithCredential();
    deviceAdapters.nfcReader.isSupported.mockResolvedValue(false);

    await pressButton('Open key card');

    await screen.findByLabelText(CODE_LABEL);
    expect(screen.queryByText('Hold near reader')).toBeNull();
  });

  it('sends the payload in the second APDU', async () => {
    const { deviceAdapters } = await renderUnlockedCard();

    await pressButton('Hold near reader');

    await screen.findByText('Door unlocked');
    const [apdu] = deviceAdapters.nfcReader.transceiveApdu.mock.calls[1];
    expect(parsePayload(String.fromCharCode(...apdu.slice(5)))).toMatchObject({ cardId: CARD_ID });
  });

  it('reports a refusal from the status word', async () => {
    const { deviceAdapters } = await renderUnlockedCard();
    deviceAdapters.nfcReader.transceiveApdu
      .mockResolvedValueOnce([0x90, 0x00])
      .mockResolvedValueOnce([0x69, 0x82]);

    await pressButton('Hold near reader');

    expect(await screen.findByText('The door did not accept your card.')).toBeOnTheScreen();
  });

  it('sends no payload to a target without the application', async () => {
    const { deviceAdapters } = await renderUnlockedCard();
    deviceAdapters.nfcReader.transceiveApdu.mockResolvedValue([0x6a, 0x82]);

    await pressButton('Hold near reader');

    await screen.findByText('That is not a Fanlight door reader.');
    expect(deviceAdapters.nfcReader.transceiveApdu).toHaveBeenCalledTimes(1);
  });

  it('cancels a waiting session when the card locks', async () => {
    const { deviceAdapters } = await renderUnlockedCard();
    deviceAdapters.nfcReader.runSession.mockReturnValue(new Promise(() => {}));
    await pressButton('Hold near reader');
    await screen.findByText('Ready for the reader');

    setAppState('background');

    await waitFor(() => expect(deviceAdapters.nfcReader.cancelSession).toHaveBeenCalled());
  });

  it('links to the system settings when NFC is off', async () => {
    const { deviceAdapters } = await renderUnlockedCard();
    deviceAdapters.nfcReader.isEnabled.mockResolvedValue(false);
    await pressButton('Hold near reader');

    await pressButton('Open Settings');

    await waitFor(() => expect(deviceAdapters.nfcReader.openSettings).toHaveBeenCalled());
  });
});
