import { createListenerSet } from '@fanlight/mobile/src/utils/listeners';

/**
 * A PushGateway that keeps its token in memory and has no background poll.
 * `alerts` has the shape of `mobile/src/device/localNotifications.js`.
 */
export function createStandInPushGateway(alerts) {
  const receiveListeners = createListenerSet();
  let registeredToken = null;

  return {
    async register(token) {
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
      await alerts.clearAlerts();
    },
    isRegistered: async () => registeredToken !== null,
    async deliverNotification(notification) {
      receiveListeners.notifyListeners(notification);
      if (notification.shouldAlert && (await alerts.hasPermission())) {
        await alerts.showAlert(notification);
      }
    },
    onReceive: receiveListeners.subscribe,
    onOpen: alerts.onOpen,
    hasPermission: alerts.hasPermission,
    requestPermission: alerts.requestPermission,
  };
}
