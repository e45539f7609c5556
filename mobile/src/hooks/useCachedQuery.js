import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { isUnavailableRecordError } from '../api/apiError';
import { useServices } from './useAppContext';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** Persists `liveData`, and returns it or, failing that, the persisted copy. Search results are not persisted. */
function useSnapshot(endpoint, argument, { liveData, error }) {
  const { snapshotCache } = useServices();
  const key = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs: argument });
  const isUnavailable = isUnavailableRecordError(error);
  // A string argument, such as an id, has a `search` method.
  const isSearch = typeof argument?.search === 'string' && argument.search !== '';

  useEffect(() => {
    if (isUnavailable) {
      snapshotCache.deleteSnapshot(key);
    } else if (liveData && !isSearch) {
      snapshotCache.writeSnapshot(key, liveData);
    }
  }, [snapshotCache, key, liveData, isUnavailable, isSearch]);

  return isUnavailable ? undefined : (liveData ?? snapshotCache.readSnapshot(key));
}

/**
 * Runs a query endpoint. Returns `{ data, error, isFetching, refetch }`, the `query` of `QueryContent`.
 * `staleAfterMs` is the age at which a return to the screen refetches. The other options are RTK Query's.
 */
export function useCachedQuery(endpoint, argument, { staleAfterMs, ...options } = {}) {
  const result = endpoint.useQuery(argument, options);
  useRefetchOnFocus(result, staleAfterMs);
  const { currentData, error, isFetching, refetch } = result;
  const data = useSnapshot(endpoint, argument, { liveData: currentData, error });
  return { data, error, isFetching, refetch };
}

/**
 * Runs a paged list endpoint, and returns the `list` of `PagedList`.
 * `items` is undefined until there is data. `firstPage` holds a list's extra fields, such as `counts`.
 */
export function useCachedList(endpoint, argument, options) {
  const result = endpoint.useInfiniteQuery(argument, options);
  useRefetchOnFocus(result);
  const { currentData, error, isFetching, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = result;
  const firstPage = useSnapshot(endpoint, argument, { liveData: currentData?.pages[0], error });
  const items = useMemo(
    () => firstPage && (currentData?.pages ?? [firstPage]).flatMap((page) => page.items),
    [currentData, firstPage],
  );
  return { items, firstPage, error, isFetching, refetch, hasNextPage, fetchNextPage, isFetchingNextPage };
}
