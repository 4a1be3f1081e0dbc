import sharp from 'sharp';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';

const MAX_INPUT_MEGAPIXELS = 50;
const JPEG_QUALITY = 80;

/** The leading bytes of JPEG, PNG and WebP, in hex. No upload reaches sharp's other decoders. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

function createInvalidPhotoError(cause?: unknown): ApiError {
  const message = `photo: must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels`;
  return new ApiError('photo_invalid', message, { field: 'photo', cause });
}

/** Returns an upright JPEG of bounded size. sharp copies no metadata unless it is asked to. */
export async function encodePhoto(file: Buffer): Promise<Buffer> {
  if (!SIGNATURE_PATTERN.test(file.toString('hex', 0, SIGNATURE_BYTES))) {
    throw createInvalidPhotoError();
  }
  const edge = LIMITS.photoEdgePixels;
  try {
    return await sharp(file, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw createInvalidPhotoError(cause);
  }
}
