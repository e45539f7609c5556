import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildErrorResponse, buildPage } from '../../test/fakeBackend';
import { recordRequests, renderIdleApp } from '../../test/idleApp';
import { buildRequest } from '../../test/requestFixtures';
import { DEFAULT_STALE_AFTER_MS } from '../hooks/useRefetchOnFocus';

const SERVER_ERROR = buildErrorResponse(500, { code: 'internal_error', message: 'It failed.' });

function pressTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

function renderRequestsTab(response = buildPage([buildRequest()])) {
  return renderIdleApp({
    screenName: 'Tabs',
    params: { screen: 'Services' },
    routes: { 'GET /requests': response },
  });
}

describe('pressing the selected tab', () => {
  it('scrolls Home to the top', async () => {
    await renderIdleApp();

    pressTab('Home');

    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
  });

  it('scrolls the list of a section to the top', async () => {
    await renderRequestsTab();
    ScrollView.prototype.scrollTo.mockClear();

    pressTab('Services');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })),
    );
  });
});

describe('returning to a tab', () => {
  function returnToServicesAfter(elapsedMs) {
    pressTab('More');
    const clock = jest.spyOn(Date, 'now');
    clock.mockReturnValue(Date.now() + elapsedMs);
    pressTab('Services');
    clock.mockRestore();
  }

  it('refetches a stale list', async () => {
    const { backend } = await renderRequestsTab();

    const routes = await recordRequests(backend, () => returnToServicesAfter(DEFAULT_STALE_AFTER_MS));

    expect(routes).toEqual(['GET /requests']);
  });

  it('refetches a list that failed', async () => {
    const { backend } = await renderRequestsTab(SERVER_ERROR);

    const routes = await recordRequests(backend, () => returnToServicesAfter(0));

    expect(routes).toEqual(['GET /requests']);
  });

  it('does not refetch a fresh list', async () => {
    const { backend } = await renderRequestsTab();

    const routes = await recordRequests(backend, () => returnToServicesAfter(0));

    expect(routes).toEqual([]);
  });
});

it('lays out the Marketplace tab in a view that avoids the keyboard', async () => {
  await renderIdleApp({ screenName: 'Tabs', params: { screen: 'Marketplace' } });

  const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });

  expect(within(avoidingView).getByLabelText('Search listings')).toBeOnTheScreen();
});
