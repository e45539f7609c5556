import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { isCredentialUsable } from './keyCardPayload';
import { selectKeyCard } from './keyCardSlice';

const CLOCK_INTERVAL_MS = 1000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCardState({ credential, isRestored, isRevoked, hasRefreshFailed }, now) {
  if (isRevoked) {
    return 'revoked';
  }
  if (credential) {
    return isCredentialUsable(credential, now) ? 'active' : 'expired';
  }
  return isRestored && hasRefreshFailed ? 'missing' : 'loading';
}

/** Returns `{ state, credential }`. `state` is `loading`, `missing`, `active`, `expired` or `revoked`. */
export function useKeyCard() {
  const keyCard = useSelector(selectKeyCard);
  // The clock is read every second, but only a change of state re-renders.
  const state = useSyncExternalStore(subscribeToClock, () => getCardState(keyCard, new Date()));
  return { state, credential: keyCard.credential };
}
