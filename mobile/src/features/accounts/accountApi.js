import { baseApi } from '../../api/baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/signup', data }),
    }),
    resetPassword: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/reset-password', data }),
    }),
    changePassword: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/change-password', data }),
      // The change rotates the key card's seed, which invalidates the stored credential.
      invalidatesTags: ['KeyCard'],
    }),
    saveProfileDetails: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['User', 'Post', 'Comment', 'Listing'],
    }),
    saveMutedCategories: build.mutation({
      query: (mutedCategories) => ({ method: 'PATCH', url: '/me', data: { mutedCategories } }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useResetPasswordMutation,
  useSaveMutedCategoriesMutation,
  useSaveProfileDetailsMutation,
  useSignUpMutation,
} = accountApi;
