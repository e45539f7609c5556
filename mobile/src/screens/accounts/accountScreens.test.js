import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, TOKENS, waitForRequest } from '../../../test/renderApp';
import { MANAGER, RESIDENT, STAFF } from '../../../test/userFixtures';
import { writeStoredItems } from '../../features/outbox/outboxStorage';

jest.mock('../../features/photos/pickPhotos', () => ({
  pickPhotos: async () => ({ photos: [{ uri: 'file:///avatar.jpg' }], isDenied: false }),
}));

const UNSENT_MESSAGE = {
  id: 'message-1',
  type: 'message',
  payload: { conversationId: 'conversation-1', text: 'On my way' },
  photoPaths: [],
  state: 'failed',
};

function applyProfileChanges({ body }) {
  return { ...RESIDENT, ...body };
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

describe('EditProfileScreen', () => {
  async function renderProfileForm(user = RESIDENT) {
    const routes = { 'PATCH /me': applyProfileChanges, 'POST /uploads': { id: 'upload-2' } };
    const { backend } = await renderApp({ user, screenName: 'EditProfile', routes });
    return backend;
  }

  async function submitProfileForm(backend) {
    await pressButton('Save changes');
    await screen.findByText('Profile saved');
    return (await waitForRequest(backend, 'PATCH /me')).body;
  }

  it('sends the edited details', async () => {
    const backend = await renderProfileForm();
    await fillField('Phone', '212 555 0111');
    fireEvent.press(screen.getByRole('switch', { name: /Show my unit/ }));

    const body = await submitProfileForm(backend);

    expect(body).toEqual({ name: RESIDENT.name, phone: '212 555 0111', isUnitVisible: true, avatarId: null });
  });

  it('uploads a chosen avatar', async () => {
    const backend = await renderProfileForm();
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await screen.findByText('Change photo');

    const body = await submitProfileForm(backend);

    expect(body.avatarId).toBe('upload-2');
  });

  it('clears a removed avatar', async () => {
    const backend = await renderProfileForm({ ...RESIDENT, avatarId: 'upload-1', avatarUrl: '/uploads/1' });
    await pressButton('Remove photo');

    const body = await submitProfileForm(backend);

    expect(body.avatarId).toBeNull();
  });
});

describe('PasswordScreen', () => {
  async function renderFilledForm(response) {
    const { backend } = await renderApp({
      screenName: 'Password',
      routes: { 'POST /auth/change-password': response },
    });
    await fillField('Current password', 'correct horse battery');
    await fillField('New password', 'another long password');
    return backend;
  }

  it('fetches the key card again after the change', async () => {
    const backend = await renderFilledForm(RESIDENT);
    // The launch and the socket connection each fetch the card once.
    await waitFor(() => expect(backend.listRequests('GET /keycard')).toHaveLength(2));

    await pressButton('Save password');

    await waitFor(() => expect(backend.listRequests('GET /keycard')).toHaveLength(3));
  });

  it('shows a wrong current password beside its field', async () => {
    const fields = { currentPassword: 'That is not your current password.' };
    await renderFilledForm(buildErrorResponse(401, { code: 'invalid_credentials', fields }));

    await pressButton('Save password');

    expect(await screen.findByText(fields.currentPassword)).toBeVisible();
  });
});

describe('NotificationSettingsScreen', () => {
  function renderSettings(response) {
    return renderApp({ screenName: 'NotificationSettings', routes: { 'PATCH /me': response } });
  }

  async function switchOff(name) {
    fireEvent.press(await screen.findByRole('switch', { name, checked: true }));
  }

  it('saves both of two quick changes', async () => {
    const { backend } = await renderSettings(applyProfileChanges);

    await switchOff(/Packages/);
    await switchOff(/Messages/);

    await waitFor(() =>
      expect(backend.listRequests('PATCH /me').at(-1).body).toEqual({
        mutedCategories: ['packages', 'messages'],
      }),
    );
  });

  it('switches back on when the save fails', async () => {
    await renderSettings(buildErrorResponse(500, {}));

    await switchOff(/Packages/);

    await screen.findByText('Something went wrong. Please try again.');
    expect(await screen.findByRole('switch', { name: /Packages/, checked: true })).toBeVisible();
  });
});
