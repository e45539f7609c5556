import jsQR from 'jsqr';
import sharp from 'sharp';

/** Reads the key card's payload from a screenshot, with a decoder that shares no code with the app. */
export async function decodeKeyCardCode(page) {
  await page.getByRole('img', { name: 'Key card QR code' }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

/** Sends `payload` as a door reader does, and resolves to the decision. */
export async function verifyAtReader(serverUrl, readerToken, payload) {
  const response = await fetch(`${serverUrl}/readers/verify`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${readerToken}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ payload }),
  });
  return response.json();
}
