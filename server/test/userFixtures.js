import { queryRow } from '../src/db/query.js';
import { signAccessToken, verifyAccessToken } from '../src/domains/sessions/accessTokens.js';
import { hashPassword } from '../src/domains/sessions/passwords.js';
import { startSession } from '../src/domains/sessions/sessionService.js';
import { createApiClient, getContext } from './testServer.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);
let sequenceNumber = 0;

function getNextNumber() {
  sequenceNumber += 1;
  return sequenceNumber;
}

export function createUnit({ label = `U${getNextNumber()}`, floor = 1 } = {}) {
  return queryRow(
    getContext().pool,
    'INSERT INTO units (label, floor) VALUES ($1, $2) RETURNING id, label, floor',
    [label, floor],
  );
}

/**
 * Starts a session for `user`, as on another device. The result's `client` and `getAccessToken` sign a token
 * at the current clock time, so they keep working after `advanceClock`; its `accessToken` expires.
 */
export async function signInAs(user) {
  const context = getContext();
  const { accessToken, refreshToken, user: profile } = await startSession(context, context.pool, user.id);
  const claims = verifyAccessToken(context, accessToken);
  const getAccessToken = () => signAccessToken(context, claims);
  return { ...profile, accessToken, refreshToken, getAccessToken, client: createApiClient(getAccessToken) };
}

async function createUser({
  role,
  unit,
  status = 'active',
  name = `User ${getNextNumber()}`,
  email = `user${getNextNumber()}@example.com`,
  phone = null,
}) {
  const { pool, clock } = getContext();
  const user = await queryRow(
    pool,
    `INSERT INTO users (email, password_hash, name, role, status, unit_id, phone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [email, passwordHash, name, role, status, unit?.id, phone, clock.now()],
  );
  return signInAs(user);
}

/** Inserts a signed-in resident, in a new unit unless `overrides.unit` is given. No key card is issued. */
export async function createResident(overrides = {}) {
  return createUser({ ...overrides, role: 'resident', unit: overrides.unit ?? (await createUnit()) });
}

export function createStaff(overrides = {}) {
  return createUser({ ...overrides, role: 'staff' });
}

export function createManager(overrides = {}) {
  return createUser({ ...overrides, role: 'manager' });
}
