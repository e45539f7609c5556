import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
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
import { buildRequest, renderFilledRequestForm, REQUEST_DESCRIPTION } from '../../../test/requestFixtures';
import { RESIDENT, STAFF } from '../../../test/userFixtures';

const REQUESTS_SECTION = { screen: 'Services', params: { screen: 'Requests' } };

describe('RequestsScreen', () => {
  function renderList(requests) {
    return renderApp({
      screenName: 'Tabs',
      params: REQUESTS_SECTION,
      routes: { 'GET /requests': buildPage(requests) },
    });
  }

  it('shows the status of a request', async () => {
    await renderList([buildRequest({ status: 'on_hold' })]);

    expect(await screen.findByText('On hold')).toBeVisible();
  });

  it('offers a new request when the list is empty', async () => {
    await renderList([]);

    await pressButton('New request');

    expect(await screen.findByText('Send request')).toBeVisible();
  });
});

describe('RequestFormScreen', () => {
  it('requires a description', async () => {
    await renderApp({ screenName: 'RequestForm' });

    await pressButton('Send request');

    expect(await screen.findByText('Describe the problem.')).toBeVisible();
  });

  it('sends the entered values', async () => {
    const { backend } = await renderFilledRequestForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Urgent' }));
    fireEvent.press(screen.getByRole('switch'));

    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body).toMatchObject({
      category: 'plumbing',
      description: REQUEST_DESCRIPTION,
      priority: 'urgent',
      entryAllowed: true,
    });
  });

  it('offers a call to the desk for an urgent request', async () => {
    Linking.openURL.mockResolvedValue(true);
    await renderFilledRequestForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Urgent' }));

    await pressButton('Call the desk');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12125550100');
  });
});

describe('a request made offline', () => {
  async function submitOffline() {
    setNetworkConnected(false);
    const app = await renderFilledRequestForm();
    await pressButton('Send request');
    await screen.findByText('Pending');
    return app;
  }

  it('can be started from a list that was never cached', async () => {
    setNetworkConnected(false);
    await renderApp({ screenName: 'Tabs', params: { screen: 'Services' } });

    await pressButton('New request');

    expect(await screen.findByText('What needs fixing?')).toBeVisible();
  });

  it('is still pending after a restart', async () => {
    const app = await submitOffline();

    await restartApp(app);
    openScreen('Tabs', REQUESTS_SECTION);

    expect(await screen.findByText('Pending')).toBeVisible();
  });

  it('is listed once after the network returns', async () => {
    await submitOffline();

    setNetworkConnected(true);

    await screen.findByText('Submitted');
    expect(screen.getAllByText(REQUEST_DESCRIPTION)).toHaveLength(1);
  });

  it('is posted once although the network and the socket both start a flush', async () => {
    const { backend } = await submitOffline();

    setNetworkConnected(true);

    await Promise.all([backend.waitForSocket(), screen.findByText('Submitted')]);
    expect(backend.listRequests('POST /requests')).toHaveLength(1);
  });
});

describe('a refused request', () => {
  async function submitRefusedRequest() {
    const refusal = buildErrorResponse(429, { code: 'rate_limited', message: 'Too many attempts.' });
    const app = await renderFilledRequestForm({ routes: { 'POST /requests': refusal } });
    await pressButton('Send request');
    await screen.findByText('Too many attempts.');
    return app;
  }

  it('is sent on Retry', async () => {
    const { backend } = await submitRefusedRequest();
    backend.setRoute('POST /requests', buildRequest());

    await pressButton('Retry');

    expect(await screen.findByText('Request #1042 sent')).toBeOnTheScreen();
  });

  it('is removed on Delete after confirmation', async () => {
    await submitRefusedRequest();

    await pressButton('Delete');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Nothing to fix')).toBeVisible();
  });
});

describe('RequestScreen', () => {
  async function renderRequest(request, routes) {
    const app = await renderApp({
      screenName: 'Request',
      params: { id: request.id },
      routes: { 'GET /requests/request-1': request, ...routes },
    });
    await screen.findByText('Timeline');
    return app;
  }

  it('cancels a submitted request after confirmation', async () => {
    const route = 'POST /requests/request-1/status';
    const { backend } = await renderRequest(buildRequest(), {
      [route]: buildRequest({ status: 'cancelled' }),
    });

    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');

    expect((await waitForRequest(backend, route)).body).toEqual({ status: 'cancelled' });
  });

  it('has no status buttons once work has started', async () => {
    await renderRequest(buildRequest({ status: 'in_progress' }));

    expect(screen.queryByText(/Cancel request|Put on hold|Complete/)).toBeNull();
  });

  it('extends the timeline on request:status', async () => {
    const request = buildRequest();
    const { backend } = await renderRequest(request);
    const entry = { status: 'in_progress', byId: STAFF.id, byName: STAFF.name, at: new Date() };
    backend.setRoute('GET /requests/request-1', { ...request, history: [...request.history, entry] });

    await backend.emitEvent('request:status', { id: request.id, status: 'in_progress' });

    expect(await screen.findByText(/Luis Ortega/)).toBeVisible();
  });

  it('shows a comment after sending it', async () => {
    const comment = { id: 'comment-1', author: RESIDENT, text: 'Any news?', createdAt: new Date() };
    const { backend } = await renderRequest(buildRequest(), { 'POST /requests/request-1/comments': comment });
    await fillField('Add a comment', comment.text);
    backend.setRoute('GET /requests/request-1', buildRequest({ comments: [comment] }));

    await pressButton('Send');

    expect(await screen.findByText(comment.text)).toBeVisible();
  });

  it('keeps the text of a comment that was not saved', async () => {
    const failure = buildErrorResponse(500, { message: 'Something went wrong.' });
    await renderRequest(buildRequest(), { 'POST /requests/request-1/comments': failure });
    await fillField('Add a comment', 'Any news?');

    await pressButton('Send');

    await screen.findByText('Something went wrong.');
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Any news?');
  });
});
