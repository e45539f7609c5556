import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/fakeBackend';
import { buildCredential } from '../../../test/keyCardFixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { MANAGER, RESIDENT } from '../../../test/userFixtures';

describe('MoveOutScreen', () => {
  const PREVIEW = {
    user: RESIDENT,
    visitorCount: 0,
    bookingCount: 2,
    refundCents: 4000,
    rsvpCount: 0,
    listingCount: 0,
    entryPermissionCount: 0,
  };

  async function renderPreview(moveOutResponse = RESIDENT) {
    const path = `/users/${RESIDENT.id}/move-out`;
    const routes = { [`GET ${path}`]: PREVIEW, [`POST ${path}`]: moveOutResponse };
    await renderApp({ user: MANAGER, screenName: 'MoveOut', params: { id: RESIDENT.id }, routes });
    await screen.findByText('2 upcoming bookings');
  }

  it('shows the amount that will be refunded', async () => {
    await renderPreview();

    expect(screen.getByText('Will be cancelled, with $40 refunded')).toBeVisible();
  });

  it('omits a kind of record with a count of zero', async () => {
    await renderPreview();

    expect(screen.queryByText(/visitor pass/)).toBeNull();
  });

  it('moves the resident out after confirmation', async () => {
    await renderPreview();

    await pressButton('Move out');
    await pressButton('Yes, move out');

    expect(await screen.findByText('Maya Chen has moved out')).toBeOnTheScreen();
  });

  it('shows a refusal from the server', async () => {
    const message = 'The building needs a manager.';
    await renderPreview(buildErrorResponse(409, { code: 'last_manager', message }));

    await pressButton('Move out');
    await pressButton('Yes, move out');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('DeleteAccountScreen', () => {
  async function submitDeletion({ user = RESIDENT, response = {} } = {}) {
    const routes = { 'POST /auth/delete-account': response, 'GET /keycard': buildCredential() };
    const app = await renderApp({ user, screenName: 'DeleteAccount', routes });
    await fillField('Password', 'correct horse battery');
    await pressButton('Delete my account');
    return app;
  }

  it.each(['active', 'pending'])('confirms the deletion to a user who is %s', async (status) => {
    await submitDeletion({ user: { ...RESIDENT, status } });

    expect(await screen.findByText('Your account has been deleted.')).toBeVisible();
  });

  it('leaves nothing on the phone', async () => {
    const { deviceAdapters } = await submitDeletion();

    await screen.findByText('Welcome home');

    expect([...deviceAdapters.secureStore.values.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
  });

  it('shows a wrong password beside the field', async () => {
    const fields = { password: 'That is not your password.' };

    await submitDeletion({ response: buildErrorResponse(401, { code: 'invalid_credentials', fields }) });

    expect(await screen.findByText(fields.password)).toBeVisible();
  });
});
