import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

export const DEFAULT_STALE_AFTER_MS = 30_000;

/**
 * Refetches an RTK Query `result` when its screen regains focus, if it failed or is `staleAfterMs` old.
 * Tabs and covered screens stay mounted, so mounting refreshes them only once.
 */
export function useRefetchOnFocus(result, staleAfterMs = DEFAULT_STALE_AFTER_MS) {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(() => {
    if (result.isUninitialized || result.isFetching) {
      return;
    }
    if (result.isError || Date.now() - result.fulfilledTimeStamp >= staleAfterMs) {
      result.refetch();
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}
