import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** `appState` is `active`, `inactive` or `background`. */
export function setAppState(appState) {
  AppState.currentState = appState;
  listeners.forEach((listener) => listener(appState));
}
