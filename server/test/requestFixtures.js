import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './testServer.js';
import { createResident, createStaff } from './userFixtures.js';

const TRANSITIONS_BY_STATUS = {
  submitted: [],
  in_progress: ['in_progress'],
  on_hold: ['in_progress', 'on_hold'],
  completed: ['in_progress', 'completed'],
  cancelled: ['cancelled'],
};

export function buildRequestInput(overrides = {}) {
  return {
    id: randomUUID(),
    category: 'plumbing',
    description: 'The kitchen tap leaks.',
    entryAllowed: true,
    priority: 'normal',
    ...overrides,
  };
}

export function postRequestStatus(user, request, status) {
  return user.client.post(`/requests/${request.id}/status`, { status });
}

/** Creates a request of `resident` and moves it to `status` through the API. */
export async function createRequest(resident, { status = 'submitted', ...overrides } = {}) {
  let request = await getSuccessBody(resident.client.post('/requests', buildRequestInput(overrides)));
  for (const nextStatus of TRANSITIONS_BY_STATUS[status]) {
    const actor = nextStatus === 'cancelled' ? resident : await createStaff();
    request = await getSuccessBody(postRequestStatus(actor, request, nextStatus));
  }
  return request;
}

/** Returns a request, its resident and a staff member who has not worked on it. */
export async function createRequestWithUsers(overrides) {
  const resident = await createResident();
  const staff = await createStaff();
  return { resident, staff, request: await createRequest(resident, overrides) };
}

export function fetchRequest(user, request) {
  return getSuccessBody(user.client.get(`/requests/${request.id}`));
}

export async function listRequestIds(user, query) {
  const { items } = await getSuccessBody(user.client.get('/requests', query));
  return items.map((request) => request.id);
}
