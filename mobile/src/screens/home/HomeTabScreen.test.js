import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { buildErrorResponse } from '../../../test/fakeBackend';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { buildUpdate } from '../../../test/updateFixtures';
import { MANAGER, RESIDENT, STAFF } from '../../../test/userFixtures';
import { buildVisitor } from '../../../test/visitorFixtures';
import { rootNavigation } from '../../navigation/rootNavigation';

const SERVER_ERROR = buildErrorResponse(500, { code: 'internal_error', message: 'It failed.' });

const EMPTY_PERSONAL = { todaysVisitors: [], laterVisitors: [], bookings: [], requests: [], packages: [] };
const EMPTY_DESK = {
  visitors: { expected: 0, checkedIn: 0 },
  bookingCount: 0,
  requests: { openCount: 0, urgentCount: 0, unassignedUrgentCount: 0 },
  packageCount: 0,
};
const EMPTY_MANAGEMENT = {
  approvals: { count: 0, oldestCreatedAt: null },
  reports: { count: 0, hiddenCount: 0 },
  setupChecklist: null,
};

function buildHome(overrides) {
  return {
    updates: [],
    unreadNotificationCount: 0,
    personal: null,
    desk: null,
    management: null,
    ...overrides,
  };
}

function renderHome(user, overrides) {
  return renderApp({ user, routes: { 'GET /home': buildHome(overrides) } });
}

describe('for a resident', () => {
  it('lists an expected visitor', async () => {
    await renderHome(RESIDENT, { personal: { ...EMPTY_PERSONAL, todaysVisitors: [buildVisitor()] } });

    expect(await screen.findByText('Jordan Lee')).toBeVisible();
  });

  it('shows a hint for an empty day', async () => {
    await renderHome(RESIDENT, { personal: EMPTY_PERSONAL });

    expect(await screen.findByText('Nothing planned today')).toBeVisible();
  });

  it('labels the bell with the unread count', async () => {
    await renderHome(RESIDENT, { unreadNotificationCount: 2 });

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  });

  it('shows the cached content after an offline cold start', async () => {
    const app = await renderHome(RESIDENT, { updates: [buildUpdate()] });
    await screen.findByText('Window cleaning');
    setNetworkConnected(false);

    await restartApp(app);

    expect(await screen.findByText('Window cleaning')).toBeVisible();
  });
});

describe('for staff', () => {
  it('counts expected and checked-in visitors in the tile', async () => {
    await renderHome(STAFF, { desk: { ...EMPTY_DESK, visitors: { expected: 5, checkedIn: 12 } } });

    expect(await screen.findByRole('button', { name: 'Visitors: 17' })).toBeVisible();
  });

  it('refetches the counts on a return to Home', async () => {
    const { backend } = await renderHome(STAFF, { desk: EMPTY_DESK });
    await pressButton('Visitors: 0');
    backend.setRoute('GET /home', buildHome({ desk: { ...EMPTY_DESK, bookingCount: 4 } }));

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Bookings: 4' })).toBeVisible();
  });

  it('says so when nothing needs attention', async () => {
    await renderHome(STAFF, { desk: EMPTY_DESK });

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  it('shows a manager how long the oldest approval has waited', async () => {
    const approvals = { count: 3, oldestCreatedAt: subHours(new Date(), 50) };

    await renderHome(MANAGER, { desk: EMPTY_DESK, management: { ...EMPTY_MANAGEMENT, approvals } });

    expect(await screen.findByText('Oldest has waited 2 days')).toBeVisible();
  });
});

describe('when GET /home fails', () => {
  it('offers a retry', async () => {
    await renderApp({ routes: { 'GET /home': SERVER_ERROR } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  it.each([
    ['Open key card', 'KeyCard', RESIDENT],
    ['Add visitor', 'VisitorForm', RESIDENT],
    ['Book', 'Amenities', RESIDENT],
    ['Visitor desk', 'VisitorDesk', STAFF],
    ['Post update', 'UpdateForm', MANAGER],
  ])('"%s" still opens %s', async (label, routeName, user) => {
    await renderApp({ user, routes: { 'GET /home': SERVER_ERROR } });

    await pressButton(label);

    await waitFor(() => expect(rootNavigation.getCurrentRoute().name).toBe(routeName));
  });
});
