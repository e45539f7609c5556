import { createApiClient, getSuccessBody } from './testServer.js';
import { createManager, createResident, PASSWORD } from './userFixtures.js';

export const NEW_PASSWORD = 'another long password';

export function postSignUp(overrides) {
  const input = { email: 'noah@example.com', password: PASSWORD, name: 'Noah Bennett', unit: '12B' };
  return createApiClient().post('/auth/signup', { ...input, ...overrides });
}

export function postLogin(email, password) {
  return createApiClient().post('/auth/login', { email, password });
}

export function postRefresh(refreshToken) {
  return createApiClient().post('/auth/refresh', { refreshToken });
}

export function postPasswordReset(email, code) {
  return createApiClient().post('/auth/reset-password', { email, code, password: NEW_PASSWORD });
}

export async function createOneTimeCode(manager, user) {
  const { code } = await getSuccessBody(manager.client.post(`/users/${user.id}/one-time-code`));
  return code;
}

/** Unlike `createResident`, this gives the resident a key card. */
export async function createApprovedResident(manager) {
  const resident = await createResident({ status: 'pending' });
  await getSuccessBody(manager.client.post(`/users/${resident.id}/approve`));
  return resident;
}

export async function suspendUser(user) {
  const manager = await createManager();
  await getSuccessBody(manager.client.post(`/users/${user.id}/suspend`));
}
