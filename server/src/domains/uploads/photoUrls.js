import { createHmac, timingSafeEqual } from 'node:crypto';

const SECONDS_PER_DAY = 86_400;
const MAX_CACHED_URL_COUNT = 5000;

// A page of a list holds up to 260 URLs, and every reader of that page gets the same ones.
const urlCachesByVariant = { full: new Map(), thumbnail: new Map() };

function computeSignature(config, { uploadId, variant, expires }) {
  return createHmac('sha256', config.jwtSecret)
    .update(`photo:${uploadId}:${variant}:${expires}`)
    .digest('base64url');
}

/** The expiry is the end of the next UTC day, so a URL stays the same for a day and caches hit. */
function signUrl({ config, clock }, uploadId, variant) {
  if (!uploadId) {
    return null;
  }
  const dayIndex = Math.floor(clock.now().getTime() / 1000 / SECONDS_PER_DAY);
  const expires = (dayIndex + 2) * SECONDS_PER_DAY;
  const urlCache = urlCachesByVariant[variant];
  const cachedUrl = urlCache.get(uploadId);
  if (cachedUrl?.expires === expires && cachedUrl.config === config) {
    return cachedUrl.url;
  }

  const signature = computeSignature(config, { uploadId, variant, expires });
  const url = `/uploads/${uploadId}/${variant}?expires=${expires}&signature=${signature}`;
  if (urlCache.size >= MAX_CACHED_URL_COUNT) {
    urlCache.clear();
  }
  urlCache.set(uploadId, { url, expires, config });
  return url;
}

/** Returns a URL relative to the API's origin, or null for a null `uploadId`. */
export function signPhotoUrl(context, uploadId) {
  return signUrl(context, uploadId, 'full');
}

export function signThumbnailUrl(context, uploadId) {
  return signUrl(context, uploadId, 'thumbnail');
}

export function signPhotoUrls(context, uploadIds) {
  return uploadIds.map((uploadId) => signPhotoUrl(context, uploadId));
}

export function signThumbnailUrls(context, uploadIds) {
  return uploadIds.map((uploadId) => signThumbnailUrl(context, uploadId));
}

export function isPhotoUrlValid({ config, clock }, { uploadId, variant, expires, signature }) {
  const expectedSignature = Buffer.from(computeSignature(config, { uploadId, variant, expires }));
  const actualSignature = Buffer.from(String(signature));
  return (
    Number(expires) * 1000 > clock.now().getTime() &&
    actualSignature.length === expectedSignature.length &&
    timingSafeEqual(actualSignature, expectedSignature)
  );
}
