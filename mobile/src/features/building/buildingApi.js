import { baseApi, definePagedList } from '../../api/baseApi';

export const buildingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBuilding: build.query({
      query: () => ({ url: '/building' }),
      providesTags: ['Building'],
    }),
    listTimeZones: build.infiniteQuery(
      definePagedList('Building', (params) => ({ url: '/building/time-zones', params })),
    ),
    listCurrencies: build.infiniteQuery(
      definePagedList('Building', (params) => ({ url: '/building/currencies', params })),
    ),
    updateBuilding: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/building', data }),
      invalidatesTags: ['Building', 'Home'],
    }),
    dismissSetupChecklist: build.mutation({
      query: () => ({ method: 'DELETE', url: '/building/setup-checklist' }),
      invalidatesTags: ['Home'],
    }),
  }),
});

export const { useDismissSetupChecklistMutation, useUpdateBuildingMutation } = buildingApi;
