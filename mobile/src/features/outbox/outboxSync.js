import { captureException } from '@sentry/react-native';
import { isTransientError, normalizeError } from '../../api/apiError';
import { selectHasNetwork } from '../../api/connectivitySlice';
import { combineCleanups } from '../../utils/listeners';
import { watchSelector } from '../../utils/watchSelector';
import { selectCurrentUser } from '../session/sessionSlice';
import { openOutbox, selectNextPendingItem, selectPendingItemCount } from './outboxSlice';
import {
  deleteOutbox,
  deleteOutboxItem,
  loadOutboxItems,
  unloadOutbox,
  updateOutboxItem,
} from './outboxThunks';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Sends the signed-in user's pending items one at a time, oldest first. Returns the function that stops it.
 * A sender is `async (services, item)`. It resolves once the server has the item, or rejects with an API error.
 */
export function startOutboxSync(services, sendersByType) {
  const { store, syncListeners } = services;
  let isStopped = false;
  let isFlushing = false;
  let retryCount = 0;
  let retryTimer;

  function findSendableItem() {
    const state = store.getState();
    return !isStopped && selectHasNetwork(state) ? selectNextPendingItem(state) : undefined;
  }

  /** Rejects when `item` is still pending afterwards. */
  async function sendItem(item) {
    try {
      await sendersByType[item.type](services, item);
    } catch (error) {
      // The 401 that ends a session is not a refusal of the item.
      if (isStopped || isTransientError(error)) {
        throw error;
      }
      const errorMessage = normalizeError(error).message;
      await store.dispatch(updateOutboxItem(item.id, { state: 'failed', errorMessage }));
      return;
    }
    await store.dispatch(deleteOutboxItem(item.id));
  }

  function scheduleRetry() {
    if (!isStopped) {
      retryTimer = setTimeout(flushItems, Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
      retryCount += 1;
    }
  }

  async function flushItems() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      for (let item = findSendableItem(); item; item = findSendableItem()) {
        await sendItem(item);
      }
    } catch {
      scheduleRetry();
    } finally {
      isFlushing = false;
    }
  }

  function resetBackoffAndFlush() {
    retryCount = 0;
    flushItems();
  }

  function stopFlushing() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  store.dispatch(openOutbox(selectCurrentUser(store.getState()).id));
  store.dispatch(loadOutboxItems()).catch(captureException);

  return combineCleanups(
    // The count changes on launch, enqueue and Retry.
    watchSelector(store, selectPendingItemCount, resetBackoffAndFlush),
    syncListeners.subscribe(resetBackoffAndFlush),
    stopFlushing,
  );
}

/** Only an expired session keeps its unsent items, and only for the same user. */
export async function clearOutbox({ store }, endReason) {
  await store.dispatch(endReason === 'expired' ? unloadOutbox() : deleteOutbox());
}
