import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Block', 'Comment', 'Conversation', 'Listing', 'Message', 'Post', 'User'];

export const blockApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.infiniteQuery(definePagedList('Block', () => ({ url: '/blocks' }))),
    createBlock: build.mutation({
      query: (userId) => ({ method: 'PUT', url: `/blocks/${userId}` }),
      invalidatesTags,
    }),
    deleteBlock: build.mutation({
      query: (userId) => ({ method: 'DELETE', url: `/blocks/${userId}` }),
      invalidatesTags,
    }),
  }),
});

export const { useCreateBlockMutation, useDeleteBlockMutation } = blockApi;
