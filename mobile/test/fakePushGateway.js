import { createListenerSet } from '../src/utils/listeners';

/** `alerts` collects what a phone would show. `launchAlert` is an alert whose tap launched the app. */
export function createFakePushGateway({ launchAlert } = {}) {
  const receiveListeners = createListenerSet();
  const openListeners = createListenerSet();
  const alerts = [];
  let registeredToken = null;

  return {
    alerts,
    tapAlert: openListeners.notifyListeners,
    getToken: () => registeredToken,

    async register(token) {
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
    },
    isRegistered: async () => registeredToken !== null,
    async deliverNotification(notification) {
      receiveListeners.notifyListeners(notification);
      if (notification.shouldAlert) {
        alerts.push(notification);
      }
    },
    onReceive: receiveListeners.subscribe,
    onOpen(handler) {
      if (launchAlert) {
        handler(launchAlert);
      }
      return openListeners.subscribe(handler);
    },
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
  };
}
