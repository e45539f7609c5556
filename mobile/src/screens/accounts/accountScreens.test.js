import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { RESIDENT } from '../../../test/userFixtures';

jest.mock('../../features/photos/pickPhotos', () => ({
  pickPhotos: async () => ({ photos: [{ uri: 'file:///avatar.jpg' }], isDenied: false }),
}));

function applyProfileChanges({ body }) {
  return { ...RESIDENT, ...body };
}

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
