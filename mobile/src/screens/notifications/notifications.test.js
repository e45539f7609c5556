import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../../test/fakeAppState';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { createFakeDeviceAdapters } from '../../../test/fakeDeviceAdapters';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { createFakePushGateway } from '../../../test/fakePushGateway';
import { buildNotification } from '../../../test/notificationFixtures';
import { pressButton, renderApp, restartApp, waitForRequest } from '../../../test/renderApp';
import { buildVisitor } from '../../../test/visitorFixtures';
import { rootNavigation } from '../../navigation/rootNavigation';

const NOTIFICATION = buildNotification();
const READ_NOTIFICATION = buildNotification({ readAt: new Date() });
const PASS_CODE_TEXT = '048 291';

const ROUTES = {
  'GET /notifications': buildPage([NOTIFICATION], { unreadCount: 1 }),
  'GET /visitors/visitor-1': buildVisitor(),
  'POST /push/token': { token: 'device-token' },
};

async function waitForRegistration({ pushGateway }) {
  await waitFor(() => expect(pushGateway.getToken()).not.toBeNull());
}

describe('InboxScreen', () => {
  it('opens the record of a pressed row', async () => {
    await renderApp({ screenName: 'Inbox', routes: ROUTES });

    await pressButton(/Jordan Lee has arrived/);

    expect(await screen.findByText(PASS_CODE_TEXT)).toBeVisible();
  });

  it('labels an urgent notification', async () => {
    const routes = { 'GET /notifications': buildPage([buildNotification({ urgent: true })]) };

    await renderApp({ screenName: 'Inbox', routes });

    expect(await screen.findByText('Urgent')).toBeVisible();
  });

  it('marks a pressed row read', async () => {
    const { backend } = await renderApp({ screenName: 'Inbox', routes: ROUTES });

    await pressButton(/Jordan Lee has arrived/);

    expect(await waitForRequest(backend, 'POST /notifications/notification-1/read')).toBeDefined();
  });

  it('removes the unread marks after "Mark all read"', async () => {
    const { backend } = await renderApp({ screenName: 'Inbox', routes: ROUTES });
    await screen.findByText('New · 12:00 PM');
    backend.setRoute('POST /notifications/read-all', () =>
      backend.setRoute('GET /notifications', buildPage([READ_NOTIFICATION], { unreadCount: 0 })),
    );

    await pressButton('Mark all read');

    expect(await screen.findByText('12:00 PM')).toBeVisible();
  });
});

describe('device registration', () => {
  it('registers the token that the server issues', async () => {
    const { deviceAdapters } = await renderApp({ routes: ROUTES });

    await waitFor(() => expect(deviceAdapters.pushGateway.getToken()).toBe('device-token'));
  });

  it('registers when the network returns after an offline start', async () => {
    setNetworkConnected(false);
    const { deviceAdapters } = await renderApp({ routes: ROUTES });

    act(() => setNetworkConnected(true));

    await waitFor(() => expect(deviceAdapters.pushGateway.getToken()).toBe('device-token'));
  });

  it('does not ask for permission again on the next launch', async () => {
    const app = await renderApp({ routes: ROUTES });
    await waitForRegistration(app.deviceAdapters);

    await restartApp(app);

    expect(app.deviceAdapters.pushGateway.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('unregisters when the session ends', async () => {
    const { backend, deviceAdapters } = await renderApp({ routes: ROUTES });
    await waitForRegistration(deviceAdapters);
    backend.setRoute('POST /auth/refresh', buildErrorResponse(401, { code: 'unauthenticated' }));

    (await backend.waitForSocket()).disconnect();

    await waitFor(() => expect(deviceAdapters.pushGateway.getToken()).toBeNull());
  });
});

describe('notification:new', () => {
  async function listAlertsWithThreadOpen(appState) {
    const { backend, deviceAdapters } = await renderApp({ screenName: 'Thread', params: { id: 'open' } });
    const { alerts } = deviceAdapters.pushGateway;
    act(() => setAppState(appState));
    for (const targetId of ['open', 'other']) {
      await backend.emitEvent(
        'notification:new',
        buildNotification({ targetType: 'conversation', targetId }),
      );
    }
    await waitFor(() => expect(alerts.at(-1)?.targetId).toBe('other'));
    return alerts.map((alert) => alert.targetId);
  }

  it('refreshes the record on screen', async () => {
    const { backend } = await renderApp({
      screenName: 'VisitorPass',
      params: { id: 'visitor-1' },
      routes: ROUTES,
    });
    await backend.waitForSocket();
    await screen.findByText('Expected');
    backend.setRoute(
      'GET /visitors/visitor-1',
      buildVisitor({ status: 'checked_in', checkedInAt: new Date() }),
    );

    await backend.emitEvent('notification:new', NOTIFICATION);

    expect(await screen.findByText('Invite again')).toBeVisible();
  });

  it('does not alert for the thread on screen', async () => {
    expect(await listAlertsWithThreadOpen('active')).toEqual(['other']);
  });

  it('alerts for the open thread while the app is in the background', async () => {
    expect(await listAlertsWithThreadOpen('background')).toEqual(['open', 'other']);
  });
});

describe('a tapped alert', () => {
  it.each([
    ['visitor', 'VisitorPass'],
    ['poll', 'Polls'],
    [null, 'Inbox'],
  ])('with targetType %s opens %s', async (targetType, routeName) => {
    const { deviceAdapters } = await renderApp({ screenName: 'Updates', routes: ROUTES });

    act(() => deviceAdapters.pushGateway.tapAlert(buildNotification({ targetType })));

    await waitFor(() => expect(rootNavigation.getCurrentRoute().name).toBe(routeName));
  });

  it('opens its record after a cold start', async () => {
    const pushGateway = createFakePushGateway({ launchAlert: NOTIFICATION });

    await renderApp({ routes: ROUTES, deviceAdapters: { ...createFakeDeviceAdapters(), pushGateway } });

    expect(await screen.findByText(PASS_CODE_TEXT)).toBeVisible();
  });
});
