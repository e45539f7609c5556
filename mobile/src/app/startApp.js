import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { baseApi } from '../api/baseApi';
import { setHasNetwork } from '../api/connectivitySlice';
import { selectCurrentUser } from '../features/session/sessionSlice';
import { restoreSession } from '../features/session/sessionThunks';
import { combineCleanups } from '../utils/listeners';
import { watchSelector } from '../utils/watchSelector';
import { startSessionTasks } from './sessionTasks';

function watchNetwork({ apiUrl, store }) {
  // NetInfo probes a third-party host unless it is given another URL before the first subscription.
  configureNetInfo({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
  });
  // `isConnected` is null while the state is unknown, which does not mean offline.
  return addNetworkListener(({ isConnected }) => store.dispatch(setHasNetwork(isConnected !== false)));
}

function selectIsUserActive(state) {
  return selectCurrentUser(state)?.status === 'active';
}

function watchSession(services) {
  let stopSessionTasks = null;
  const unsubscribe = watchSelector(services.store, selectIsUserActive, (isActive) => {
    stopSessionTasks?.();
    stopSessionTasks = isActive ? startSessionTasks(services) : null;
  });
  return combineCleanups(unsubscribe, () => stopSessionTasks?.());
}

/** Restores the stored session and starts the app's background work. Returns the function that stops it. */
export function startApp(services) {
  const { store, httpClient } = services;
  const stopApp = combineCleanups(
    watchNetwork(services),
    watchSession(services),
    httpClient.abortRequests,
    () => store.dispatch(baseApi.util.resetApiState()),
  );
  store.dispatch(restoreSession());
  return stopApp;
}
