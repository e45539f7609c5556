import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_VARIANTS = ['full', 'thumbnail'];

export function getPhotoFileName(uploadId, variant) {
  return `${uploadId}-${variant}.jpg`;
}

function getPhotoPath(config, uploadId, variant) {
  return path.join(config.uploadDirectory, getPhotoFileName(uploadId, variant));
}

export async function writePhotoFiles(config, uploadId, buffersByVariant) {
  await mkdir(config.uploadDirectory, { recursive: true, mode: 0o700 });
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      writeFile(getPhotoPath(config, uploadId, variant), buffersByVariant[variant], { flush: true }),
    ),
  );
}

export async function deletePhotoFiles(config, uploadId) {
  await Promise.all(
    PHOTO_VARIANTS.map((variant) => rm(getPhotoPath(config, uploadId, variant), { force: true })),
  );
}
