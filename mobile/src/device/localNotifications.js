// Only the local half of expo-notifications is used. Its push token calls need a hosted service.
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification is discarded while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const localNotifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Building alerts',
        importance: AndroidImportance.HIGH,
      });
    }
    return (await requestPermissionsAsync()).granted;
  },

  showAlert({ id, title, body, targetType, targetId }) {
    return scheduleNotificationAsync({
      identifier: id,
      // iOS stores `data` as a property list, which has no null.
      content: {
        title,
        body,
        sound: true,
        data: { id, targetType: targetType ?? '', targetId: targetId ?? '' },
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async clearAlerts() {
    clearLastNotificationResponse();
    await dismissAllNotificationsAsync();
  },

  /** Calls `handler({ id, targetType, targetId })` for each tapped alert, and for one that launched the app. */
  onOpen(handler) {
    function handleResponse(response) {
      clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
