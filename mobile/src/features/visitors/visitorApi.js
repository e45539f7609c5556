import { baseApi, definePagedList } from '../../api/baseApi';

const invalidatesTags = ['Visitor', 'Home'];

export const visitorApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listVisitors: build.infiniteQuery(definePagedList('Visitor', (params) => ({ url: '/visitors', params }))),
    listDeskVisitors: build.infiniteQuery(
      definePagedList('Visitor', (params) => ({ url: '/visitors/desk', params })),
    ),
    findDeskVisitorByCode: build.query({
      query: (passCode) => ({ url: '/visitors/desk', params: { search: passCode } }),
      transformResponse: (page, _meta, passCode) =>
        page.items.find((visitor) => visitor.passCode === passCode) ?? null,
      providesTags: ['Visitor'],
    }),
    getVisitor: build.query({
      query: (id) => ({ url: `/visitors/${id}` }),
      providesTags: ['Visitor'],
    }),
    createVisitor: build.mutation({
      query: (data) => ({ method: 'POST', url: '/visitors', data }),
      invalidatesTags,
    }),
    updateVisitor: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/visitors/${id}`, data }),
      invalidatesTags,
    }),
    cancelVisitor: build.mutation({
      query: (id) => ({ method: 'POST', url: `/visitors/${id}/cancel` }),
      invalidatesTags,
    }),
    checkInVisitor: build.mutation({
      query: (id) => ({ method: 'POST', url: `/visitors/${id}/check-in` }),
      invalidatesTags,
    }),
    undoCheckIn: build.mutation({
      query: (id) => ({ method: 'POST', url: `/visitors/${id}/undo-check-in` }),
      invalidatesTags,
    }),
    checkInWalkIn: build.mutation({
      query: (data) => ({ method: 'POST', url: '/visitors/walk-ins', data }),
      invalidatesTags,
    }),
  }),
});

export const {
  useCancelVisitorMutation,
  useCheckInVisitorMutation,
  useCheckInWalkInMutation,
  useCreateVisitorMutation,
  useLazyFindDeskVisitorByCodeQuery,
  useUndoCheckInMutation,
  useUpdateVisitorMutation,
} = visitorApi;
