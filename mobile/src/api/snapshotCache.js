import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { parseStoredJson } from '../utils/storedJson';

const KEY_PREFIX = 'cache.';
// Raise it when a response changes shape. Rows of another version are discarded.
const CACHE_VERSION = 1;
// Android allows AsyncStorage about 2 MB a row and 6 MB in total, and the outbox needs its share.
const MAX_ROW_LENGTH = 200_000;
const MAX_TOTAL_LENGTH = 1_200_000;

async function listStoredKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** The last response of each query, for offline use. Reads come from memory, so a cached screen draws at once. */
export function createSnapshotCache() {
  // By storage key, oldest write first.
  const rows = new Map();
  let userPrefix = null;

  function deleteRow(storageKey) {
    if (rows.delete(storageKey)) {
      AsyncStorage.removeItem(storageKey).catch(captureException);
    }
  }

  function evictOldestRows() {
    let totalLength = [...rows.values()].reduce((sum, row) => sum + row.length, 0);
    for (const [storageKey, row] of rows) {
      if (totalLength <= MAX_TOTAL_LENGTH) {
        return;
      }
      totalLength -= row.length;
      deleteRow(storageKey);
    }
  }

  return {
    /** Loads the rows of `userId`, and deletes corrupt rows and those of any other user or version. */
    async loadSnapshots(userId) {
      userPrefix = `${KEY_PREFIX}${CACHE_VERSION}.${userId}.`;
      const storedKeys = await listStoredKeys();
      const entries = await AsyncStorage.multiGet(storedKeys.filter((key) => key.startsWith(userPrefix)));
      rows.clear();
      entries
        .map(([storageKey, text]) => ({ ...parseStoredJson(text), storageKey, length: text?.length }))
        .filter((row) => row.savedAt && row.data)
        .sort((first, second) => first.savedAt - second.savedAt)
        .forEach((row) => rows.set(row.storageKey, row));
      await AsyncStorage.multiRemove(storedKeys.filter((key) => !rows.has(key)));
    },

    readSnapshot: (key) => rows.get(`${userPrefix}${key}`)?.data,

    writeSnapshot(key, data) {
      const storageKey = `${userPrefix}${key}`;
      if (!userPrefix || rows.get(storageKey)?.data === data) {
        return;
      }
      const text = JSON.stringify({ savedAt: Date.now(), data });
      if (text.length > MAX_ROW_LENGTH) {
        deleteRow(storageKey);
        return;
      }
      rows.delete(storageKey);
      rows.set(storageKey, { data, length: text.length });
      AsyncStorage.setItem(storageKey, text).catch(captureException);
      evictOldestRows();
    },

    deleteSnapshot: (key) => deleteRow(`${userPrefix}${key}`),

    /** Unlike `clearSnapshots`, it keeps the user, so later responses are stored again. */
    deleteAllSnapshots: () => [...rows.keys()].forEach(deleteRow),

    async clearSnapshots() {
      userPrefix = null;
      rows.clear();
      await AsyncStorage.multiRemove(await listStoredKeys());
    },
  };
}
