import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { array, number, object, string } from 'yup';
import { announceFailure } from '../../components/toasts';
import { parseStoredJson } from '../../utils/storedJson';

// A release that raises it must convert rows of the earlier versions in `readStoredItems`.
const ROW_VERSION = 1;

const storedRowSchema = object({
  version: number().required().oneOf([ROW_VERSION]),
  items: array(
    object({
      id: string().required(),
      type: string().required(),
      payload: object().required(),
      photoPaths: array().required(),
    }),
  ).required(),
}).strict();

export function getOutboxStorageKey(ownerId) {
  return `outbox.${ownerId}`;
}

/** The row is the only copy of what the user wrote, so it is moved to a backup key instead of being overwritten. */
async function backUpUnreadableRow(storageKey, text) {
  await AsyncStorage.setItem(`${storageKey}.backup.${Date.now()}`, text);
  await AsyncStorage.removeItem(storageKey);
  captureException(new Error(`outbox row of length ${text.length} is not a version ${ROW_VERSION} row`));
  announceFailure('Some unsent messages or requests could not be restored. Please send them again.');
}

export async function readStoredItems(ownerId) {
  const storageKey = getOutboxStorageKey(ownerId);
  const text = await AsyncStorage.getItem(storageKey);
  if (text === null) {
    return [];
  }
  const row = parseStoredJson(text);
  if (!storedRowSchema.isValidSync(row)) {
    await backUpUnreadableRow(storageKey, text);
    return [];
  }
  return row.items;
}

export function writeStoredItems(ownerId, items) {
  return AsyncStorage.setItem(getOutboxStorageKey(ownerId), JSON.stringify({ version: ROW_VERSION, items }));
}

/** Deletes the row of `ownerId` and its backups. */
export async function deleteStoredItems(ownerId) {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((key) => key.startsWith(getOutboxStorageKey(ownerId))));
}
