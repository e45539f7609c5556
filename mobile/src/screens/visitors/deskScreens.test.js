import { getDayRange } from '@fanlight/contracts/buildingTime';
import { fireEvent, screen } from '@testing-library/react-native';
import { addHours, addMilliseconds, subMinutes } from 'date-fns';
import { buildPage, stallResponse } from '../../../test/fakeBackend';
import { createFakeDeviceAdapters } from '../../../test/fakeDeviceAdapters';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { BUILDING, RESIDENT, STAFF } from '../../../test/userFixtures';
import { buildVisitor } from '../../../test/visitorFixtures';

/** The visit starts in the last millisecond of the building's day, so it is early at any time of day. */
function buildEarlyVisitor() {
  const { end } = getDayRange(new Date(), BUILDING.timeZone);
  return buildVisitor({ windowStart: addMilliseconds(end, -1), windowEnd: addHours(end, 1) });
}

function renderAsStaff(screenName, visitor) {
  const routes = {
    'GET /visitors/desk': buildPage([visitor]),
    'GET /visitors/visitor-1': visitor,
    'POST /visitors/visitor-1/check-in': visitor,
    'POST /visitors/visitor-1/undo-check-in': visitor,
  };
  return renderApp({ user: STAFF, screenName, routes });
}

describe('VisitorDeskScreen', () => {
  it('checks in a due visitor with one tap', async () => {
    await renderAsStaff('VisitorDesk', buildVisitor());

    await pressButton('Check in Jordan Lee');

    expect(await screen.findByText('Jordan Lee is checked in')).toBeOnTheScreen();
  });

  it('keeps Check in busy until the list is refetched', async () => {
    const { backend } = await renderAsStaff('VisitorDesk', buildVisitor());
    await screen.findByText('Jordan Lee');
    backend.setRoute('GET /visitors/desk', stallResponse);

    await pressButton('Check in Jordan Lee');

    await screen.findByText('Jordan Lee is checked in');
    expect(screen.getByRole('button', { name: 'Check in Jordan Lee' })).toBeBusy();
  });

  it('asks before an early check-in', async () => {
    await renderAsStaff('VisitorDesk', buildEarlyVisitor());

    await pressButton('Check in Jordan Lee');

    expect(await screen.findByText('Check in early?')).toBeVisible();
  });

  it('undoes a recent check-in', async () => {
    await renderAsStaff('VisitorDesk', buildVisitor({ status: 'checked_in', checkedInAt: new Date() }));

    await pressButton('Undo check-in of Jordan Lee');
    await pressButton('Undo check-in');

    expect(await screen.findByText('Check-in undone')).toBeOnTheScreen();
  });

  it('offers no undo after 5 minutes', async () => {
    await renderAsStaff(
      'VisitorDesk',
      buildVisitor({ status: 'checked_in', checkedInAt: subMinutes(new Date(), 6) }),
    );

    await screen.findByText('Jordan Lee');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('VisitorPassScreen at the desk', () => {
  function renderPass(visitor) {
    const routes = { 'GET /visitors/visitor-1': visitor };
    return renderApp({ user: STAFF, screenName: 'VisitorPass', params: { id: visitor.id }, routes });
  }

  it('warns of a pass for a later day', async () => {
    await renderPass(buildVisitor({ windowStart: addHours(new Date(), 48) }));

    expect(await screen.findByText(/^Not valid today/)).toBeVisible();
  });

  it('offers no check-in for a later day', async () => {
    await renderPass(buildVisitor({ windowStart: addHours(new Date(), 48) }));

    await screen.findByText('Jordan Lee');

    expect(screen.queryByText('Check in')).toBeNull();
  });

  it('offers staff the check-in of their own visitor', async () => {
    await renderAsStaff('ScanPass', buildVisitor({ hostId: STAFF.id }));

    fireEvent(await screen.findByTestId('camera'), 'scan', '048291');

    expect(await screen.findByText('Check in')).toBeVisible();
  });

  it('warns of a pass that starts later today', async () => {
    await renderPass(buildEarlyVisitor());

    expect(await screen.findByText(/^Not due yet/)).toBeVisible();
  });
});

describe('ScanPassScreen', () => {
  it('opens the pass of a scanned code', async () => {
    await renderAsStaff('ScanPass', buildVisitor({ passCode: '048291' }));

    fireEvent(await screen.findByTestId('camera'), 'scan', '048291');

    expect(await screen.findByText('Visitor pass')).toBeVisible();
  });

  it('reports a code that is not on today’s list', async () => {
    await renderAsStaff('ScanPass', buildVisitor({ passCode: '048291' }));

    fireEvent(await screen.findByTestId('camera'), 'scan', '999999');

    expect(await screen.findByText('No pass for today has that code.')).toBeOnTheScreen();
  });

  it('links to the system settings when the camera is denied', async () => {
    const deviceAdapters = createFakeDeviceAdapters();
    deviceAdapters.scanner.requestPermission.mockResolvedValue(false);
    await renderApp({ user: STAFF, screenName: 'ScanPass', deviceAdapters });

    await pressButton('Open Settings');

    expect(deviceAdapters.systemSettings.openSettings).toHaveBeenCalled();
  });
});

describe('WalkInFormScreen', () => {
  it('sends the chosen unit', async () => {
    const unit = { id: RESIDENT.unitId, label: '12B', residentNames: ['Maya Chen'] };
    const routes = { 'GET /units': buildPage([unit]), 'POST /visitors/walk-ins': buildVisitor() };
    const { backend } = await renderApp({ user: STAFF, screenName: 'WalkInForm', routes });
    await fillField('Name', 'Tom Weiss');
    await pressButton('Visiting: Choose a unit');
    await pressButton('Unit 12B');

    await pressButton('Check in');

    const { body } = await waitForRequest(backend, 'POST /visitors/walk-ins');
    expect(body).toMatchObject({ name: 'Tom Weiss', unitId: unit.id });
  });
});
