import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const DEFAULT_STALE_AFTER_MS = 60_000;

/**
 * Refetches `query` when its screen regains focus after at least `staleAfterMs`.
 * Tabs and covered screens stay mounted, so mounting refreshes them only once.
 */
export function useRefetchOnFocus(query, { staleAfterMs = DEFAULT_STALE_AFTER_MS } = {}) {
  const navigation = useNavigation();
  const blurTimeRef = useRef(null);
  const handleFocus = useEffectEvent(() => {
    if (blurTimeRef.current !== null && Date.now() - blurTimeRef.current >= staleAfterMs) {
      query.refetch();
    }
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        blurTimeRef.current = Date.now();
      }),
    [navigation],
  );
}
