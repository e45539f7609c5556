import { baseApi } from './baseApi';

/**
 * Builds the `onQueryStarted` of a mutation that returns the record which `endpointName` reads by id.
 * The result shows before the refetch, so that no button offers a step that was just taken.
 */
export function cacheMutationResult(endpointName) {
  return async (_argument, { dispatch, queryFulfilled }) => {
    const [result] = await Promise.allSettled([queryFulfilled]);
    if (result.status === 'fulfilled') {
      const record = result.value.data;
      dispatch(baseApi.util.updateQueryData(endpointName, record.id, () => record));
    }
  };
}
