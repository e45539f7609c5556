import { RESIDENT } from './userFixtures';

/** A record of `GET /users`, as a manager sees it. */
export function buildAccount(overrides = {}) {
  return {
    id: 'user-1',
    email: 'noah@example.com',
    name: 'Noah Bennett',
    role: 'resident',
    status: 'active',
    phone: null,
    avatarUrl: null,
    unitId: RESIDENT.unitId,
    unitLabel: RESIDENT.unitLabel,
    unitResidentNames: [],
    hasPassword: true,
    createdAt: RESIDENT.createdAt,
    ...overrides,
  };
}
