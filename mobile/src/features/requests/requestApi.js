import { baseApi, definePagedList } from '../../api/baseApi';
import { cacheMutationResult } from '../../api/mutationResults';

export const REQUEST_TAGS = ['Request', 'Home'];
/** The argument of `listRequests` for a resident's own requests, and for the whole queue of staff. */
export const NO_REQUEST_FILTER = {};

export const requestApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRequests: build.infiniteQuery(definePagedList('Request', (params) => ({ url: '/requests', params }))),
    getRequest: build.query({
      query: (id) => ({ url: `/requests/${id}` }),
      providesTags: ['Request'],
    }),
    listAssignees: build.query({
      query: () => ({ url: '/requests/assignees' }),
      providesTags: ['User'],
    }),
    changeRequestStatus: build.mutation({
      query: ({ id, status }) => ({ method: 'POST', url: `/requests/${id}/status`, data: { status } }),
      onQueryStarted: cacheMutationResult('getRequest'),
      invalidatesTags: REQUEST_TAGS,
    }),
    assignRequest: build.mutation({
      query: ({ id, assigneeId }) => ({
        method: 'POST',
        url: `/requests/${id}/assign`,
        data: { assigneeId },
      }),
      onQueryStarted: cacheMutationResult('getRequest'),
      invalidatesTags: REQUEST_TAGS,
    }),
    addRequestComment: build.mutation({
      query: ({ id, text }) => ({ method: 'POST', url: `/requests/${id}/comments`, data: { text } }),
      invalidatesTags: ['Request'],
    }),
  }),
});

export const {
  useAddRequestCommentMutation,
  useAssignRequestMutation,
  useChangeRequestStatusMutation,
  useLazyListAssigneesQuery,
} = requestApi;
