import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['KeyCard', 'User', 'AuditLog'];

export const keyCardApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCredential: build.query({
      query: () => ({ url: '/keycard' }),
      // Measured on arrival, so latency puts the phone behind the server: readers accept no future window.
      transformResponse: (credential) => ({
        ...credential,
        clockOffsetMs: Date.parse(credential.serverTime) - Date.now(),
      }),
      providesTags: ['KeyCard'],
    }),
    listKeyCards: build.infiniteQuery(definePagedList('KeyCard', (params) => ({ url: '/keycards', params }))),
    revokeKeyCard: build.mutation({
      query: (id) => ({ method: 'POST', url: `/keycards/${id}/revoke` }),
      invalidatesTags,
    }),
    reissueKeyCard: build.mutation({
      query: (userId) => ({ method: 'POST', url: '/keycards', data: { userId } }),
      invalidatesTags,
    }),
    verifyKeyCard: build.mutation({
      query: (payload) => ({ method: 'POST', url: '/keycards/verify', data: { payload } }),
      invalidatesTags: ['AccessLog'],
    }),
  }),
});

export const {
  useGetCredentialQuery,
  useReissueKeyCardMutation,
  useRevokeKeyCardMutation,
  useVerifyKeyCardMutation,
} = keyCardApi;
