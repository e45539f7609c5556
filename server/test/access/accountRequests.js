import { randomUUID } from 'node:crypto';
import { createOneTimeCode } from '../accountFixtures.js';
import { buildPayload, createCredential, createReader } from '../keyCardFixtures.js';
import { sendNotification } from '../notificationFixtures.js';
import { getSuccessBody, TIME_ZONE } from '../testServer.js';
import { buildImage, createUpload } from '../uploadFixtures.js';
import { createManager, createResident, createUnit, PASSWORD, signInAs } from '../userFixtures.js';
import { targetRecord } from './requestBuilders.js';

const buildEmail = () => `${randomUUID()}@example.com`;
const getOwner = ({ owner }) => owner;
const createEmptyUnit = () => createUnit();
const createActiveResident = () => createResident();
const createPendingResident = () => createResident({ status: 'pending' });
const createSuspendedResident = () => createResident({ status: 'suspended' });

async function createOwnNotification({ owner }) {
  await sendNotification(owner);
  const { items } = await getSuccessBody(owner.client.get('/notifications'));
  return items[0];
}

async function createScanRequest({ owner }) {
  return { body: { payload: buildPayload(await createCredential(owner)) } };
}

export const ACCOUNT_REQUESTS = {
  'POST /auth/signup': async () => {
    const unit = await createUnit();
    return { body: { email: buildEmail(), password: PASSWORD, unit: unit.label, name: 'Noah Bennett' } };
  },
  'POST /auth/reset-password': async ({ manager }) => {
    const user = await createResident();
    return { body: { email: user.email, code: await createOneTimeCode(manager, user), password: PASSWORD } };
  },
  'GET /uploads/:id/:variant': async ({ owner }) => ({ url: (await createUpload(owner)).url }),

  'POST /auth/login': (_callers, { email = buildEmail() }) => ({ body: { email, password: PASSWORD } }),
  'POST /auth/refresh': (_callers, { refreshToken = 'unknown' }) => ({ body: { refreshToken } }),
  // It ends a second session, so that the caller stays signed in.
  'POST /auth/logout': async (_callers, caller) =>
    caller.id ? { body: { refreshToken: (await signInAs(caller)).refreshToken } } : {},
  'POST /auth/change-password': () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  'POST /auth/delete-account': async () => {
    // The last manager cannot be deleted.
    await createManager();
    return { body: { password: PASSWORD } };
  },
  'PATCH /me': () => ({ body: { name: 'Maya Chen' } }),
  'POST /uploads': async () => ({ file: await buildImage().png().toBuffer() }),
  'POST /notifications/:id/read': targetRecord(createOwnNotification),
  // A caller who is refused a device token sends the usual bearer token.
  'GET /push/notifications': async (_callers, caller) => {
    const response = await caller.client.post('/push/token');
    return { token: response.body.token };
  },

  'POST /users/approve': async () => ({ body: { userIds: [(await createPendingResident()).id] } }),
  'POST /users/invitations': () => ({ body: { name: 'Luis Ortega', email: buildEmail() } }),
  'GET /users/:id': targetRecord(getOwner),
  'PATCH /users/:id': targetRecord(createActiveResident, { body: { role: 'staff' } }),
  'POST /users/:id/approve': targetRecord(createPendingResident),
  'POST /users/:id/reject': targetRecord(createPendingResident),
  'POST /users/:id/suspend': targetRecord(createActiveResident),
  'POST /users/:id/reinstate': targetRecord(createSuspendedResident),
  'POST /users/:id/one-time-code': targetRecord(getOwner),
  'GET /users/:id/move-out': targetRecord(getOwner),
  'POST /users/:id/move-out': targetRecord(createActiveResident),

  'PUT /building': () => ({ body: { name: 'The Alder', timeZone: TIME_ZONE, currency: 'USD' } }),
  'POST /units': () => ({ body: { label: randomUUID(), floor: 3 } }),
  'POST /units/generate': () => ({ body: { firstFloor: 1, lastFloor: 2, unitsPerFloor: 2 } }),
  'POST /units/import': () => ({ file: Buffer.from('Unit,Floor\n3A,3\n') }),
  'PATCH /units/:id': targetRecord(createEmptyUnit, { body: { floor: 4 } }),
  'DELETE /units/:id': targetRecord(createEmptyUnit),

  'POST /keycards': async () => ({ body: { userId: (await createResident()).id } }),
  'POST /keycards/:id/revoke': async ({ owner }) => ({ id: (await createCredential(owner)).cardId }),
  'POST /keycards/verify': createScanRequest,
  'POST /readers': () => ({ body: { name: 'Garage' } }),
  'POST /readers/:id/revoke': targetRecord(createReader),
  'POST /readers/verify': createScanRequest,
};
