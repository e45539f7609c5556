import { act, screen, waitFor } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { renderApp } from './renderApp';

function listPendingRequests() {
  const { queries, mutations } = screen.UNSAFE_getByType(StoreProvider).props.store.getState().api;
  return Object.values({ ...queries, ...mutations }).filter(({ status }) => status === 'pending');
}

/** RTK Query notifies components of a response on the next animation frame. */
function renderNextFrame() {
  return act(() => new Promise(requestAnimationFrame));
}

/** Resolves once every response has been rendered and has started no further request. */
export async function waitUntilIdle() {
  do {
    await waitFor(() => expect(listPendingRequests()).toHaveLength(0));
    await renderNextFrame();
  } while (listPendingRequests().length > 0);
}

/** `renderApp`, resolved after the refetch that follows the socket's first connection. */
export async function renderIdleApp(options) {
  const app = await renderApp(options);
  await waitFor(() => expect(app.backend.listRequests('GET /me')).toHaveLength(2));
  await waitUntilIdle();
  return app;
}

/** Resolves to the routes of the requests that `runAction()` causes. */
export async function recordRequests(backend, runAction) {
  const previousCount = backend.listRequests().length;
  await runAction();
  await waitUntilIdle();
  return backend
    .listRequests()
    .slice(previousCount)
    .map((request) => request.route);
}
