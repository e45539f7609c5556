import { EventEmitter, once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, buildPage } from '../../test/fakeBackend';
import { setNetworkConnected } from '../../test/fakeNetwork';
import { buildCredential, CARD_ID } from '../../test/keyCardFixtures';
import { HOME, LIST_SCREENS, ROW_TEXT } from '../../test/listScreenFixtures';
import { fillField, openScreen, pressButton, renderApp, restartApp, TOKENS } from '../../test/renderApp';
import { RESIDENT } from '../../test/userFixtures';
import { buildVisitor } from '../../test/visitorFixtures';
import { TIMEOUT_ERROR } from '../api/apiError';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { CREDENTIAL_STORAGE_KEY } from '../features/keycards/keyCardSync';
import { USER_STORAGE_KEY } from '../features/session/sessionThunks';
import { App } from './App';

const ROW_PATTERN = new RegExp(ROW_TEXT);
const QR_CODE_LABEL = 'Key card QR code';
const CRASH_ACTION_LABEL = 'Start again';
const SECOND_RESIDENT = { ...RESIDENT, id: 'user-noah', name: 'Noah Bennett', email: 'noah@example.com' };
const ROUTES = {
  'GET /home': HOME,
  'GET /keycard': () => buildCredential(),
  'GET /visitors': buildPage([buildVisitor({ name: ROW_TEXT })]),
};

function hangRequest() {
  return new Promise(() => {});
}

function hangAllRoutes({ backend }) {
  ['GET /me', ...Object.keys(ROUTES)].forEach((route) => backend.setRoute(route, hangRequest));
}

async function findRow() {
  const [row] = await screen.findAllByText(ROW_PATTERN);
  return row;
}

async function listStoredEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Resolves to the storage keys of the rows that hold ROW_TEXT, once there are `expectedCount`. */
function waitForCacheRows(expectedCount) {
  return waitFor(async () => {
    const entries = (await listStoredEntries()).filter(([, text]) => text.includes(ROW_TEXT));
    expect(entries).toHaveLength(expectedCount);
    return entries.map(([key]) => key);
  });
}

/** Stores Home, the visitor list and the key card on the phone. */
async function renderWithStoredData() {
  const app = await renderApp({ routes: ROUTES, screenName: 'Visitors' });
  const cacheKeys = await waitForCacheRows(2);
  await waitFor(() => expect(app.deviceAdapters.secureStore.values.has(CREDENTIAL_STORAGE_KEY)).toBe(true));
  return { ...app, cacheKeys };
}

function restartOffline(app) {
  setNetworkConnected(false);
  return restartApp(app);
}

/** Runs `writeStorage` while the app is closed. Unlike `restartApp`, it does not wait for a navigator. */
async function restartAfterWrite({ backend, deviceAdapters }, writeStorage) {
  screen.unmount();
  await writeStorage();
  render(<App apiUrl={backend.url} deviceAdapters={deviceAdapters} />);
}

/** React logs the error that a boundary catches, which would fail the console check. */
function allowRenderError() {
  console.error.mockImplementationOnce(() => {});
}

async function signOut() {
  openScreen('Tabs', { screen: 'More' });
  await pressButton('Sign out');
}

async function expireSession({ backend }) {
  backend.setRoute('POST /auth/refresh', buildErrorResponse(401, { code: 'unauthenticated' }));
  (await backend.waitForSocket()).disconnect();
}

describe('after an offline cold start', () => {
  it.each(LIST_SCREENS)('shows $path to a $user.role', async ({ user, routes, target }) => {
    const app = await renderApp({ user, routes });
    // React Navigation applies a params object only once.
    openScreen(...structuredClone(target));
    await waitForCacheRows(1);

    await restartOffline(app);
    openScreen(...structuredClone(target));

    expect(await findRow()).toBeOnTheScreen();
  });

  it('shows the key card', async () => {
    await restartOffline(await renderWithStoredData());

    openScreen('KeyCard');

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });
});

describe('with a server that hangs', () => {
  it('draws a stored list', async () => {
    const app = await renderWithStoredData();
    hangAllRoutes(app);

    await restartApp(app);
    openScreen('Visitors');

    expect(await findRow()).toBeOnTheScreen();
  });

  it('shows an error after REQUEST_TIMEOUT_MS for a list that was never stored', async () => {
    const { backend } = await renderApp();
    const requests = new EventEmitter();
    backend.setRoute('GET /visitors', () => {
      requests.emit('request');
      return hangRequest();
    });
    await backend.waitForSocket();
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    openScreen('Visitors');
    await once(requests, 'request');

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await screen.findByText(TIMEOUT_ERROR.message)).toBeOnTheScreen();
  });
});

describe('with corrupt storage', () => {
  async function restartWithCacheRows(text) {
    const app = await renderWithStoredData();
    setNetworkConnected(false);
    await restartAfterWrite(app, () => AsyncStorage.multiSet(app.cacheKeys.map((key) => [key, text])));
    return app;
  }

  it.each(['{"savedAt":1,"data":{"upd', 'null', '42', '[]'])(
    'refetches a cache row that reads %s',
    async (text) => {
      await restartWithCacheRows(text);

      setNetworkConnected(true);

      expect(await findRow()).toBeOnTheScreen();
    },
  );

  describe.each([['text'], [{ updates: [null] }]])('when cached data is %j', (data) => {
    async function crashOnCacheRows() {
      allowRenderError();
      const app = await restartWithCacheRows(JSON.stringify({ savedAt: 1, data }));
      await screen.findByText(CRASH_ACTION_LABEL);
      return app;
    }

    it('recovers from the crash screen', async () => {
      await crashOnCacheRows();
      setNetworkConnected(true);

      await pressButton(CRASH_ACTION_LABEL);

      expect(await findRow()).toBeOnTheScreen();
    });

    it('does not crash at the next cold start', async () => {
      await restartOffline(await crashOnCacheRows());

      expect(await screen.findByText('Hello, Maya')).toBeOnTheScreen();
    });
  });

  it.each([
    ['is a string', 'text'],
    ['has no building', { ...RESIDENT, building: null }],
  ])('shows the sign-in screen when the stored user %s', async (_description, user) => {
    const app = await renderWithStoredData();

    await restartAfterWrite(app, () => AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user)));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('refetches a stored key card credential that has no keys', async () => {
    const app = await renderWithStoredData();
    const credential = { ...buildCredential(), clockOffsetMs: 0, hourKeys: null };
    const text = JSON.stringify({ userId: RESIDENT.id, credential });

    await restartAfterWrite(app, () => app.deviceAdapters.secureStore.setItem(CREDENTIAL_STORAGE_KEY, text));
    await pressButton('Open key card');

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  it('refetches a response that crashed a screen', async () => {
    const { backend } = await renderApp({ routes: { 'GET /visitors': buildPage([null]) } });
    allowRenderError();
    openScreen('Visitors');
    await screen.findByText(CRASH_ACTION_LABEL);
    backend.setRoute('GET /visitors', ROUTES['GET /visitors']);

    await pressButton(CRASH_ACTION_LABEL);
    await screen.findByText('Hello, Maya');
    openScreen('Visitors');

    expect(await findRow()).toBeOnTheScreen();
  });
});

describe.each([
  ['signs out', signOut],
  ['has an expired session', expireSession],
])('after the first user %s, a second user', (_description, endFirstSession) => {
  /** The server hangs for the second user, so anything on the screen comes from the phone. */
  async function switchUser() {
    const app = await renderWithStoredData();
    await endFirstSession(app);
    await fillField('Email', SECOND_RESIDENT.email);
    await fillField('Password', 'correct horse battery');
    hangAllRoutes(app);
    app.backend.setRoute('POST /auth/login', { ...TOKENS, user: SECOND_RESIDENT });
    await pressButton('Sign in');
    await screen.findByText('Hello, Noah');
    return app;
  }

  it.each(['Tabs', 'Visitors', 'KeyCard'])('sees no stored data on %s', async (screenName) => {
    await switchUser();

    openScreen(screenName);

    await screen.findAllByLabelText('Loading');
    expect(screen.queryByText(ROW_PATTERN)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(QR_CODE_LABEL)).not.toBeOnTheScreen();
  });

  it('has none of that data in storage', async () => {
    const { deviceAdapters } = await switchUser();

    const storedText = JSON.stringify([await listStoredEntries(), [...deviceAdapters.secureStore.values]]);

    expect(storedText).not.toMatch(new RegExp([ROW_TEXT, CARD_ID, RESIDENT.email].join('|')));
  });
});
