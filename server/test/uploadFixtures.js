import sharp from 'sharp';
import { queryRow } from '../src/db/query.js';
import { getContext, getSuccessBody } from './testServer.js';

export function buildImage({ width = 32, height = 32 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function createUpload(user) {
  const buffer = await buildImage().png().toBuffer();
  return getSuccessBody(user.client.post('/uploads').attach('file', buffer, 'photo.png'));
}

export async function getReferenceCount(upload) {
  const row = await queryRow(getContext().pool, 'SELECT reference_count FROM uploads WHERE id = $1', [
    upload.id,
  ]);
  return row.referenceCount;
}
