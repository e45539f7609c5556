import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Notification', 'Home'];

export const notificationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery(
      definePagedList('Notification', () => ({ url: '/notifications' })),
    ),
    markNotificationRead: build.mutation({
      query: (id) => ({ method: 'POST', url: `/notifications/${id}/read` }),
      invalidatesTags,
    }),
    markInboxRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read-all' }),
      invalidatesTags,
    }),
    issuePushToken: build.mutation({
      query: () => ({ method: 'POST', url: '/push/token' }),
    }),
  }),
});

export const { useMarkInboxReadMutation } = notificationApi;
