import { baseApi } from '../../api/baseApi';

export const homeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      providesTags: ['Home'],
    }),
  }),
});
