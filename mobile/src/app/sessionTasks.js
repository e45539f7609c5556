import { captureException } from '@sentry/react-native';
import { Image } from 'expo-image';
import { sendQueuedMessage } from '../features/conversations/messageSender';
import { startMessageSync } from '../features/conversations/messageSync';
import { startEventSync } from '../features/events/eventSync';
import { clearKeyCardCredential, startKeyCardSync } from '../features/keycards/keyCardSync';
import { clearPushRegistration, startNotificationSync } from '../features/notifications/notificationSync';
import { clearOutbox, startOutboxSync } from '../features/outbox/outboxSync';
import { startPollSync } from '../features/polls/pollSync';
import { sendQueuedRequest } from '../features/requests/requestSender';
import { startRequestSync } from '../features/requests/requestSync';
import { clearStoredUser } from '../features/session/sessionThunks';
import { startUpdateSync } from '../features/updates/updateSync';
import { combineCleanups } from '../utils/listeners';
import { startSynchronization } from './synchronization';

/** Starts the work that runs while an active user is signed in. Returns the function that stops it. */
export function startSessionTasks(services) {
  return combineCleanups(
    startSynchronization(services),
    startKeyCardSync(services),
    startNotificationSync(services),
    startOutboxSync(services, { message: sendQueuedMessage, request: sendQueuedRequest }),
    startUpdateSync(services),
    startRequestSync(services),
    startMessageSync(services),
    startEventSync(services),
    startPollSync(services),
  );
}

/** Deletes what the phone holds for a user. One failed step does not stop the others. */
export async function clearUserData(services, endReason) {
  const steps = [
    services.tokenStore.clearTokens(),
    clearStoredUser(),
    services.snapshotCache.clearSnapshots(),
    Image.clearDiskCache(),
    clearKeyCardCredential(services),
    clearPushRegistration(services),
    clearOutbox(services, endReason),
  ];
  await Promise.all(steps.map((step) => step.catch(captureException)));
}
