import { MAX_ALERT_AGE_HOURS } from '@fanlight/contracts/notifications';
import { addHours } from 'date-fns';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildErrorResponse, startFakeBackend } from '../../test/fakeBackend';
import { buildNotification } from '../../test/notificationFixtures';
import { pushGateway } from './pushGateway';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key) => storage.getItem(key),
    setItemAsync: (key, value) => storage.setItem(key, value),
    deleteItemAsync: (key) => storage.removeItem(key),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Read here, because these calls happen at import and mocks are cleared before each test.
const [POLL_TASK_NAME, runPollTask] = defineTask.mock.lastCall;
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

const NOTIFICATION = buildNotification();
const TARGET = { id: 'notification-1', targetType: 'visitor', targetId: 'visitor-1' };

function listShownIds() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

async function registerWithBackend(pollResponse) {
  const backend = await startFakeBackend({ 'GET /push/notifications': pollResponse });
  Constants.expoConfig.extra.apiUrl = backend.url;
  await pushGateway.register('device-token');
  return backend;
}

describe('deliverNotification', () => {
  it('shows a notification that is delivered twice at once only once', async () => {
    await Promise.all([NOTIFICATION, NOTIFICATION].map(pushGateway.deliverNotification));

    expect(listShownIds()).toEqual([NOTIFICATION.id]);
  });

  it('remembers a notification for as long as the poll can return it', async () => {
    const createdAt = addHours(NOTIFICATION.createdAt, MAX_ALERT_AGE_HOURS);
    await pushGateway.deliverNotification(NOTIFICATION);
    await pushGateway.deliverNotification(buildNotification({ id: 'later', createdAt }));

    await pushGateway.deliverNotification(NOTIFICATION);

    expect(listShownIds()).toEqual([NOTIFICATION.id, 'later']);
  });

  it('shows nothing without shouldAlert', async () => {
    await pushGateway.deliverNotification(buildNotification({ shouldAlert: false }));

    expect(listShownIds()).toEqual([]);
  });

  it('shows nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await pushGateway.deliverNotification(NOTIFICATION);

    expect(listShownIds()).toEqual([]);
  });

  it('calls the onReceive handler', async () => {
    const handler = jest.fn();
    const unsubscribe = pushGateway.onReceive(handler);

    await pushGateway.deliverNotification(NOTIFICATION);
    unsubscribe();

    expect(handler).toHaveBeenCalledWith(NOTIFICATION);
  });

  it('allows a banner in the foreground', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('the background poll', () => {
  it('is scheduled by register', async () => {
    await pushGateway.register('device-token');

    expect(registerTaskAsync).toHaveBeenCalledWith(POLL_TASK_NAME, { minimumInterval: 15 });
  });

  it('is cancelled by unregister', async () => {
    await pushGateway.unregister();

    expect(unregisterTaskAsync).toHaveBeenCalledWith(POLL_TASK_NAME);
  });

  it('authenticates with the device token', async () => {
    const backend = await registerWithBackend({ items: [] });

    await runPollTask();

    expect(backend.listRequests()).toMatchObject([{ token: 'device-token' }]);
  });

  it('shows the notifications that the socket missed, oldest first', async () => {
    const missedNotifications = [buildNotification({ id: 'third' }), buildNotification({ id: 'second' })];
    await registerWithBackend({ items: [...missedNotifications, NOTIFICATION] });
    await pushGateway.deliverNotification(NOTIFICATION);

    await runPollTask();

    expect(listShownIds()).toEqual([NOTIFICATION.id, 'second', 'third']);
  });

  it.each([
    [401, false],
    [403, false],
    [503, true],
  ])('after status %i leaves isRegistered %s', async (status, isRegistered) => {
    await registerWithBackend(buildErrorResponse(status, { code: 'refused' }));

    expect(await runPollTask()).toBe(BackgroundTaskResult.Failed);
    expect(await pushGateway.isRegistered()).toBe(isRegistered);
  });
});

describe('onOpen', () => {
  it('reports the target of a tapped alert', async () => {
    const handler = jest.fn();
    pushGateway.onOpen(handler);
    await pushGateway.deliverNotification(NOTIFICATION);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: { request } });

    expect(handler).toHaveBeenCalledWith(TARGET);
  });

  it('reports the alert that launched the app', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: TARGET } } },
    });

    pushGateway.onOpen(handler);

    expect(handler).toHaveBeenCalledWith(TARGET);
  });
});

describe('requestPermission', () => {
  it('creates a channel on Android only', async () => {
    await pushGateway.requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('unregister', () => {
  it('dismisses the alerts on the lock screen', async () => {
    await pushGateway.unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});
