import { setHasNetwork } from '../src/api/connectivitySlice';
import { createAppStore } from '../src/app/createAppStore';
import { selectOutboxItems } from '../src/features/outbox/outboxSlice';
import { clearOutbox, startOutboxSync } from '../src/features/outbox/outboxSync';
import { enqueueOutboxItem } from '../src/features/outbox/outboxThunks';
import { markSessionStarted } from '../src/features/session/sessionSlice';
import { createListenerSet } from '../src/utils/listeners';
import { createFakeFiles } from './fakeFiles';
import { RESIDENT } from './userFixtures';

/** Runs every promise callback that needs no timer. Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Runs the outbox with no screens, as one launch of the app. A second call is a restart: it shares AsyncStorage.
 * The result holds `services` and functions that act on them.
 */
export async function launchOutbox({
  sender = jest.fn(),
  files = createFakeFiles(),
  hasNetwork = true,
  httpClient,
} = {}) {
  const services = { deviceAdapters: { files }, syncListeners: createListenerSet(), httpClient };
  const store = createAppStore(services);
  services.store = store;
  store.dispatch(setHasNetwork(hasNetwork));
  let stopSync;

  async function startSession(user) {
    store.dispatch(markSessionStarted(user));
    stopSync = startOutboxSync(services, { message: sender, request: sender });
    await flushPromises();
  }

  async function endSession(endReason) {
    stopSync();
    await clearOutbox(services, endReason);
  }

  async function dispatchAction(action) {
    const result = await store.dispatch(action);
    await flushPromises();
    return result;
  }

  await startSession(RESIDENT);
  return {
    services,
    sender,
    files,
    startSession,
    endSession,
    dispatchAction,
    enqueueMessage: () => dispatchAction(enqueueOutboxItem({ type: 'message', payload: { text: 'Hello' } })),
    enqueueRequest: (photoUris) =>
      dispatchAction(enqueueOutboxItem({ type: 'request', payload: { category: 'other' }, photoUris })),
    listItems: () => selectOutboxItems(store.getState()),
    listAttemptedIds: () => sender.mock.calls.map(([, item]) => item.id),
  };
}
