import { buildIdListField } from './fields.js';

export const MAX_UPLOAD_MEGABYTES = 15;
export const MAX_UPLOAD_MEGAPIXELS = 50;
/** The longest side of a stored photo. The phone resizes to it before uploading. */
export const MAX_PHOTO_SIDE_PIXELS = 2048;

export function buildPhotoIdsField(maxCount) {
  return buildIdListField({ maxCount, maxCountMessage: `Add at most ${maxCount} photos.` });
}
