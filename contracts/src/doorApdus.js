// The NFC exchange between a phone and a door reader, specified in docs/door-readers.md. An APDU is a byte array.

/** F0, then "FANLIGHT" in ASCII. `selectIdentifiers` in mobile/app.config.js must list the same value. */
const APPLICATION_ID = [0xf0, 0x46, 0x41, 0x4e, 0x4c, 0x49, 0x47, 0x48, 0x54];
const SELECT_HEADER = [0x00, 0xa4, 0x04, 0x00];
const PAYLOAD_HEADER = [0x80, 0x10, 0x00, 0x00];

export const STATUS_WORDS = { success: 0x9000, accessRefused: 0x6982 };

export function buildSelectApdu() {
  return [...SELECT_HEADER, APPLICATION_ID.length, ...APPLICATION_ID, 0x00];
}

export function buildPayloadApdu(payload) {
  const payloadBytes = new TextEncoder().encode(payload);
  return [...PAYLOAD_HEADER, payloadBytes.length, ...payloadBytes];
}

export function getStatusWord(responseApdu) {
  const [highByte, lowByte] = responseApdu.slice(-2);
  return highByte * 256 + lowByte;
}
