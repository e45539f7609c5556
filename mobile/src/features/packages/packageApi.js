import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Package', 'Home'];

export const packageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPackages: build.infiniteQuery(definePagedList('Package', (params) => ({ url: '/packages', params }))),
    getPackage: build.query({
      query: (id) => ({ url: `/packages/${id}` }),
      providesTags: ['Package'],
    }),
    logPackage: build.mutation({
      query: (data) => ({ method: 'POST', url: '/packages', data }),
      invalidatesTags,
    }),
    recordCollection: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/packages/${id}/collect`, data }),
      invalidatesTags,
    }),
    undoCollection: build.mutation({
      query: (id) => ({ method: 'POST', url: `/packages/${id}/undo-collection` }),
      invalidatesTags,
    }),
    deletePackage: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/packages/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useDeletePackageMutation,
  useLogPackageMutation,
  useRecordCollectionMutation,
  useUndoCollectionMutation,
} = packageApi;
