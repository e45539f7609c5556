import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { formatSignedText, getHourIndex, getWindowIndex } from '@fanlight/contracts/keycards';

const SEED_BYTE_COUNT = 32;

export function generateSeed() {
  return randomBytes(SEED_BYTE_COUNT);
}

function deriveHourKey(seed, hourIndex) {
  return createHmac('sha256', seed).update(String(hourIndex)).digest();
}

/** Returns `{ firstHourIndex, hourKeys }` for every hour from the instant `start` to the card's expiry. */
export function deriveHourKeys({ credentialSeed, expiresAt }, start) {
  const firstHourIndex = getHourIndex(getWindowIndex(start));
  const lastHourIndex = getHourIndex(getWindowIndex(expiresAt));
  const hourKeys = [];
  for (let hourIndex = firstHourIndex; hourIndex <= lastHourIndex; hourIndex += 1) {
    hourKeys.push(deriveHourKey(credentialSeed, hourIndex).toString('base64url'));
  }
  return { firstHourIndex, hourKeys };
}

/** `payload` is a result of `parsePayload`, which fixes the length of `hmac`. */
export function isHmacValid(seed, payload) {
  const hourKey = deriveHourKey(seed, getHourIndex(payload.windowIndex));
  const expectedHmac = createHmac('sha256', hourKey).update(formatSignedText(payload)).digest('base64url');
  return timingSafeEqual(Buffer.from(expectedHmac), Buffer.from(payload.hmac));
}
