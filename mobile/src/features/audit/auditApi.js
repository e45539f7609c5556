import { baseApi, definePagedList } from '../../api/baseApi';

export const auditApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAuditEntries: build.infiniteQuery(
      definePagedList('AuditLog', (params) => ({ url: '/audit-entries', params })),
    ),
  }),
});
