import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Reader', 'AuditLog', 'Home'];

export const readerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReaders: build.infiniteQuery(definePagedList('Reader', () => ({ url: '/readers' }))),
    listAccessEvents: build.infiniteQuery(
      definePagedList('AccessLog', (params) => ({ url: '/access-events', params })),
    ),
    enrollReader: build.mutation({
      query: (data) => ({ method: 'POST', url: '/readers', data }),
      invalidatesTags,
    }),
    revokeReader: build.mutation({
      query: (id) => ({ method: 'POST', url: `/readers/${id}/revoke` }),
      invalidatesTags,
    }),
  }),
});

export const { useEnrollReaderMutation, useRevokeReaderMutation } = readerApi;
