import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Poll'];

export const pollApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPolls: build.infiniteQuery(definePagedList('Poll', () => ({ url: '/polls' }))),
    createPoll: build.mutation({
      query: (data) => ({ method: 'POST', url: '/polls', data }),
      invalidatesTags,
    }),
    castVote: build.mutation({
      query: ({ pollId, ...data }) => ({ method: 'POST', url: `/polls/${pollId}/votes`, data }),
      invalidatesTags,
    }),
    closePoll: build.mutation({
      query: (id) => ({ method: 'POST', url: `/polls/${id}/close` }),
      invalidatesTags,
    }),
    deletePoll: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/polls/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const { useCastVoteMutation, useClosePollMutation, useCreatePollMutation, useDeletePollMutation } =
  pollApi;
