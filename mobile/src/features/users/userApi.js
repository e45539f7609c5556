import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['User', 'Unit', 'KeyCard', 'AuditLog', 'Home'];

export const userApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.infiniteQuery(definePagedList('User', (params) => ({ url: '/users', params }))),
    listResidents: build.infiniteQuery(
      definePagedList('User', (params) => ({ url: '/users/residents', params })),
    ),
    listApprovals: build.infiniteQuery(definePagedList('User', () => ({ url: '/users/approvals' }))),
    getUser: build.query({
      query: (id) => ({ url: `/users/${id}` }),
      providesTags: ['User'],
    }),
    getUserCounts: build.query({
      query: () => ({ url: '/users', params: { limit: 1 } }),
      transformResponse: (page) => page.counts,
      providesTags: ['User'],
    }),
    approveUser: build.mutation({
      query: (id) => ({ method: 'POST', url: `/users/${id}/approve` }),
      invalidatesTags,
    }),
    approveUsers: build.mutation({
      query: (userIds) => ({ method: 'POST', url: '/users/approve', data: { userIds } }),
      invalidatesTags,
    }),
    rejectUser: build.mutation({
      query: (id) => ({ method: 'POST', url: `/users/${id}/reject` }),
      invalidatesTags: [...invalidatesTags, 'Notification'],
    }),
    suspendUser: build.mutation({
      query: (id) => ({ method: 'POST', url: `/users/${id}/suspend` }),
      invalidatesTags,
    }),
    reinstateUser: build.mutation({
      query: (id) => ({ method: 'POST', url: `/users/${id}/reinstate` }),
      invalidatesTags,
    }),
    updateUser: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/users/${id}`, data }),
      invalidatesTags,
    }),
    inviteUser: build.mutation({
      query: (data) => ({ method: 'POST', url: '/users/invitations', data }),
      invalidatesTags,
    }),
    issueOneTimeCode: build.mutation({
      query: (id) => ({ method: 'POST', url: `/users/${id}/one-time-code` }),
      invalidatesTags: ['AuditLog'],
    }),
  }),
});

export const {
  useApproveUserMutation,
  useApproveUsersMutation,
  useInviteUserMutation,
  useIssueOneTimeCodeMutation,
  useReinstateUserMutation,
  useRejectUserMutation,
  useSuspendUserMutation,
  useUpdateUserMutation,
} = userApi;
