import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { captureException } from '@sentry/react-native';
import { AppState } from 'react-native';
import { baseApi } from '../../api/baseApi';
import { combineCleanups } from '../../utils/listeners';
import { notificationApi } from './notificationApi';
import { getNotificationTarget, isTargetRoute } from './notificationTargets';
import { markNotificationRead, openNotification } from './notificationThunks';

async function registerDevice({ store, deviceAdapters: { pushGateway } }) {
  if (await pushGateway.isRegistered()) {
    return;
  }
  // The device registers after a refusal too, because the user can allow alerts later in the system settings.
  await pushGateway.requestPermission();
  const { data } = await store.dispatch(
    notificationApi.endpoints.issuePushToken.initiate(undefined, { track: false }),
  );
  if (data) {
    await pushGateway.register(data.token);
  }
}

/** Tries at the start and on each synchronization. Attempts run serially, because a new token revokes the last. */
function maintainRegistration(services) {
  let previousAttempt = Promise.resolve();
  function enqueueAttempt() {
    previousAttempt = previousAttempt.then(() => registerDevice(services)).catch(captureException);
  }

  enqueueAttempt();
  return services.syncListeners.subscribe(enqueueAttempt);
}

function isThreadOnScreen({ rootNavigation }, notification) {
  return (
    notification.targetType === 'conversation' &&
    AppState.currentState === 'active' &&
    rootNavigation.isReady() &&
    isTargetRoute(rootNavigation.getCurrentRoute(), notification)
  );
}

function forwardToGateway(services, notification) {
  const isSeen = isThreadOnScreen(services, notification);
  if (isSeen) {
    services.store.dispatch(markNotificationRead(notification));
  }
  services.deviceAdapters.pushGateway
    .deliverNotification({ ...notification, shouldAlert: notification.shouldAlert && !isSeen })
    .catch(captureException);
}

function invalidateStaleData({ store }, { targetType }) {
  const { cacheTags } = getNotificationTarget({ targetType });
  store.dispatch(baseApi.util.invalidateTags([...cacheTags, 'Home', 'Notification']));
}

/** A tap that launched the app arrives before the navigator has mounted. */
function openTappedAlert({ store, rootNavigation }, notification) {
  if (rootNavigation.isReady()) {
    store.dispatch(openNotification(notification));
    return;
  }
  const unsubscribe = rootNavigation.addListener('ready', () => {
    unsubscribe();
    store.dispatch(openNotification(notification));
  });
}

export function startNotificationSync(services) {
  const { pushGateway } = services.deviceAdapters;
  return combineCleanups(
    maintainRegistration(services),
    services.socketClient.subscribe(SOCKET_EVENTS.notificationNew, (notification) =>
      forwardToGateway(services, notification),
    ),
    services.socketClient.subscribe(SOCKET_EVENTS.recordChanged, (change) =>
      invalidateStaleData(services, change),
    ),
    pushGateway.onReceive((notification) => invalidateStaleData(services, notification)),
    pushGateway.onOpen((notification) => openTappedAlert(services, notification)),
  );
}

export function clearPushRegistration({ deviceAdapters }) {
  return deviceAdapters.pushGateway.unregister();
}
