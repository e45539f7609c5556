import { captureException } from '@sentry/react-native';
import { array, object, string } from 'yup';
import { combineCleanups } from '../../utils/listeners';
import { parseStoredJson } from '../../utils/storedJson';
import { watchSelector } from '../../utils/watchSelector';
import { selectCurrentUser } from '../session/sessionSlice';
import { keyCardApi } from './keyCardApi';
import { resetKeyCard, restoreCredential, selectCredential, selectIsCardRevoked } from './keyCardSlice';

export const CREDENTIAL_STORAGE_KEY = 'keyCard.credential';

const storedValueSchema = object({
  userId: string().required(),
  credential: object({ expiresAt: string().required(), hourKeys: array(string()).required() }).required(),
}).strict();

function getCurrentUserId(store) {
  return selectCurrentUser(store.getState())?.id;
}

async function loadCredential({ store, deviceAdapters }) {
  let storedValue = null;
  try {
    storedValue = parseStoredJson(await deviceAdapters.secureStore.getItem(CREDENTIAL_STORAGE_KEY));
  } catch (error) {
    captureException(error);
  }
  const isOwnCredential =
    storedValueSchema.isValidSync(storedValue) && storedValue.userId === getCurrentUserId(store);
  store.dispatch(restoreCredential(isOwnCredential ? storedValue.credential : null));
}

function persistCredentialChanges({ store, deviceAdapters: { secureStore } }) {
  return combineCleanups(
    watchSelector(store, selectCredential, (credential) => {
      if (credential) {
        const text = JSON.stringify({ userId: getCurrentUserId(store), credential });
        secureStore.setItem(CREDENTIAL_STORAGE_KEY, text).catch(captureException);
      }
    }),
    watchSelector(store, selectIsCardRevoked, (isRevoked) => {
      if (isRevoked) {
        secureStore.deleteItem(CREDENTIAL_STORAGE_KEY).catch(captureException);
      }
    }),
  );
}

/** Keeps the stored credential fresh, whichever screen is open. Returns the function that stops it. */
export function startKeyCardSync(services) {
  const stopPersisting = persistCredentialChanges(services);
  loadCredential(services);
  // With a subscriber, the query is refetched on foreground, on reconnection and on a `keycard` notification.
  const credentialQuery = services.store.dispatch(keyCardApi.endpoints.getCredential.initiate());
  return combineCleanups(stopPersisting, credentialQuery.unsubscribe);
}

export async function clearKeyCardCredential({ store, deviceAdapters }) {
  store.dispatch(resetKeyCard());
  await deviceAdapters.secureStore.deleteItem(CREDENTIAL_STORAGE_KEY);
}
