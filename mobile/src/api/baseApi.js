import { createApi } from '@reduxjs/toolkit/query/react';
import { NO_CONNECTION_ERROR } from './apiError';
import { selectHasNetwork } from './connectivitySlice';

/** Every query provides one of these, because resynchronization refetches by invalidating them all. */
export const CACHE_TAGS = [
  'AccessLog',
  'Amenity',
  'AuditLog',
  'Block',
  'Booking',
  'Building',
  'Charge',
  'Comment',
  'Conversation',
  'Event',
  'Home',
  'KeyCard',
  'Listing',
  'Message',
  'Notification',
  'Package',
  'Poll',
  'Post',
  'Reader',
  'Report',
  'Request',
  'Slot',
  'Unit',
  'Update',
  'User',
  'Vendor',
  'Visitor',
];

async function runApiRequest(request, { getState, extra }) {
  if (!selectHasNetwork(getState())) {
    return { error: NO_CONNECTION_ERROR };
  }
  try {
    return { data: await extra.httpClient.sendRequest(request) };
  } catch (error) {
    return { error };
  }
}

/** Features add endpoints with `injectEndpoints`. An endpoint's `query` returns an axios request. */
export const baseApi = createApi({
  baseQuery: runApiRequest,
  tagTypes: CACHE_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/**
 * The definition of a keyset-paged list, for `build.infiniteQuery`.
 * `buildRequest(argument)` returns the list's `{ url, params }`.
 */
export function definePagedList(tag, buildRequest) {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
    query({ queryArg, pageParam }) {
      const { url, params } = buildRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags: [tag],
  };
}

/** A thunk that applies an Immer `recipe` to the item with `itemId` in every cached variant of a paged list. */
export function patchListItem(endpointName, itemId, recipe) {
  return (dispatch, getState) => {
    for (const argument of baseApi.util.selectCachedArgsForQuery(getState(), endpointName)) {
      dispatch(
        baseApi.util.updateQueryData(endpointName, argument, (draft) => {
          const item = draft.pages.flatMap((page) => page.items).find(({ id }) => id === itemId);
          if (item) {
            recipe(item);
          }
        }),
      );
    }
  };
}
