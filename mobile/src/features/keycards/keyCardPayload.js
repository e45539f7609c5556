import { findHourKey, formatPayload, formatSignedText, getWindowIndex } from '@fanlight/contracts/keycards';
import { addMilliseconds, isBefore } from 'date-fns';
import { computeHmacSha256 } from './hmacSha256';

function decodeBase64Url(text) {
  const paddedLength = Math.ceil(text.length / 4) * 4;
  const base64 = text.replace(/-/g, '+').replace(/_/g, '/').padEnd(paddedLength, '=');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function encodeBase64Url(bytes) {
  const base64 = btoa(String.fromCharCode(...bytes));
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Converts a time on the phone's clock to the server's clock, which readers use. */
export function getServerTime(credential, deviceTime) {
  return addMilliseconds(deviceTime, credential.clockOffsetMs);
}

/** False after `expiresAt`, and also when the phone's clock has been set back before the first hour key. */
export function isCredentialUsable(credential, deviceTime) {
  const serverTime = getServerTime(credential, deviceTime);
  return (
    isBefore(serverTime, credential.expiresAt) && findHourKey(credential, getWindowIndex(serverTime)) !== null
  );
}

/** `windowIndex` must be in an hour that `credential` covers. */
export async function signPayload(credential, windowIndex) {
  const fields = { cardId: credential.cardId, windowIndex };
  const hourKey = decodeBase64Url(findHourKey(credential, windowIndex));
  const hmac = await computeHmacSha256(hourKey, new TextEncoder().encode(formatSignedText(fields)));
  return formatPayload({ ...fields, hmac: encodeBase64Url(hmac) });
}
