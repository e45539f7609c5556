import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Amenity', 'Slot', 'Booking', 'Home'];

export const amenityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAmenities: build.infiniteQuery(
      definePagedList('Amenity', (params) => ({ url: '/amenities', params })),
    ),
    getAmenity: build.query({
      query: (id) => ({ url: `/amenities/${id}` }),
      providesTags: ['Amenity'],
    }),
    listSlots: build.query({
      query: ({ amenityId, date }) => ({ url: `/amenities/${amenityId}/slots`, params: { date } }),
      providesTags: ['Slot'],
    }),
    listAffectedBookings: build.query({
      query: ({ amenityId, ...params }) => ({ url: `/amenities/${amenityId}/bookings`, params }),
      providesTags: ['Booking'],
    }),
    createAmenity: build.mutation({
      query: (data) => ({ method: 'POST', url: '/amenities', data }),
      invalidatesTags,
    }),
    updateAmenity: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/amenities/${id}`, data }),
      invalidatesTags,
    }),
    archiveAmenity: build.mutation({
      query: (id) => ({ method: 'POST', url: `/amenities/${id}/archive` }),
      invalidatesTags,
    }),
    restoreAmenity: build.mutation({
      query: (id) => ({ method: 'POST', url: `/amenities/${id}/restore` }),
      invalidatesTags,
    }),
    closeAmenity: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/amenities/${id}/closures`, data }),
      invalidatesTags,
    }),
    deleteClosure: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/amenity-closures/${id}` }),
      invalidatesTags,
    }),
  }),
});

export const {
  useArchiveAmenityMutation,
  useCloseAmenityMutation,
  useCreateAmenityMutation,
  useDeleteClosureMutation,
  useLazyListAffectedBookingsQuery,
  useListAffectedBookingsQuery,
  useRestoreAmenityMutation,
  useUpdateAmenityMutation,
} = amenityApi;
