import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { PHOTO_CARD_LIMITS } from '@pipit/domain/photoCards';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { TooLargeError, ValidationError } from '../lib/errors.js';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const MAX_STORED_SIZE = { width: 2160, height: 2700, fit: 'inside', withoutEnlargement: true };
// Subsampled chroma would blur the small colored figures.
const JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };

// No upload is read twice, and the cache would keep decoded images in memory.
sharp.cache(false);

// A progressive image is decoded whole, which can take 400 MB, so those run one at a time.
const enqueueProgressiveImage = pLimit(1);

function throwUnreadableImageError() {
  throw new ValidationError({ image: ['must be a complete JPEG or PNG file'] }, 'UNREADABLE_IMAGE');
}

/** sharp would parse all of an SVG document just to report its format. */
async function assertImageSignature(filePath) {
  const header = await buffer(createReadStream(filePath, { end: PNG_SIGNATURE.length - 1 }));
  const hasSignature = (signature) => signature.equals(header.subarray(0, signature.length));
  if (![JPEG_SIGNATURE, PNG_SIGNATURE].some(hasSignature)) {
    throwUnreadableImageError();
  }
}

function encodeJpeg(image) {
  return image
    .resize(MAX_STORED_SIZE)
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwUnreadableImageError);
}

/** Resolves to the image at `filePath` as an upright JPEG without metadata. */
export async function encodeCardImage(filePath) {
  await assertImageSignature(filePath);
  const image = sharp(filePath, { autoOrient: true, limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(throwUnreadableImageError);
  const { maxMegapixels } = PHOTO_CARD_LIMITS;
  if (width * height > maxMegapixels * 1_000_000) {
    throw new TooLargeError(
      'IMAGE_RESOLUTION_TOO_HIGH',
      `image of ${width} × ${height} pixels exceeds the limit of ${maxMegapixels} megapixels`,
    ).attachField('image');
  }

  return isProgressive ? enqueueProgressiveImage(() => encodeJpeg(image)) : encodeJpeg(image);
}

/** Writes `image` durably to `mediaPath`, or else leaves no file there. */
export async function writeCardImage(mediaStore, mediaPath, image) {
  await mediaStore.createDirectory(path.dirname(mediaPath));
  try {
    await writeFile(mediaStore.resolvePath(mediaPath), image, { flush: true });
  } catch (error) {
    await mediaStore.deletePath(mediaPath);
    throw error;
  }
}
