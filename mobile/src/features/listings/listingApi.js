import { baseApi, definePagedList } from '../../api/baseApi';
import { cacheMutationResult } from '../../api/mutationResults';

// Lets a deletion refresh the grid without refetching the deleted listing while its screen closes.
const GRID_TAG = { type: 'Listing', id: 'LIST' };
// A conversation shows the title, price and status of its listing.
const invalidatesTags = ['Listing', 'Conversation'];

export const listingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listListings: build.infiniteQuery(definePagedList(GRID_TAG, (params) => ({ url: '/listings', params }))),
    getListing: build.query({
      query: (id) => ({ url: `/listings/${id}` }),
      providesTags: ['Listing'],
    }),
    createListing: build.mutation({
      query: (data) => ({ method: 'POST', url: '/listings', data }),
      invalidatesTags: [GRID_TAG],
    }),
    updateListing: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/listings/${id}`, data }),
      onQueryStarted: cacheMutationResult('getListing'),
      invalidatesTags,
    }),
    markListingSold: build.mutation({
      query: (id) => ({ method: 'POST', url: `/listings/${id}/mark-sold` }),
      onQueryStarted: cacheMutationResult('getListing'),
      invalidatesTags,
    }),
    relistListing: build.mutation({
      query: (id) => ({ method: 'POST', url: `/listings/${id}/relist` }),
      onQueryStarted: cacheMutationResult('getListing'),
      invalidatesTags,
    }),
    deleteListing: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/listings/${id}` }),
      invalidatesTags: [GRID_TAG, 'Conversation'],
    }),
  }),
});

export const {
  useCreateListingMutation,
  useDeleteListingMutation,
  useMarkListingSoldMutation,
  useRelistListingMutation,
  useUpdateListingMutation,
} = listingApi;
