import { baseApi, definePagedList } from '../../api/baseApi';

export const UNIT_WRITE_TAGS = ['Unit', 'Home'];

export const unitApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUnits: build.infiniteQuery(definePagedList('Unit', (params) => ({ url: '/units', params }))),
    createUnit: build.mutation({
      query: (data) => ({ method: 'POST', url: '/units', data }),
      invalidatesTags: UNIT_WRITE_TAGS,
    }),
    generateUnits: build.mutation({
      query: (data) => ({ method: 'POST', url: '/units/generate', data }),
      invalidatesTags: UNIT_WRITE_TAGS,
    }),
    updateUnit: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/units/${id}`, data }),
      invalidatesTags: UNIT_WRITE_TAGS,
    }),
    deleteUnit: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/units/${id}` }),
      invalidatesTags: UNIT_WRITE_TAGS,
    }),
  }),
});

export const {
  useCreateUnitMutation,
  useDeleteUnitMutation,
  useGenerateUnitsMutation,
  useUpdateUnitMutation,
} = unitApi;
