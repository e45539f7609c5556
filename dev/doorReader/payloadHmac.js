import { createHmac } from 'node:crypto';
import { findHourKey, formatSignedText } from '@fanlight/contracts/keycards';

/** `card` is `{ cardId, firstHourIndex, hourKeys }`, and must hold a key for the hour of `windowIndex`. */
export function computePayloadHmac(card, windowIndex) {
  return createHmac('sha256', Buffer.from(findHourKey(card, windowIndex), 'base64url'))
    .update(formatSignedText({ cardId: card.cardId, windowIndex }))
    .digest('base64url');
}
