import { Buffer } from 'node:buffer';
import { addHours } from 'date-fns';
import { RESIDENT } from './userFixtures';

export const CARD_ID = '0b1c6f0e-7a52-4d39-9c84-5e2f3a6d8b17';
export const HOLDER = {
  id: RESIDENT.id,
  name: 'Maya Chen',
  role: 'resident',
  unitLabel: '12B',
  avatarUrl: null,
};

/** The body of `GET /keycard`. */
export function buildCredential({ serverTime = new Date() } = {}) {
  return {
    cardId: CARD_ID,
    state: 'active',
    serverTime,
    expiresAt: addHours(serverTime, 24),
    firstHourIndex: Math.floor(serverTime.getTime() / 3_600_000),
    hourKeys: Array.from({ length: 25 }, (_item, index) => Buffer.alloc(32, index).toString('base64url')),
  };
}

/** An item of `GET /keycards`. */
export function buildKeyCard(overrides = {}) {
  return {
    id: 'card-1',
    userId: HOLDER.id,
    holder: HOLDER,
    holderStatus: 'active',
    state: 'active',
    issuedAt: RESIDENT.createdAt,
    expiresAt: addHours(new Date(), 24),
    revokedAt: null,
    ...overrides,
  };
}
