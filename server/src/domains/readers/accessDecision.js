import { isWindowAccepted, REFUSAL_REASONS } from '@fanlight/contracts/keycards';
import { isHmacValid } from '../keycards/keyDerivation.js';

function findAuthenticationFailure(payload, card) {
  if (!payload) {
    return REFUSAL_REASONS.malformedPayload;
  }
  if (!card) {
    return REFUSAL_REASONS.unknownCard;
  }
  return isHmacValid(card.credentialSeed, payload) ? null : REFUSAL_REASONS.invalidHmac;
}

function findAuthorizationFailure(payload, card, now) {
  if (card.revokedAt) {
    return REFUSAL_REASONS.cardRevoked;
  }
  if (!isWindowAccepted(payload.windowIndex, now)) {
    return REFUSAL_REASONS.invalidWindow;
  }
  return card.expiresAt > now ? null : REFUSAL_REASONS.cardExpired;
}

/** Returns `{ granted, reason?, holderId? }`. `payload` and `card` may be null. Only a valid HMAC names a holder. */
export function decideAccess(payload, card, now) {
  const authenticationFailure = findAuthenticationFailure(payload, card);
  if (authenticationFailure) {
    return { granted: false, reason: authenticationFailure };
  }
  const reason = findAuthorizationFailure(payload, card, now);
  return reason
    ? { granted: false, reason, holderId: card.userId }
    : { granted: true, holderId: card.userId };
}
