import { MAX_PHOTO_SIDE_PIXELS, MAX_UPLOAD_MEGAPIXELS } from '@fanlight/contracts/uploads';
import sharp from 'sharp';
import { ApiError, TooLargeError } from '../../errors.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = MAX_UPLOAD_MEGAPIXELS * 1_000_000;
const THUMBNAIL_SIDE_PIXELS = 640;
const JPEG_QUALITY = 82;

function rejectUnsupportedImage() {
  throw new ApiError(
    415,
    'unsupported_image',
    'We could not read that photo. Use a JPEG, PNG or WebP image.',
  );
}

/** Decodes no pixels, so it needs no pixel limit. */
async function readImageHeader(input) {
  return sharp(input, { limitInputPixels: false }).metadata();
}

/** sharp writes no metadata unless asked to, so the output holds no location or camera details. */
function encodeJpeg(input, maxSidePixels) {
  return sharp(input, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
    .rotate()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectUnsupportedImage);
}

/** Returns `{ full, thumbnail }` as JPEG buffers. */
export async function encodePhotoVariants(input) {
  const { format, width, height } = await readImageHeader(input).catch(rejectUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(format)) {
    rejectUnsupportedImage();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new TooLargeError(`That photo is too large. The limit is ${MAX_UPLOAD_MEGAPIXELS} megapixels.`);
  }
  const full = await encodeJpeg(input, MAX_PHOTO_SIDE_PIXELS);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIDE_PIXELS) };
}
