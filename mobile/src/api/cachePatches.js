import { baseApi } from './baseApi';

/**
 * A thunk that applies an Immer `recipe` to one cache entry. A request in flight overwrites the entry with
 * data that can predate the patch, so `recipe` runs again after that request and must be idempotent.
 */
export function patchQueryData(endpointName, argument, recipe) {
  return async (dispatch) => {
    const runningQuery = dispatch(baseApi.util.getRunningQueryThunk(endpointName, argument));
    dispatch(baseApi.util.updateQueryData(endpointName, argument, recipe));
    if (runningQuery) {
      await runningQuery;
      dispatch(baseApi.util.updateQueryData(endpointName, argument, recipe));
    }
  };
}

/** `data` is the cache entry of a paged list. */
export function findListItem(data, itemId) {
  return data?.pages.flatMap((page) => page.items).find((item) => item.id === itemId);
}
