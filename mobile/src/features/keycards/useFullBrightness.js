import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDeviceAdapters } from '../../hooks/useAppContext';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useFullBrightness() {
  const { brightness } = useDeviceAdapters();
  // iOS ignores a change made in the background, so the level is restored as soon as the app is inactive.
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    brightness.maximizeBrightness();
    return () => {
      brightness.restoreBrightness();
    };
  }, [brightness, isAppActive]);
}
