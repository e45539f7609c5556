import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setAppState } from '../../test/fakeAppState';
import { buildErrorResponse, buildPage } from '../../test/fakeBackend';
import { setNetworkConnected } from '../../test/fakeNetwork';
import { renderApp, restartApp, TOKENS } from '../../test/renderApp';
import { RESIDENT } from '../../test/userFixtures';
import { buildVisitor } from '../../test/visitorFixtures';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED = buildErrorResponse(401, { code: 'unauthenticated' });
const SUSPENDED = buildErrorResponse(403, { code: 'account_suspended' });
const VISITOR_PAGE = buildPage([buildVisitor()]);

function refuseStoredToken(response) {
  return ({ token }) => (token === TOKENS.accessToken ? UNAUTHENTICATED : response);
}

function renderWithExpiredToken(refreshResponse) {
  const routes = {
    'GET /me': refuseStoredToken(RESIDENT),
    'GET /visitors': refuseStoredToken(VISITOR_PAGE),
    'POST /auth/refresh': refreshResponse,
  };
  return renderApp({ screenName: 'Visitors', routes });
}

async function renderEmptyVisitorList() {
  const app = await renderApp({ screenName: 'Visitors', routes: { 'GET /visitors': buildPage([]) } });
  await app.backend.waitForSocket();
  await screen.findByText('No one is expected');
  return app;
}

async function closeSocketFromServer(backend, refreshResponse) {
  backend.setRoute('POST /auth/refresh', refreshResponse);
  (await backend.waitForSocket()).disconnect(true);
}

describe('expired access token', () => {
  it('repeats the request with a refreshed token', async () => {
    await renderWithExpiredToken(NEW_TOKENS);

    expect(await screen.findByText('Jordan Lee')).toBeVisible();
  });

  it('shares one refresh between parallel requests', async () => {
    const { backend } = await renderWithExpiredToken(NEW_TOKENS);

    await screen.findByText('Jordan Lee');

    expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the session when the refresh fails with 503', async () => {
    await renderWithExpiredToken(buildErrorResponse(503, { code: 'service_unavailable' }));

    expect(await screen.findByText('We could not load this')).toBeVisible();
  });
});

describe('session end', () => {
  it.each([
    ['You were signed out. Please sign in again.', UNAUTHENTICATED],
    ['Your account is suspended. Please contact management.', SUSPENDED],
  ])('explains "%s"', async (expectedMessage, refreshResponse) => {
    const { backend } = await renderApp();

    await closeSocketFromServer(backend, refreshResponse);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('leaves nothing of a suspended user on the phone', async () => {
    const { backend, deviceAdapters } = await renderEmptyVisitorList();

    await closeSocketFromServer(backend, SUSPENDED);

    await screen.findByText('Welcome home');
    expect([...deviceAdapters.secureStore.values.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
  });

  it('clears the cache of viewed photos', async () => {
    const { backend } = await renderApp();

    await closeSocketFromServer(backend, SUSPENDED);

    await screen.findByText('Welcome home');
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('deletes secrets that outlived a reinstall', async () => {
    const app = await renderApp();
    setNetworkConnected(false);
    screen.unmount();
    await AsyncStorage.clear();

    await restartApp(app);

    expect(app.deviceAdapters.secureStore.values.size).toBe(0);
  });
});

describe('synchronization', () => {
  it('shows the Offline banner without a network', async () => {
    await renderEmptyVisitorList();

    setNetworkConnected(false);

    expect(await screen.findByText('Offline')).toBeVisible();
  });

  it('refetches after the socket reconnects', async () => {
    const { backend } = await renderEmptyVisitorList();
    backend.setRoute('GET /visitors', VISITOR_PAGE);

    (await backend.waitForSocket()).conn.close();

    expect(await screen.findByText('Jordan Lee')).toBeVisible();
  });

  it('refetches on return from the background', async () => {
    const { backend } = await renderEmptyVisitorList();
    setAppState('background');
    backend.setRoute('GET /visitors', VISITOR_PAGE);

    setAppState('active');

    expect(await screen.findByText('Jordan Lee')).toBeVisible();
  });

  it('reconnects with a refreshed token after the server closes the socket', async () => {
    const { backend } = await renderApp();

    await closeSocketFromServer(backend, NEW_TOKENS);

    await waitFor(async () =>
      expect((await backend.waitForSocket()).handshake.auth.token).toBe(NEW_TOKENS.accessToken),
    );
  });
});
