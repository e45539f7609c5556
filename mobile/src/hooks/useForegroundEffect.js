import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground, for example from the system settings. */
export function useForegroundEffect(callback) {
  const handleStateChange = useEffectEvent((appState) => {
    if (appState === 'active') {
      callback();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleStateChange(appState));
    return () => subscription.remove();
  }, []);
}
