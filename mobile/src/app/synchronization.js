import { AppState } from 'react-native';
import { baseApi, CACHE_TAGS } from '../api/baseApi';
import { selectHasNetwork, setServerReachable } from '../api/connectivitySlice';
import { sessionApi } from '../features/session/sessionApi';
import { combineCleanups } from '../utils/listeners';
import { watchSelector } from '../utils/watchSelector';

/** iOS also passes through `inactive` for Face ID and system sheets, which is not a return from the background. */
function watchForeground(onForeground) {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      onForeground();
    }
  });
  return () => subscription.remove();
}

/** Keeps the socket connected, and refetches whenever the phone may have missed events. */
export function startSynchronization({ store, socketClient, syncListeners }) {
  function synchronizeData() {
    store.dispatch(baseApi.util.invalidateTags(CACHE_TAGS));
    syncListeners.notifyListeners();
  }

  function resumeConnection() {
    socketClient.connect();
    synchronizeData();
  }

  const currentUserQuery = store.dispatch(sessionApi.endpoints.getCurrentUser.initiate());
  socketClient.connect();

  return combineCleanups(
    socketClient.subscribe('connect', () => {
      store.dispatch(setServerReachable(true));
      synchronizeData();
    }),
    // Without a network the socket is dead, but would look connected until its ping times out.
    watchSelector(store, selectHasNetwork, (hasNetwork) =>
      hasNetwork ? resumeConnection() : socketClient.disconnect(),
    ),
    watchForeground(resumeConnection),
    currentUserQuery.unsubscribe,
    socketClient.disconnect,
  );
}
