// A credential is the hour keys of a card for a limited period. The seed never leaves the server.
import {
  CARD_REVOKED_CODE,
  CARD_REVOKED_MESSAGE,
  CREDENTIAL_LIFETIME_HOURS,
  WINDOW_DURATION_MS,
} from '@fanlight/contracts/keycards';
import { addHours, subMilliseconds } from 'date-fns';
import { ForbiddenError } from '../../errors.js';
import * as keyCardQueries from './keyCardQueries.js';
import { deriveHourKeys } from './keyDerivation.js';

/** Extends the user's card to CREDENTIAL_LIFETIME_HOURS from now, and returns the keys for that period. */
export async function refreshCredential({ pool, clock }, user) {
  const now = clock.now();
  const expiresAt = addHours(now, CREDENTIAL_LIFETIME_HOURS);
  const card = await keyCardQueries.updateKeyCardExpiry(pool, {
    userId: user.id,
    sessionId: user.sessionId,
    expiresAt,
  });
  if (!card) {
    throw new ForbiddenError(CARD_REVOKED_CODE, CARD_REVOKED_MESSAGE);
  }
  return { cardId: card.id, state: 'active', expiresAt, serverTime: now, ...deriveHourKeys(card, now) };
}

/** Returns what a reader needs to verify offline. The keys also cover the previous window, which it accepts. */
export async function listActiveCredentials({ pool }, now) {
  const cards = await keyCardQueries.listActiveCardSeeds(pool, now);
  const start = subMilliseconds(now, WINDOW_DURATION_MS);
  return cards.map((card) => ({
    cardId: card.id,
    expiresAt: card.expiresAt,
    ...deriveHourKeys(card, start),
  }));
}
