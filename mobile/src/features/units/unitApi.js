import { baseApi, definePagedList } from '../../api/baseApi';

export const unitApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listUnits: build.infiniteQuery(definePagedList('Unit', (params) => ({ url: '/units', params }))),
  }),
});
