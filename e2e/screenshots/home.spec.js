import { DEMO_PASSWORD, getDemoEmail } from '@fanlight/dev/seed/demoPeople.js';
import { getText, setOffline, signIn } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { failRequests, stallRequests } from '../support/responses.js';

const EMPTY_HOME = { updates: [], unreadNotificationCount: 0, personal: null, desk: null, management: null };

async function reloadWithHome(page, parts) {
  await page.route('**/home', (route) => route.fulfill({ json: { ...EMPTY_HOME, ...parts } }));
  await page.reload();
}

async function scrollToEnd(page) {
  await getText(page, 'Key card').hover();
  await page.mouse.wheel(0, 2000);
}

test('home of a resident', async ({ openApp }) => {
  const page = await openApp('maya');
  await captureScreen(page, 'home/resident', { readyText: 'Jordan Lee', includeNarrow: true });
  await setOffline(page, true);
  await captureScreen(page, 'home/offline', { readyText: 'Offline' });
  await scrollToEnd(page);
  await captureScreen(page, 'home/resident-scrolled', { readyText: 'Open requests' });
});

test('home of staff', async ({ openApp }) => {
  await captureScreen(await openApp('luis'), 'home/staff', { readyText: 'Needs you' });
});

test('home of a manager', async ({ openApp, backend }) => {
  const page = await openApp('dana');
  await captureScreen(page, 'home/manager', { readyText: 'Needs you' });
  await backend.requestAs('dana', 'PATCH /me', { name: LONG_NAME });
  await page.reload();
  await captureScreen(page, 'home/manager-long-name', {
    readyText: 'Hello, Maximiliana',
    includeNarrow: true,
  });
});

test('home of a manager on the first day', async ({ openApp }) => {
  const page = await openApp('dana');
  await reloadWithHome(page, {
    desk: {
      visitors: { expected: 0, checkedIn: 0 },
      bookingCount: 0,
      requests: { openCount: 0, urgentCount: 0, unassignedUrgentCount: 0 },
      packageCount: 0,
    },
    management: {
      approvals: { count: 0, oldestCreatedAt: null },
      reports: { count: 0, hiddenCount: 0 },
      setupChecklist: { building: true, units: false, staff: false, amenities: false, reader: false },
    },
  });
  await captureScreen(page, 'home/manager-first-day', { readyText: 'All caught up' });
});

test('home of a new resident', async ({ openApp }) => {
  const page = await openApp('maya');
  await reloadWithHome(page, {
    personal: { todaysVisitors: [], laterVisitors: [], bookings: [], requests: [], packages: [] },
  });
  await captureScreen(page, 'home/empty', { readyText: 'Nothing planned today' });
});

for (const { state, interceptRequests, readyText } of [
  { state: 'loading', interceptRequests: stallRequests, readyText: 'Loading' },
  { state: 'error', interceptRequests: failRequests, readyText: 'Try again' },
]) {
  test(`home ${state}`, async ({ openApp }) => {
    const page = await openApp();
    await interceptRequests(page, '/home');
    await signIn(page, { email: getDemoEmail('maya'), password: DEMO_PASSWORD });
    await captureScreen(page, `home/${state}`, { readyText });
  });
}
