import { baseApi } from '../../api/baseApi';
import { updateCurrentUser } from './sessionThunks';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPublicBuilding: build.query({
      query: () => ({ url: '/auth/building' }),
      providesTags: ['Building'],
    }),
    getCurrentUser: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['User', 'Building', 'Unit'],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          await dispatch(updateCurrentUser(result.value.data));
        }
      },
    }),
    signIn: build.mutation({
      query: (credentials) => ({ method: 'POST', url: '/auth/login', data: credentials }),
    }),
  }),
});

export const { useGetPublicBuildingQuery, useSignInMutation } = sessionApi;
