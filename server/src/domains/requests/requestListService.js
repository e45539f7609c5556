import { isClosedStatus } from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { mapPage } from '../../db/pagination.js';
import * as requestQueries from './requestQueries.js';
import { serializeRequest } from './requestSerializers.js';

async function listOwnRequests(context, user, { status, page }) {
  const requestPage = await requestQueries.listResidentRequests(context.pool, {
    residentId: user.id,
    status,
    page,
  });
  return mapPage(requestPage, (request) => serializeRequest(context, request));
}

async function listBuildingRequests(context, user, criteria) {
  const { pool } = context;
  const [requestPage, counts] = await Promise.all([
    isClosedStatus(criteria.status)
      ? requestQueries.listClosedRequests(pool, criteria)
      : requestQueries.listQueuedRequests(pool, criteria),
    requestQueries.countQueuedRequests(pool, user.id),
  ]);
  return { ...mapPage(requestPage, (request) => serializeRequest(context, request)), counts };
}

/** A resident gets their own requests. Staff get the building's queue, with `counts` for its filters. */
export function listRequests(context, user, { status, assigneeId, ...page }) {
  return hasStaffAccess(user)
    ? listBuildingRequests(context, user, { status, assigneeId, page })
    : listOwnRequests(context, user, { status, page });
}

/** Returns the newest `limit` open requests that are the user's own, whatever the user's role. */
export async function listOpenRequests(context, user, limit) {
  const { items } = await listOwnRequests(context, user, { page: { limit } });
  return items.filter((request) => !isClosedStatus(request.status));
}

export function getRequestQueueSummary({ pool }) {
  return requestQueries.summarizeQueue(pool);
}
