import { baseApi, definePagedList } from '../../api/baseApi';
import { cacheMutationResult } from '../../api/mutationResults';

const LIST_TAG = { type: 'Vendor', id: 'list' };

export const vendorApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listVendors: build.infiniteQuery(definePagedList(LIST_TAG, (params) => ({ url: '/vendors', params }))),
    getVendor: build.query({
      query: (id) => ({ url: `/vendors/${id}` }),
      providesTags: ['Vendor'],
    }),
    createVendor: build.mutation({
      query: (data) => ({ method: 'POST', url: '/vendors', data }),
      invalidatesTags: [LIST_TAG],
    }),
    updateVendor: build.mutation({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/vendors/${id}`, data }),
      onQueryStarted: cacheMutationResult('getVendor'),
      invalidatesTags: ['Vendor'],
    }),
    deleteVendor: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/vendors/${id}` }),
      invalidatesTags: [LIST_TAG],
    }),
  }),
});

export const { useCreateVendorMutation, useDeleteVendorMutation, useUpdateVendorMutation } = vendorApi;
