import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setAppState } from '../../../test/fakeAppState';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { createFakeDeviceAdapters } from '../../../test/fakeDeviceAdapters';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { buildUpdate } from '../../../test/updateFixtures';
import { MANAGER } from '../../../test/userFixtures';

const DENIED_TEXT = /Notifications are off/;

describe('UpdatesScreen', () => {
  const routes = { 'GET /updates': buildPage([]) };

  function renderWithoutPermission() {
    const deviceAdapters = createFakeDeviceAdapters();
    deviceAdapters.pushGateway.hasPermission.mockResolvedValue(false);
    return renderApp({ screenName: 'Updates', routes, deviceAdapters });
  }

  it('offers a resident no way to post', async () => {
    await renderApp({ screenName: 'Updates', routes });

    await screen.findByText('No updates yet');

    expect(screen.queryByText('Post update')).toBeNull();
  });

  it('shows an update on update:new', async () => {
    const { backend } = await renderApp({ screenName: 'Updates', routes });
    await backend.waitForSocket();
    await screen.findByText('No updates yet');
    backend.setRoute('GET /updates', buildPage([buildUpdate()]));

    await backend.emitEvent('update:new', buildUpdate());

    expect(await screen.findByText('Window cleaning')).toBeVisible();
  });

  it('removes a deleted update on record:changed', async () => {
    const { backend } = await renderApp({
      screenName: 'Updates',
      routes: { 'GET /updates': buildPage([buildUpdate()]) },
    });
    await backend.waitForSocket();
    await screen.findByText('Window cleaning');
    backend.setRoute('GET /updates', buildPage([]));

    await backend.emitEvent('record:changed', { targetType: 'update' });

    expect(await screen.findByText('No updates yet')).toBeVisible();
  });

  it('links to the system settings when notifications are denied', async () => {
    const { deviceAdapters } = await renderWithoutPermission();

    await pressButton('Open Settings');

    expect(deviceAdapters.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('removes the banner after permission is granted in the system settings', async () => {
    const { deviceAdapters } = await renderWithoutPermission();
    await screen.findByText(DENIED_TEXT);
    deviceAdapters.pushGateway.hasPermission.mockResolvedValue(true);

    act(() => setAppState('active'));

    await waitFor(() => expect(screen.queryByText(DENIED_TEXT)).not.toBeOnTheScreen());
  });
});

describe('UpdateScreen', () => {
  const PINNED_UPDATE = buildUpdate({ urgent: true, isPinned: true, readCount: 12 });

  function renderAsManager() {
    const routes = { 'GET /updates/update-1': PINNED_UPDATE, 'DELETE /updates/update-1': {} };
    return renderApp({ user: MANAGER, screenName: 'Update', params: { id: 'update-1' }, routes });
  }

  it('clears the unread mark in the list', async () => {
    const unreadUpdate = buildUpdate({ isRead: false });
    const routes = {
      'GET /updates': buildPage([unreadUpdate]),
      'GET /updates/update-1': unreadUpdate,
    };
    const { backend } = await renderApp({ screenName: 'Updates', routes });
    backend.setRoute('POST /updates/update-1/read', () => Object.assign(unreadUpdate, { isRead: true }));
    await screen.findByText(/^New · /);

    await pressButton(/Window cleaning/);
    await screen.findByText(MANAGER.name);
    await pressButton('Back');

    await waitFor(() => expect(screen.queryByText(/^New · /)).not.toBeOnTheScreen());
  });

  it('lets a resident call the desk', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const routes = { 'GET /updates/update-1': buildUpdate() };
    await renderApp({ screenName: 'Update', params: { id: 'update-1' }, routes });

    await pressButton('Questions? Call the desk');

    expect(openUrl).toHaveBeenCalledWith('tel:+12125550100');
  });

  it('shows a manager the read count', async () => {
    await renderAsManager();

    expect(await screen.findByText('Read by 12 people')).toBeVisible();
  });

  it('unpins an update', async () => {
    const { backend } = await renderAsManager();
    backend.setRoute('POST /updates/update-1/unpin', { ...PINNED_UPDATE, isPinned: false });

    await pressButton('Unpin');

    expect(await screen.findByText('Update unpinned')).toBeOnTheScreen();
  });

  it('returns to the previous screen after a confirmed deletion', async () => {
    await renderAsManager();

    await pressButton('Delete update');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Hello, Dana')).toBeVisible();
  });
});

describe('UpdateFormScreen', () => {
  async function renderFilledForm(response) {
    const app = await renderApp({
      user: MANAGER,
      screenName: 'UpdateForm',
      routes: { 'POST /updates': response },
    });
    await fillField('Title', 'Water off');
    await fillField('Message', 'Until 3 PM.');
    return app;
  }

  it('previews the typed title', async () => {
    await renderFilledForm(buildUpdate());

    expect(await screen.findByText('Water off', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('posts an urgent update', async () => {
    const { backend } = await renderFilledForm(buildUpdate());
    fireEvent.press(screen.getByRole('switch'));

    await pressButton('Post to everyone');

    const { body } = await waitForRequest(backend, 'POST /updates');
    expect(body).toEqual({ title: 'Water off', body: 'Until 3 PM.', urgent: true, imageId: null });
  });

  it('keeps the text after a failed save', async () => {
    await renderFilledForm(buildErrorResponse(500, { code: 'internal_error', message: 'It failed.' }));

    await pressButton('Post to everyone');

    await screen.findByText('It failed.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Until 3 PM.');
  });

  it('removes the photo of an edited update', async () => {
    const update = buildUpdate({ imageId: 'upload-1', thumbnailUrl: '/uploads/upload-1/thumbnail' });
    const { backend } = await renderApp({ user: MANAGER, screenName: 'UpdateForm', params: { update } });

    await pressButton('Remove photo 1');
    await pressButton('Save changes');

    expect((await waitForRequest(backend, 'PATCH /updates/update-1')).body.imageId).toBeNull();
  });
});
