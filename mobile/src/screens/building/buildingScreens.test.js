import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { BUILDING, MANAGER } from '../../../test/userFixtures';

describe('BuildingSettingsScreen', () => {
  function renderSettings(overrides) {
    const routes = {
      'GET /building': { ...BUILDING, isConfigured: true, ...overrides },
      'GET /building/time-zones': buildPage([{ id: 'Europe/London', name: 'London', detail: 'UK Time' }]),
      'PUT /building': BUILDING,
    };
    return renderApp({ user: MANAGER, screenName: 'BuildingSettings', routes });
  }

  it('suggests the time zone of the phone on first setup', async () => {
    const { backend } = await renderSettings({ isConfigured: false, timeZone: 'Antarctica/Troll' });
    await fillField('Building name', 'Maple Court');

    await pressButton('Save settings');

    const { body } = await waitForRequest(backend, 'PUT /building');
    expect(body.timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
  });

  it('saves the time zone chosen from the list', async () => {
    const { backend } = await renderSettings();
    await pressButton('Time zone: New York');
    await pressButton('London');

    await pressButton('Save settings');

    const { body } = await waitForRequest(backend, 'PUT /building');
    expect(body).toEqual({ ...BUILDING, timeZone: 'Europe/London' });
  });

  it('asks for a name on first setup', async () => {
    await renderSettings({ isConfigured: false });

    await pressButton('Save settings');

    expect(await screen.findByText('Enter the building’s name.')).toBeVisible();
  });
});
