// sharp writes no metadata unless it is asked to, so no output carries a location.
import { ApiError } from '@majung/common/ApiError.js';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

// A 200-megapixel camera writes baseline JPEG, which is scaled down while it is decoded. Other
// encodings can need the whole bitmap in memory.
const MAX_BASELINE_JPEG_PIXELS = 250_000_000;
const MAX_BITMAP_PIXELS = 70_000_000;
const PHOTO_SIDE = 2048;
const THUMBNAIL_SIDE = 640;
const PLACEHOLDER_SIDE = 48;

// Every input is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

const fitInside = (image, side) =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

function rejectCorruptPhoto(error) {
  throw new ApiError('MEDIA_CORRUPT', `The photo cannot be decoded: ${error.message}`);
}

/** Resolves to `{ bytes, width, height }` of an upright JPEG. */
export async function convertPhoto(inputPath) {
  const image = sharp(inputPath, { failOn: 'truncated', limitInputPixels: false });
  const { format, isProgressive, width, height } = await image.metadata().catch(rejectCorruptPhoto);
  const maxPixels =
    format === 'jpeg' && !isProgressive ? MAX_BASELINE_JPEG_PIXELS : MAX_BITMAP_PIXELS;
  if (width * height > maxPixels) {
    throw new ApiError('MEDIA_TOO_LARGE', `${width}x${height} exceeds ${maxPixels} pixels`);
  }

  const { data, info } = await fitInside(image.autoOrient(), PHOTO_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptPhoto);
  return { bytes: data, width: info.width, height: info.height };
}

export function createThumbnail(imagePath) {
  return fitInside(sharp(imagePath), THUMBNAIL_SIDE).jpeg({ quality: 80 }).toBuffer();
}

/** Resolves to a ThumbHash in Base64, from which the app draws a blurred preview. */
export async function createPlaceholder(imageBytes) {
  const { data, info } = await fitInside(sharp(imageBytes), PLACEHOLDER_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
