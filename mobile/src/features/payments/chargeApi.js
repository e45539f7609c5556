import { baseApi, definePagedList } from '../../api/baseApi';

export const chargeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCharges: build.infiniteQuery(definePagedList('Charge', () => ({ url: '/charges' }))),
    listBuildingCharges: build.infiniteQuery(
      definePagedList('Charge', (params) => ({ url: '/charges/building', params })),
    ),
    // A mutation, so that an export is never answered from the cache.
    exportCharges: build.mutation({ query: (params) => ({ url: '/charges/export', params }) }),
  }),
});

export const { useExportChargesMutation } = chargeApi;
