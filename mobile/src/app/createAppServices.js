import { setServerReachable } from '../api/connectivitySlice';
import { createHttpClient } from '../api/httpClient';
import { createSnapshotCache } from '../api/snapshotCache';
import { createTokenStore } from '../api/tokenStore';
import { endSession } from '../features/session/sessionThunks';
import { rootNavigation } from '../navigation/rootNavigation';
import { createSocketClient } from '../sockets/socketClient';
import { createListenerSet } from '../utils/listeners';
import { createAppStore } from './createAppStore';
import { clearUserData } from './sessionTasks';

/** Builds the app's long-lived objects. Thunks, session tasks and `useServices` all receive this object. */
export function createAppServices({ apiUrl, deviceAdapters }) {
  const tokenStore = createTokenStore(deviceAdapters.secureStore);
  const httpClient = createHttpClient({
    apiUrl,
    tokenStore,
    onSessionRefused: (reason) => services.store.dispatch(endSession(reason)),
    onReachabilityChange: (isReachable) => services.store.dispatch(setServerReachable(isReachable)),
  });
  const services = {
    apiUrl,
    deviceAdapters,
    tokenStore,
    httpClient,
    rootNavigation,
    socketClient: createSocketClient({ apiUrl, tokenStore, httpClient }),
    snapshotCache: createSnapshotCache(),
    /** Notified on foreground, when the network returns and when the socket connects. */
    syncListeners: createListenerSet(),
    clearUserData: (reason) => clearUserData(services, reason),
  };
  services.store = createAppStore(services);
  return services;
}
