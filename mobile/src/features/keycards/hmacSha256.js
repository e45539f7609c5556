import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

const BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

async function computeSha256(bytes) {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, Uint8Array.from(bytes)));
}

/** HMAC as RFC 2104 defines it, because expo-crypto offers only digests. Takes and returns Uint8Arrays. */
export async function computeHmacSha256(key, message) {
  const blockKey = new Uint8Array(BLOCK_BYTE_COUNT);
  blockKey.set(key.length > BLOCK_BYTE_COUNT ? await computeSha256(key) : key);
  const innerHash = await computeSha256([...blockKey.map((byte) => byte ^ INNER_PAD), ...message]);
  return computeSha256([...blockKey.map((byte) => byte ^ OUTER_PAD), ...innerHash]);
}
