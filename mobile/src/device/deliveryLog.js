// The notifications that this phone has handled. It is stored, because the background poll can run in a new process.
import { MAX_ALERT_AGE_HOURS } from '@fanlight/contracts/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { differenceInHours } from 'date-fns';
import { parseStoredJson } from '../utils/storedJson';

const STORAGE_KEY = 'push.deliveries';

let previousWrite = Promise.resolve();

async function appendEntry({ id, createdAt }) {
  const entries = parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY)) ?? [];
  if (entries.some((entry) => entry.id === id)) {
    return false;
  }
  // Age is measured between server times, so the phone's clock does not matter.
  const recentEntries = entries.filter(
    (entry) => differenceInHours(createdAt, entry.createdAt) <= MAX_ALERT_AGE_HOURS,
  );
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...recentEntries, { id, createdAt }]));
  return true;
}

/** Resolves to false if `notification` was recorded before. Calls run serially, so none overwrites another. */
export function recordDelivery(notification) {
  const write = previousWrite.then(() => appendEntry(notification));
  previousWrite = Promise.allSettled([write]);
  return write;
}

export function clearDeliveryLog() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
