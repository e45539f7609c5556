import { captureException } from '@sentry/react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceAdapters } from '../../hooks/useAppContext';

async function requestLockState(biometrics) {
  try {
    if (!(await biometrics.hasScreenLock())) {
      return 'noScreenLock';
    }
    return (await biometrics.authenticateUser('Unlock your key card')) ? 'unlocked' : 'locked';
  } catch (error) {
    captureException(error);
    return 'locked';
  }
}

/**
 * Prompts on mount, locks in the background and prompts again on return.
 * Returns `{ lockState, unlockCard }`. `lockState` is `locked`, `unlocked` or `noScreenLock`.
 */
export function useKeyCardLock() {
  const { biometrics } = useDeviceAdapters();
  const [lockState, setLockState] = useState('locked');
  const pendingPromptRef = useRef(null);

  const unlockCard = useCallback(() => {
    pendingPromptRef.current ??= requestLockState(biometrics).then((nextState) => {
      pendingPromptRef.current = null;
      setLockState(nextState);
    });
  }, [biometrics]);

  useEffect(() => {
    let shouldPromptOnReturn = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        setLockState('locked');
        // Android's passcode prompt itself sends the app to the background. Cancelling it must not reopen it.
        shouldPromptOnReturn = pendingPromptRef.current === null;
      } else if (appState === 'active' && shouldPromptOnReturn) {
        shouldPromptOnReturn = false;
        unlockCard();
      }
    });
    unlockCard();
    return () => subscription.remove();
  }, [unlockCard]);

  return { lockState, unlockCard };
}
