import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import { authenticateAsync } from 'expo-local-authentication';
import { setItemAsync } from 'expo-secure-store';
import { TOKENS_STORAGE_KEY } from './src/api/tokenStore';
import { startFakeBackend } from './test/fakeBackend';
import { buildCredential } from './test/keyCardFixtures';
import { fillField, pressButton, TOKENS } from './test/renderApp';
import { RESIDENT } from './test/userFixtures';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: async () => 1,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  deleteItemAsync: jest.fn(async () => {}),
  getItemAsync: async () => null,
  setItemAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-nfc-manager', () => ({ default: { isSupported: async () => true } }));

/** Evaluates index.js again, with the modules that it imports shared with the test. */
function evaluateEntry(extra) {
  Constants.expoConfig.extra = extra;
  for (const path of ['./src/app/App', './src/device/deviceAdapters', './src/device/intlPolyfills']) {
    const actualModule = jest.requireActual(path);
    jest.doMock(path, () => actualModule);
  }
  jest.isolateModules(() => require('./index'));
}

async function launchAndSignIn() {
  const backend = await startFakeBackend({
    'POST /auth/login': { ...TOKENS, user: RESIDENT },
    'POST /push/token': { token: 'push-1' },
    'GET /me': RESIDENT,
    'GET /keycard': buildCredential(),
  });
  evaluateEntry({ apiUrl: backend.url });
  const [ProductionApp] = registerRootComponent.mock.lastCall;
  render(<ProductionApp />);
  await fillField('Email', RESIDENT.email);
  await fillField('Password', 'correct horse battery');
  await pressButton('Sign in');
  await screen.findByLabelText('Open key card');
}

it('refuses to start without an API URL', () => {
  expect(() => evaluateEntry({})).toThrow('FANLIGHT_API_URL');
});

it('stores the tokens of a sign-in in secure storage', async () => {
  await launchAndSignIn();

  expect(setItemAsync).toHaveBeenCalledWith(TOKENS_STORAGE_KEY, JSON.stringify(TOKENS), expect.anything());
});

it('registers the background poll after a sign-in', async () => {
  await launchAndSignIn();

  await waitFor(() => expect(registerTaskAsync).toHaveBeenCalled());
});

it('shows the key card after the system’s authentication prompt', async () => {
  await launchAndSignIn();

  await pressButton('Open key card');

  await screen.findByLabelText('Key card QR code');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});
