import { EventEmitter, once } from 'node:events';
import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { buildPage } from '../../../test/fakeBackend';
import { fillField, openScreen, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { RESIDENT, STAFF } from '../../../test/userFixtures';
import { rootNavigation } from '../../navigation/rootNavigation';

const PARCEL = {
  id: 'package-1',
  unitLabel: '12B',
  carrier: 'UPS',
  storageLocation: 'Shelf C',
  status: 'waiting',
  recipients: [{ id: RESIDENT.id, name: RESIDENT.name }],
  loggedByName: STAFF.name,
  createdAt: new Date(),
  collectedAt: null,
  photoUrl: null,
  thumbnailUrl: null,
};

const COLLECTED_PARCEL = {
  ...PARCEL,
  status: 'collected',
  collectedAt: new Date(),
  collectorName: RESIDENT.name,
  releasedByName: STAFF.name,
};

function renderPackageScreen(screenName, { user = STAFF, parcel = PARCEL } = {}) {
  const routes = {
    'GET /units': buildPage([{ id: RESIDENT.unitId, label: '12B', residentNames: [] }]),
    'GET /packages': buildPage([parcel], { counts: { waiting: 1, collectedToday: 2 } }),
    'POST /packages': parcel,
    'GET /packages/package-1': parcel,
    'DELETE /packages/package-1': {},
    'POST /packages/package-1/collect': COLLECTED_PARCEL,
    'POST /packages/package-1/undo-collection': PARCEL,
  };
  return renderApp({ user, screenName, params: { id: parcel.id }, routes });
}

describe('PackagesScreen', () => {
  it('records a recipient as the collector', async () => {
    const { backend } = await renderPackageScreen('Packages');

    await pressButton('Hand over UPS package for 12B');
    await pressButton('Maya Chen');

    const { body } = await waitForRequest(backend, 'POST /packages/package-1/collect');
    expect(body).toEqual({ collectorId: RESIDENT.id });
  });

  it('records another collector by name', async () => {
    const { backend } = await renderPackageScreen('Packages');
    await pressButton('Hand over UPS package for 12B');
    await pressButton('Someone else');
    await fillField('Collected by', 'Tom Weiss');

    await pressButton('Mark as collected');

    const { body } = await waitForRequest(backend, 'POST /packages/package-1/collect');
    expect(body).toEqual({ collectorId: null, collectorName: 'Tom Weiss' });
  });

  it('offers a resident no desk actions', async () => {
    await renderPackageScreen('Packages', { user: RESIDENT });

    await screen.findByText('UPS package');

    expect(screen.queryByText(/Hand over|Log a package/)).toBeNull();
  });
});

describe('PackageFormScreen', () => {
  async function renderFilledForm({ carrier = 'UPS', parcel } = {}) {
    const app = await renderPackageScreen('PackageForm', { parcel });
    await pressButton('Unit: Choose a unit');
    await pressButton('Unit 12B');
    fireEvent.press(screen.getByRole('radio', { name: carrier }));
    return app;
  }

  it('clears the unit for the next package', async () => {
    await renderFilledForm();

    await pressButton('Log and notify');

    expect(await screen.findByRole('button', { name: 'Unit: Choose a unit' })).toBeVisible();
  });

  it('keeps the carrier for the next package', async () => {
    await renderFilledForm();

    await pressButton('Log and notify');

    await screen.findByText('Logged for 12B. We told Maya Chen.');
    expect(screen.getByRole('radio', { name: 'UPS' })).toBeChecked();
  });

  it('sends the typed name of another carrier', async () => {
    const { backend } = await renderFilledForm({ carrier: 'Other' });
    await fillField('Delivered by', 'Royal Mail');

    await pressButton('Log and notify');

    expect((await waitForRequest(backend, 'POST /packages')).body.carrier).toBe('Royal Mail');
  });

  it('warns when the unit has no one to notify', async () => {
    await renderFilledForm({ parcel: { ...PARCEL, recipients: [] } });

    await pressButton('Log and notify');

    expect(await screen.findByText(/no one was told/)).toBeVisible();
  });
});

describe('PackageScreen', () => {
  it.each([
    ['25 min', 25],
    ['5 h', 330],
    ['2 days', 3000],
  ])('shows "%s" for a package held %i minutes', async (expectedText, minuteCount) => {
    const parcel = { ...COLLECTED_PARCEL, createdAt: subMinutes(COLLECTED_PARCEL.collectedAt, minuteCount) };

    await renderPackageScreen('Package', { parcel });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('removes a package after confirmation', async () => {
    await renderPackageScreen('Package');

    await pressButton('Remove package');
    await pressButton('Yes, remove it');

    expect(await screen.findByText('Package removed')).toBeOnTheScreen();
  });

  it('leaves the list open when a removal finishes after Back', async () => {
    const { backend } = await renderPackageScreen('Packages');
    const responseEvents = new EventEmitter();
    const response = once(responseEvents, 'send');
    backend.setRoute('DELETE /packages/package-1', () => response);
    openScreen('Package', { id: PARCEL.id });
    await pressButton('Remove package');
    await pressButton('Yes, remove it');
    await waitForRequest(backend, 'DELETE /packages/package-1');
    await pressButton('Back');

    responseEvents.emit('send');

    await screen.findByText('Package removed');
    expect(rootNavigation.getCurrentRoute().name).toBe('Packages');
  });

  it('undoes a collection after confirmation', async () => {
    await renderPackageScreen('Package', { parcel: COLLECTED_PARCEL });

    await pressButton('Undo handover');
    await pressButton('Mark as waiting');

    expect(await screen.findByText('Package is waiting again')).toBeOnTheScreen();
  });
});
