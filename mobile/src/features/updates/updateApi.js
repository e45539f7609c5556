import { baseApi, definePagedList, patchListItem } from '../../api/baseApi';

const invalidatesTags = ['Update', 'Home'];

export const updateApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUpdates: build.infiniteQuery(definePagedList('Update', () => ({ url: '/updates' }))),
    getUpdate: build.query({
      query: (id) => ({ url: `/updates/${id}` }),
      providesTags: ['Update'],
    }),
    createUpdate: build.mutation({
      query: (data) => ({ method: 'POST', url: '/updates', data }),
      invalidatesTags,
    }),
    editUpdate: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/updates/${id}`, data }),
      invalidatesTags,
    }),
    unpinUpdate: build.mutation({
      query: (id) => ({ method: 'POST', url: `/updates/${id}/unpin` }),
      invalidatesTags,
    }),
    deleteUpdate: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/updates/${id}` }),
      invalidatesTags,
    }),
    markUpdateRead: build.mutation({
      query: (id) => ({ method: 'POST', url: `/updates/${id}/read` }),
      invalidatesTags: (update) => (update ? ['Home', 'Notification'] : []),
      // Patched in place, because invalidating the list would refetch every loaded page.
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          const copyResult = (draft) => Object.assign(draft, result.value.data);
          dispatch(updateApi.util.updateQueryData('getUpdate', id, copyResult));
          dispatch(patchListItem('listUpdates', id, copyResult));
        }
      },
    }),
  }),
});

export const {
  useCreateUpdateMutation,
  useDeleteUpdateMutation,
  useEditUpdateMutation,
  useMarkUpdateReadMutation,
  useUnpinUpdateMutation,
} = updateApi;
