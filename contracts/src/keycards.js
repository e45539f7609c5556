// The payload format is specified in docs/door-readers.md.
import { mixed, object } from 'yup';
import { buildEnumField, buildIdField, buildSearchField, isString, isUuid } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const WINDOW_DURATION_MS = 30_000;
export const CREDENTIAL_LIFETIME_HOURS = 24;
export const CARD_REVOKED_CODE = 'card_revoked';
export const CARD_REVOKED_MESSAGE = 'Card disabled – contact management';

export const REFUSAL_REASONS = {
  malformedPayload: 'malformed_payload',
  unknownCard: 'unknown_card',
  invalidHmac: 'invalid_hmac',
  cardRevoked: CARD_REVOKED_CODE,
  invalidWindow: 'invalid_window',
  cardExpired: 'card_expired',
};

const WINDOWS_PER_HOUR = 120;
const PAYLOAD_PATTERN = /^v1\.([0-9a-f-]{36})\.([1-9]\d{0,10})\.([\w-]{43})$/;

export const keyCardListQuerySchema = pageQuerySchema.shape({
  search: buildSearchField(),
  state: buildEnumField(['active', 'expired', 'revoked', 'all']).default('all'),
});

export const reissueSchema = object({ userId: buildIdField().required('Choose who the card is for.') });

/** Accepts any string: text that is not a payload is a refusal to log, not a validation error. */
export const verificationSchema = object({
  payload: mixed(isString).typeError('Scan a key card.').required('Scan a key card.'),
});

export function getWindowIndex(instant) {
  return Math.floor(instant.getTime() / WINDOW_DURATION_MS);
}

export function getHourIndex(windowIndex) {
  return Math.floor(windowIndex / WINDOWS_PER_HOUR);
}

/** Readers accept the current window and the one before it. */
export function isWindowAccepted(windowIndex, now) {
  const currentIndex = getWindowIndex(now);
  return windowIndex === currentIndex || windowIndex === currentIndex - 1;
}

/** Returns the key of `credential` that signs `windowIndex`, or null outside the hours that it covers. */
export function findHourKey({ firstHourIndex, hourKeys }, windowIndex) {
  return hourKeys[getHourIndex(windowIndex) - firstHourIndex] ?? null;
}

/** The part of a payload that the HMAC covers. */
export function formatSignedText({ cardId, windowIndex }) {
  return `v1.${cardId}.${windowIndex}`;
}

export function formatPayload({ cardId, windowIndex, hmac }) {
  return `${formatSignedText({ cardId, windowIndex })}.${hmac}`;
}

/** Returns `{ cardId, windowIndex, hmac }`, or null when `text` is not a payload. */
export function parsePayload(text) {
  const [, cardId, windowText, hmac] = PAYLOAD_PATTERN.exec(text) ?? [];
  return isUuid(cardId) ? { cardId, windowIndex: Number(windowText), hmac } : null;
}
