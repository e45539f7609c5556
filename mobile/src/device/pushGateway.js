// Push with no vendor. Notifications come from the socket while the app runs, and from a background poll otherwise.
import { create as createAxios } from 'axios';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import { defineTask } from 'expo-task-manager';
import { normalizeError } from '../api/apiError';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { createListenerSet } from '../utils/listeners';
import { clearDeliveryLog, recordDelivery } from './deliveryLog';
import { localNotifications } from './localNotifications';
import { secureStore } from './secureStore';

const POLL_TASK_NAME = 'poll-notifications';
// The shortest interval that Android allows. Both systems treat it as a minimum.
const POLL_INTERVAL_MINUTES = 15;
const TOKEN_STORAGE_KEY = 'push.token';
const ENDED_SESSION_STATUSES = [401, 403];

const pollClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });
const receiveListeners = createListenerSet();

async function register(token) {
  await registerTaskAsync(POLL_TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES });
  await secureStore.setItem(TOKEN_STORAGE_KEY, token);
}

async function unregister() {
  await Promise.all([
    secureStore.deleteItem(TOKEN_STORAGE_KEY),
    unregisterTaskAsync(POLL_TASK_NAME),
    localNotifications.clearAlerts(),
    clearDeliveryLog(),
  ]);
}

/** Passes `notification` to the `onReceive` handlers, and shows it once if it has `shouldAlert`. */
async function deliverNotification(notification) {
  receiveListeners.notifyListeners(notification);
  const isFirstDelivery = await recordDelivery(notification);
  if (isFirstDelivery && notification.shouldAlert && (await localNotifications.hasPermission())) {
    await localNotifications.showAlert(notification);
  }
}

async function pollNotifications() {
  const token = await secureStore.getItem(TOKEN_STORAGE_KEY);
  if (!token) {
    return;
  }
  const { data } = await pollClient.get(`${Constants.expoConfig.extra.apiUrl}/push/notifications`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  // Oldest first, so that the latest ends up on top of the phone's list.
  for (const notification of data.items.reverse()) {
    await deliverNotification(notification);
  }
}

// Defined at import, because the system runs the task without mounting the app.
defineTask(POLL_TASK_NAME, async () => {
  try {
    await pollNotifications();
    return BackgroundTaskResult.Success;
  } catch (error) {
    if (ENDED_SESSION_STATUSES.includes(normalizeError(error).status)) {
      await unregister();
    }
    return BackgroundTaskResult.Failed;
  }
});

/** `onReceive` and `onOpen` each return the function that unsubscribes. */
export const pushGateway = {
  register,
  unregister,
  isRegistered: async () => (await secureStore.getItem(TOKEN_STORAGE_KEY)) !== null,
  deliverNotification,
  onReceive: receiveListeners.subscribe,
  onOpen: localNotifications.onOpen,
  hasPermission: localNotifications.hasPermission,
  requestPermission: localNotifications.requestPermission,
};
