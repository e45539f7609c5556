import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TOKENS_STORAGE_KEY } from '../src/api/tokenStore';
import { App } from '../src/app/App';
import { USER_STORAGE_KEY } from '../src/features/session/sessionThunks';
import { rootNavigation } from '../src/navigation/rootNavigation';
import { startFakeBackend } from './fakeBackend';
import { createFakeDeviceAdapters } from './fakeDeviceAdapters';
import { RESIDENT } from './userFixtures';

export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export function openScreen(routeName, params) {
  act(() => rootNavigation.navigate(routeName, params));
}

async function launchApp({ backend, deviceAdapters }) {
  render(<App apiUrl={backend.url} deviceAdapters={deviceAdapters} />);
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
}

/**
 * Launches the whole app against a fake backend with `routes`, and returns `{ backend, deviceAdapters }`.
 * `user: null` starts signed out. `screenName` and `params` open a screen.
 */
export async function renderApp({
  user = RESIDENT,
  routes,
  screenName,
  params,
  deviceAdapters = createFakeDeviceAdapters(),
} = {}) {
  const backend = await startFakeBackend({ 'GET /me': user, ...routes });
  if (user) {
    await deviceAdapters.secureStore.setItem(TOKENS_STORAGE_KEY, JSON.stringify(TOKENS));
    await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  }
  await launchApp({ backend, deviceAdapters });
  if (screenName) {
    openScreen(screenName, params);
  }
  return { backend, deviceAdapters };
}

/** A cold start on the same phone. `app` is the result of `renderApp`. */
export async function restartApp(app) {
  screen.unmount();
  await launchApp(app);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves to the latest request for `route`, once there is one. */
export async function waitForRequest(backend, route) {
  await waitFor(() => expect(backend.listRequests(route)).not.toHaveLength(0));
  return backend.listRequests(route).at(-1);
}
