import sharp from 'sharp';
import { getSuccessBody } from './testServer.js';

export function buildImage({ width = 32, height = 32 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function createUpload(user) {
  const buffer = await buildImage().png().toBuffer();
  return getSuccessBody(user.client.post('/uploads').attach('file', buffer, 'photo.png'));
}
