// A verifier's `verifyPayload(text)` gives `{ granted, reason? }`. `connection` is `{ serverUrl, token }`.
import { timingSafeEqual } from 'node:crypto';
import { isWindowAccepted, parsePayload, REFUSAL_REASONS } from '@fanlight/contracts/keycards';
import { addMilliseconds, differenceInMilliseconds, isBefore } from 'date-fns';
import { sendApiRequest, UnauthorizedError } from './apiRequest.js';
import { computePayloadHmac } from './payloadHmac.js';

export function createOnlineVerifier(connection) {
  return { verifyPayload: (payload) => sendApiRequest(connection, '/readers/verify', { payload }) };
}

function findRefusalReason(payload, cardsById, now) {
  if (!payload) {
    return REFUSAL_REASONS.malformedPayload;
  }
  const card = cardsById.get(payload.cardId);
  if (!card) {
    return REFUSAL_REASONS.unknownCard;
  }
  if (!isWindowAccepted(payload.windowIndex, now)) {
    return REFUSAL_REASONS.invalidWindow;
  }
  if (!isBefore(now, card.expiresAt)) {
    return REFUSAL_REASONS.cardExpired;
  }
  const expectedHmac = computePayloadHmac(card, payload.windowIndex);
  const isHmacValid = timingSafeEqual(Buffer.from(expectedHmac), Buffer.from(payload.hmac));
  return isHmacValid ? null : REFUSAL_REASONS.invalidHmac;
}

export function verifyWithSyncedCards(text, cardsById, now) {
  const reason = findRefusalReason(parsePayload(text), cardsById, now);
  return reason ? { granted: false, reason } : { granted: true };
}

/** Verifies with the hour keys of the last successful `syncCards`, and makes no request for a scan. */
export function createSyncedVerifier(connection, clock) {
  let cardsById = new Map();
  let clockOffsetMs = 0;

  return {
    async syncCards() {
      try {
        const { serverTime, cards } = await sendApiRequest(connection, '/readers/sync');
        clockOffsetMs = differenceInMilliseconds(serverTime, clock.now());
        cardsById = new Map(cards.map((card) => [card.cardId, card]));
      } catch (error) {
        // A reader that has been removed stops opening the door. Any other failure keeps the keys.
        if (error instanceof UnauthorizedError) {
          cardsById.clear();
        }
        throw error;
      }
    },

    verifyPayload: (text) =>
      verifyWithSyncedCards(text, cardsById, addMilliseconds(clock.now(), clockOffsetMs)),
  };
}
