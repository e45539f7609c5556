import { baseApi, definePagedList } from '../../api/baseApi';
import { cacheMutationResult } from '../../api/mutationResults';

// A refused write invalidates too, so losing a race for a slot refreshes the slots.
const invalidatesTags = ['Booking', 'Slot', 'Charge', 'Home'];

export const bookingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBookings: build.infiniteQuery(
      definePagedList('Booking', ({ filter }) => ({
        url: '/bookings',
        params: { filter, includeCounts: true },
      })),
    ),
    listDayBookings: build.infiniteQuery(
      definePagedList('Booking', (params) => ({ url: '/bookings/day', params })),
    ),
    getBooking: build.query({
      query: (id) => ({ url: `/bookings/${id}` }),
      providesTags: ['Booking'],
    }),
    bookSlot: build.mutation({
      query: (data) => ({ method: 'POST', url: '/bookings', data }),
      invalidatesTags,
    }),
    payBookingFee: build.mutation({
      query: (id) => ({ method: 'POST', url: `/bookings/${id}/pay` }),
      onQueryStarted: cacheMutationResult('getBooking'),
      invalidatesTags,
    }),
    cancelAmenityBooking: build.mutation({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/bookings/${id}/cancel`, data }),
      onQueryStarted: cacheMutationResult('getBooking'),
      invalidatesTags,
    }),
  }),
});

export const { useBookSlotMutation, useCancelAmenityBookingMutation, usePayBookingFeeMutation } = bookingApi;
