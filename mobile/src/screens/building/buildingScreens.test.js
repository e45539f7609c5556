import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { BUILDING, MANAGER } from '../../../test/userFixtures';

const EMPTY_DESK = {
  visitors: { expected: 0, checkedIn: 0 },
  bookingCount: 0,
  requests: { openCount: 0, urgentCount: 0, unassignedUrgentCount: 0 },
  packageCount: 0,
};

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

describe('SetupChecklist', () => {
  function renderChecklist() {
    const management = {
      approvals: { count: 0, oldestCreatedAt: null },
      reports: { count: 0, hiddenCount: 0 },
      setupChecklist: { building: true, units: false, staff: true, amenities: false, reader: false },
    };
    const routes = {
      'GET /home': { updates: [], unreadNotificationCount: 0, personal: null, desk: EMPTY_DESK, management },
      'GET /units': buildPage([]),
      'DELETE /building/setup-checklist': {},
    };
    return renderApp({ user: MANAGER, routes });
  }

  it('counts the completed steps', async () => {
    await renderChecklist();

    expect(await screen.findByText('2 of 5 done')).toBeVisible();
  });

  it('opens the screen of a step', async () => {
    await renderChecklist();

    await pressButton('Add the units');

    expect(await screen.findByText('No units yet')).toBeVisible();
  });

  it('is dismissed after confirmation', async () => {
    const { backend } = await renderChecklist();

    await pressButton('Hide');
    await pressButton('Hide checklist');

    await waitFor(() => expect(backend.listRequests('DELETE /building/setup-checklist')).toHaveLength(1));
  });
});
