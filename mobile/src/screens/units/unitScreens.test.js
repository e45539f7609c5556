import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///units.csv', name: 'units.csv' }],
  }),
}));

const UNIT = { id: 'unit-1', label: '2B', floor: 2, residentNames: [] };

function renderAsManager(screenName, routes, params) {
  return renderApp({ user: MANAGER, screenName, routes, params });
}

describe('UnitsScreen', () => {
  it('opens a unit for editing', async () => {
    await renderAsManager('Units', { 'GET /units': buildPage([UNIT]) });

    await pressButton('Unit 2B');

    expect(await screen.findByLabelText('Unit number')).toHaveDisplayValue('2B');
  });
});

describe('UnitFormScreen', () => {
  it('sends a negative floor as a number', async () => {
    const { backend } = await renderAsManager('UnitForm', { 'POST /units': UNIT });
    await fillField('Unit number', 'B1');
    await fillField('Floor', '-1');

    await pressButton('Add unit');

    expect((await waitForRequest(backend, 'POST /units')).body).toEqual({ label: 'B1', floor: -1 });
  });

  it('deletes a unit after confirmation', async () => {
    await renderAsManager('UnitForm', { 'DELETE /units/unit-1': {} }, { unit: UNIT });

    await pressButton('Delete unit');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Unit deleted')).toBeOnTheScreen();
  });

  it('offers no deletion of an occupied unit', async () => {
    await renderAsManager('UnitForm', {}, { unit: { ...UNIT, residentNames: ['Maya Chen'] } });

    await screen.findByText('Maya Chen');

    expect(screen.queryByText('Delete unit')).toBeNull();
  });
});

describe('GenerateUnitsScreen', () => {
  it('previews the labels of the entered layout', async () => {
    await renderAsManager('GenerateUnits');

    await fillField('Top floor', '25');
    await fillField('Units a floor', '12');
    fireEvent.press(screen.getByRole('radio', { name: /Digits/ }));

    expect(await screen.findByText('2512')).toBeVisible();
  });

  it('reports the units that already existed', async () => {
    await renderAsManager('GenerateUnits', { 'POST /units/generate': { newCount: 58, existingCount: 2 } });

    await pressButton('Add 60 units');

    expect(await screen.findByText('58 units added · 2 already here')).toBeOnTheScreen();
  });
});

describe('ImportUnitsScreen', () => {
  const REPORT = {
    newCount: 1,
    existingCount: 0,
    errorCount: 0,
    newUnits: [{ row: 2, label: '007', floor: 1 }],
    existingUnits: [],
    errors: [],
  };

  async function renderPreview(response) {
    const app = await renderAsManager('ImportUnits', { 'POST /units/import': response });
    await pressButton('Choose a file');
    return app;
  }

  it('sends a dry run before the import', async () => {
    const { backend } = await renderPreview(REPORT);

    await pressButton('Import 1 unit');

    await screen.findByText('1 unit added');
    const queries = backend.listRequests('POST /units/import').map((request) => request.query);
    expect(queries).toEqual([{ dryRun: 'true' }, { dryRun: 'false' }]);
  });

  it('offers no import while a row has an error', async () => {
    await renderPreview({ ...REPORT, errorCount: 1, errors: [{ row: 3, message: 'The floor is missing.' }] });

    await screen.findByText('The floor is missing.');

    expect(screen.queryByText('Import 1 unit')).toBeNull();
  });

  it('shows why the server refused the file', async () => {
    const message = 'This file is not UTF-8 text.';

    await renderPreview(buildErrorResponse(422, { code: 'validation_failed', message }));

    expect(await screen.findByText(message)).toBeVisible();
  });

  it('retries a failed preview with the same file', async () => {
    const { backend } = await renderPreview(buildErrorResponse(500, {}));
    await screen.findByText('units.csv');
    backend.setRoute('POST /units/import', REPORT);

    await pressButton('Try again');

    expect(await screen.findByText('Unit 007')).toBeVisible();
  });
});
