import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPage } from '../../../test/fakeBackend';
import { pressButton, renderApp, TOKENS, waitForRequest } from '../../../test/renderApp';
import { MANAGER, RESIDENT, STAFF } from '../../../test/userFixtures';
import { writeStoredItems } from '../../features/outbox/outboxStorage';
import { rootNavigation } from '../../navigation/rootNavigation';

const UNSENT_MESSAGE = {
  id: 'message-1',
  type: 'message',
  payload: { conversationId: 'conversation-1', text: 'On my way' },
  photoPaths: [],
  state: 'failed',
};

async function expectOpenRoute(routeName) {
  await waitFor(() => expect(rootNavigation.getCurrentRoute().name).toBe(routeName));
}

describe('MoreScreen', () => {
  async function renderMoreTab(options) {
    const app = await renderApp({ ...options, screenName: 'Tabs', params: { screen: 'More' } });
    await screen.findByText('Settings');
    return app;
  }

  it.each([
    ['resident', [], RESIDENT],
    ['staff member', ['Resident lookup'], STAFF],
    ['manager', ['Resident lookup', 'Manager console'], MANAGER],
  ])('shows a %s the restricted rows %j', async (_description, expectedTitles, user) => {
    await renderMoreTab({ user });

    const shownTitles = ['Resident lookup', 'Manager console'].filter((title) => screen.queryByText(title));

    expect(shownTitles).toEqual(expectedTitles);
  });

  it.each([
    ['Maya Chen', 'EditProfile', RESIDENT],
    ['Key card', 'KeyCard', RESIDENT],
    ['My visitors', 'Visitors', RESIDENT],
    ['My packages', 'Packages', RESIDENT],
    ['My bookings', 'Bookings', RESIDENT],
    ['My charges', 'Charges', RESIDENT],
    ['Updates', 'Updates', RESIDENT],
    ['Notifications', 'Inbox', RESIDENT],
    ['Notification settings', 'NotificationSettings', RESIDENT],
    ['Change password', 'Password', RESIDENT],
    ['Blocked people', 'BlockedPeople', RESIDENT],
    ['Delete my account', 'DeleteAccount', RESIDENT],
    ['Visitor desk', 'VisitorDesk', STAFF],
    ['Packages', 'Packages', STAFF],
    ['Resident lookup', 'ResidentLookup', STAFF],
    ['Today’s bookings', 'DayBookings', STAFF],
    ['Scan a key card', 'ScanKeyCard', STAFF],
    ['Manager console', 'Console', MANAGER],
  ])('has a row "%s" that opens %s', async (rowTitle, expectedRouteName, user) => {
    await renderMoreTab({ user });

    fireEvent.press(screen.getByText(rowTitle));

    await expectOpenRoute(expectedRouteName);
  });

  it('dials the front desk', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderMoreTab();

    await pressButton(/Call the front desk/);

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550100');
  });

  it('shows a manager how many accounts wait for approval', async () => {
    await renderMoreTab({
      user: MANAGER,
      routes: { 'GET /users': buildPage([], { counts: { pending: 3 } }) },
    });

    expect(await screen.findByText('3 waiting')).toBeVisible();
  });

  it('ends the server session on sign-out', async () => {
    const { backend } = await renderMoreTab();

    await pressButton('Sign out');

    const { body } = await waitForRequest(backend, 'POST /auth/logout');
    expect(body).toEqual({ refreshToken: TOKENS.refreshToken });
  });

  it('asks before signing out with an unsent item', async () => {
    await writeStoredItems(RESIDENT.id, [UNSENT_MESSAGE]);
    await renderMoreTab();

    await pressButton('Sign out');

    expect(await screen.findByText(/deletes 1 unsent message or request/)).toBeVisible();
  });
});

describe('ConsoleScreen', () => {
  it.each([
    ['Approvals', 'Approvals'],
    ['People', 'People'],
    ['Invite staff', 'InviteStaff'],
    ['Reports', 'Reports'],
    ['Key cards', 'KeyCards'],
    ['Door readers', 'Readers'],
    ['Access log', 'AccessLog'],
    ['Building settings', 'BuildingSettings'],
    ['Units', 'Units'],
    ['Amenity charges', 'BuildingCharges'],
    ['Audit log', 'AuditLog'],
  ])('has a row "%s" that opens %s', async (rowTitle, expectedRouteName) => {
    await renderApp({ user: MANAGER, screenName: 'Console' });

    fireEvent.press(await screen.findByText(rowTitle));

    await expectOpenRoute(expectedRouteName);
  });
});
