import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { object, string } from 'yup';
import { baseApi } from '../../api/baseApi';
import { parseStoredJson } from '../../utils/storedJson';
import {
  markSessionEnded,
  markSessionEnding,
  markSessionStarted,
  markUserRejected,
  selectCurrentUser,
  setCurrentUser,
} from './sessionSlice';

export const USER_STORAGE_KEY = 'session.user';

// The fields without which the first screen cannot render.
const storedUserSchema = object({
  id: string().required(),
  name: string().required(),
  role: string().required(),
  status: string().required(),
  building: object({ timeZone: string().required(), currency: string().required() }).required(),
}).strict();

function storeUser(user) {
  return AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

export function clearStoredUser() {
  return AsyncStorage.removeItem(USER_STORAGE_KEY);
}

async function readStoredUser({ tokenStore }) {
  const user = parseStoredJson(await AsyncStorage.getItem(USER_STORAGE_KEY));
  const tokens = await tokenStore.loadTokens();
  return tokens && storedUserSchema.isValidSync(user) ? user : null;
}

/** Resumes the stored session with no request, so the app opens offline. */
export function restoreSession() {
  return async (dispatch, _getState, services) => {
    const user = await readStoredUser(services).catch((error) => {
      captureException(error);
      return null;
    });
    if (!user) {
      // The iOS keychain outlives a reinstall, so secrets without a stored user are deleted.
      await services.clearUserData('expired');
      dispatch(markSessionEnded(null));
      return;
    }
    await services.snapshotCache.loadSnapshots(user.id).catch(captureException);
    dispatch(markSessionStarted(user));
  };
}

/** Takes the `{ accessToken, refreshToken, user }` of a sign-in, sign-up or password reset. */
export function startSession({ user, ...tokens }) {
  return async (dispatch, _getState, { tokenStore, snapshotCache }) => {
    await tokenStore.saveTokens(tokens);
    await storeUser(user);
    await snapshotCache.loadSnapshots(user.id);
    dispatch(markSessionStarted(user));
  };
}

export function updateCurrentUser(user) {
  return async (dispatch, getState) => {
    if (selectCurrentUser(getState())?.id === user.id) {
      dispatch(setCurrentUser(user));
      await storeUser(user);
    }
  };
}

/** Ends the session on this phone and deletes the user's data from it. */
export function endSession(reason) {
  return async (dispatch, getState, { httpClient, clearUserData }) => {
    const user = selectCurrentUser(getState());
    if (!user) {
      return;
    }
    dispatch(markSessionEnding());
    httpClient.abortRequests();
    await clearUserData(reason);
    dispatch(baseApi.util.resetApiState());
    // Rejection deletes a pending account, which the phone sees as a refused refresh.
    const isRejected = reason === 'expired' && user.status === 'pending';
    dispatch(isRejected ? markUserRejected(user) : markSessionEnded(reason));
  };
}

export function signOut() {
  return async (dispatch, _getState, { httpClient, tokenStore }) => {
    const { refreshToken } = tokenStore.getTokens();
    await dispatch(endSession('signedOut'));
    // Signing out works offline too: the tokens are gone, and the server's session then expires unused.
    await Promise.allSettled([
      httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } }),
    ]);
  };
}
