import { baseApi, definePagedList } from '../../api/baseApi';

const MESSAGE_PAGE_SIZE = 30;

export const conversationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNeighbors: build.infiniteQuery(definePagedList('User', (params) => ({ url: '/neighbors', params }))),
    listConversations: build.infiniteQuery(
      definePagedList('Conversation', () => ({ url: '/conversations' })),
    ),
    listMessages: build.infiniteQuery({
      ...definePagedList('Message', (id) => ({
        url: `/conversations/${id}/messages`,
        params: { limit: MESSAGE_PAGE_SIZE },
      })),
      providesTags: (_data, _error, id) => [{ type: 'Message', id }],
    }),
    getConversation: build.query({
      query: (id) => ({ url: `/conversations/${id}` }),
      providesTags: ['Conversation'],
    }),
    startConversation: build.mutation({
      query: (data) => ({ method: 'POST', url: '/conversations', data }),
      invalidatesTags: ['Conversation'],
    }),
    markConversationRead: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/conversations/${id}/read`, data }),
      // Reading takes the conversation's alert out of the inbox.
      invalidatesTags: (_data, error) => (error ? [] : ['Notification', 'Home']),
    }),
    renameGroup: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/conversations/${id}`, data }),
      invalidatesTags: ['Conversation'],
    }),
    addGroupMembers: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/conversations/${id}/members`, data }),
      invalidatesTags: ['Conversation'],
    }),
    leaveGroup: build.mutation({
      query: (id) => ({ method: 'POST', url: `/conversations/${id}/leave` }),
      invalidatesTags: ['Conversation', 'Notification', 'Home'],
    }),
  }),
});

export const {
  useAddGroupMembersMutation,
  useLeaveGroupMutation,
  useRenameGroupMutation,
  useStartConversationMutation,
} = conversationApi;
