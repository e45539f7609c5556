import { baseApi, definePagedList } from '../../api/baseApi';

const PATHS_BY_TARGET_TYPE = { post: '/posts', listing: '/listings' };

export const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReviewQueue: build.infiniteQuery(definePagedList('Report', () => ({ url: '/reports' }))),
    createReport: build.mutation({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Post', 'Listing'],
    }),
    // `decision` is `hide`, `restore` or `remove`.
    moderateTarget: build.mutation({
      query: ({ targetType, id, decision }) => ({
        method: 'POST',
        url: `${PATHS_BY_TARGET_TYPE[targetType]}/${id}/${decision}`,
      }),
      invalidatesTags: ['Report', 'Post', 'Listing', 'Home', 'AuditLog'],
    }),
  }),
});

export const { useCreateReportMutation, useModerateTargetMutation } = moderationApi;
