import { baseApi, CACHE_TAGS } from '../../api/baseApi';

export const offboardingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMoveOutPreview: build.query({
      query: (userId) => ({ url: `/users/${userId}/move-out` }),
      providesTags: ['User'],
    }),
    moveOutUser: build.mutation({
      query: (userId) => ({ method: 'POST', url: `/users/${userId}/move-out` }),
      // A move-out changes records in nearly every domain.
      invalidatesTags: CACHE_TAGS,
    }),
    deleteOwnAccount: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/delete-account', data }),
    }),
  }),
});

export const { useDeleteOwnAccountMutation, useMoveOutUserMutation } = offboardingApi;
