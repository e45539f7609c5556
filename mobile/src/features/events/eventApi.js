import { baseApi, definePagedList, patchListItem } from '../../api/baseApi';
import { cacheMutationResult } from '../../api/mutationResults';

export const ATTENDEES_TAG = { type: 'Event', id: 'attendees' };
const invalidatesTags = ['Event'];

export const eventApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listEvents: build.infiniteQuery(definePagedList('Event', (params) => ({ url: '/events', params }))),
    listAttendees: build.infiniteQuery(
      definePagedList(ATTENDEES_TAG, (id) => ({ url: `/events/${id}/attendees` })),
    ),
    getEvent: build.query({
      query: (id) => ({ url: `/events/${id}` }),
      providesTags: ['Event'],
    }),
    createEvent: build.mutation({
      query: (data) => ({ method: 'POST', url: '/events', data }),
      invalidatesTags,
    }),
    updateEvent: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/events/${id}`, data }),
      onQueryStarted: cacheMutationResult('getEvent'),
      invalidatesTags,
    }),
    cancelEvent: build.mutation({
      query: (id) => ({ method: 'POST', url: `/events/${id}/cancel` }),
      onQueryStarted: cacheMutationResult('getEvent'),
      invalidatesTags,
    }),
    setRsvp: build.mutation({
      query: ({ eventId, isAttending }) => ({
        method: isAttending ? 'PUT' : 'DELETE',
        url: `/events/${eventId}/rsvp`,
      }),
      invalidatesTags,
      // Without this patch the button would show its previous state until the refetch ends.
      async onQueryStarted({ eventId, isAttending }, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          dispatch(
            patchCachedEvent(eventId, (event) => {
              event.isAttending = isAttending;
            }),
          );
        }
      },
    }),
  }),
});

/** A thunk that applies an Immer `recipe` to an event in the cached lists and in its cached detail. */
export function patchCachedEvent(eventId, recipe) {
  return (dispatch) => {
    dispatch(patchListItem('listEvents', eventId, recipe));
    dispatch(eventApi.util.updateQueryData('getEvent', eventId, recipe));
  };
}

export const { useCancelEventMutation, useCreateEventMutation, useSetRsvpMutation, useUpdateEventMutation } =
  eventApi;
