import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours, subHours } from 'date-fns';
import { setStringAsync } from 'expo-clipboard';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
  waitForRequest,
} from '../../../test/renderApp';
import { buildVisitor } from '../../../test/visitorFixtures';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///pass.png' }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const VISITOR = buildVisitor();

describe('VisitorsScreen', () => {
  it('offers to add a visitor when the list is empty', async () => {
    await renderApp({ screenName: 'Visitors', routes: { 'GET /visitors': buildPage([]) } });

    await pressButton('Add visitor');

    expect(await screen.findByText('Create pass')).toBeVisible();
  });

  it('copies the code of an upcoming pass', async () => {
    await renderApp({ screenName: 'Visitors', routes: { 'GET /visitors': buildPage([VISITOR]) } });

    await pressButton('Copy the code of Jordan Lee');

    await screen.findByText('Code copied');
    expect(setStringAsync).toHaveBeenCalledWith('048291');
  });

  it('shows the cached list after an offline cold start', async () => {
    const app = await renderApp({
      screenName: 'Visitors',
      routes: { 'GET /visitors': buildPage([VISITOR]) },
    });
    await screen.findByText('Jordan Lee');
    setNetworkConnected(false);

    await restartApp(app);
    openScreen('Visitors');

    expect(await screen.findByText('Jordan Lee')).toBeVisible();
  });
});

describe('VisitorFormScreen', () => {
  async function renderFilledForm(response) {
    const routes = { 'POST /visitors': response, 'GET /visitors/visitor-1': VISITOR };
    const app = await renderApp({ screenName: 'VisitorForm', routes });
    await fillField('Name', 'Jordan Lee');
    return app;
  }

  it('shows the pass code after saving', async () => {
    await renderFilledForm(VISITOR);

    await pressButton('Create pass');

    expect(await screen.findByText('048 291')).toBeVisible();
  });

  it('submits once on a double tap', async () => {
    const { backend } = await renderFilledForm(VISITOR);
    const button = screen.getByRole('button', { name: 'Create pass' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('048 291');
    expect(backend.listRequests('POST /visitors')).toHaveLength(1);
  });

  it('keeps the duration when the start moves', async () => {
    const { backend } = await renderFilledForm(VISITOR);
    const windowStart = addHours(new Date(), 48);
    await pressButton(/^From date/);
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', windowStart);

    await pressButton('Create pass');

    const { body } = await waitForRequest(backend, 'POST /visitors');
    expect(body.windowEnd).toBe(addHours(windowStart, 4).toISOString());
  });

  it('refuses a window that ends before it starts', async () => {
    await renderFilledForm(VISITOR);
    await pressButton(/^Until time/);
    fireEvent(screen.getByTestId('date-time-picker'), 'pick', subHours(new Date(), 2));

    await pressButton('Create pass');

    expect(await screen.findByText('The visit must end after it starts.')).toBeVisible();
  });

  it('shows a field message from the server', async () => {
    const fields = { windowEnd: 'That time has already passed.' };
    await renderFilledForm(buildErrorResponse(422, { code: 'validation_failed', fields }));

    await pressButton('Create pass');

    expect(await screen.findByText(fields.windowEnd)).toBeVisible();
  });

  it('keeps the fields after a failed save', async () => {
    await renderFilledForm(buildErrorResponse(500, {}));

    await pressButton('Create pass');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jordan Lee');
  });

  it('stays on Home when a save finishes after the user has left', async () => {
    let sendResponse;
    const { backend } = await renderFilledForm(() => new Promise((resolve) => (sendResponse = resolve)));
    await pressButton('Create pass');
    await waitForRequest(backend, 'POST /visitors');
    await pressButton('Back');
    await pressButton('Discard');
    await screen.findByText('Hello, Maya');

    sendResponse(VISITOR);

    await screen.findByText('Pass created');
    expect(screen.getByText('Hello, Maya')).toBeVisible();
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderFilledForm(VISITOR);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('VisitorPassScreen', () => {
  function renderPass(visitor) {
    const routes = { 'GET /visitors/visitor-1': visitor, 'POST /visitors/visitor-1/cancel': visitor };
    return renderApp({ screenName: 'VisitorPass', params: { id: visitor.id }, routes });
  }

  it('shares the pass as an image', async () => {
    const { deviceAdapters } = await renderPass(VISITOR);

    await pressButton('Share pass');

    await waitFor(() =>
      expect(deviceAdapters.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ uri: 'file:///pass.png' }),
      ),
    );
  });

  it('cancels the pass after confirmation', async () => {
    await renderPass(VISITOR);

    await pressButton('Cancel pass');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Pass cancelled')).toBeOnTheScreen();
  });

  it('has no Edit button after check-in', async () => {
    await renderPass(buildVisitor({ status: 'checked_in', checkedInAt: new Date() }));

    await screen.findByText('Arrived');

    expect(screen.queryByText('Edit')).toBeNull();
  });

  it('fills the form from a past visitor', async () => {
    await renderPass(buildVisitor({ status: 'expired' }));

    await pressButton('Invite again');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Jordan Lee');
  });
});
