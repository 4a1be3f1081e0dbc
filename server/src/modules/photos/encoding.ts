import sharp from 'sharp';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';

const MAX_INPUT_MEGAPIXELS = 50;
const JPEG_QUALITY = 80;

// Every other decoder, SVG among them, stays unreachable from an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

/** Returns an upright JPEG of bounded size. sharp copies no metadata unless it is asked to. */
export async function encodePhoto(file: Buffer): Promise<Buffer> {
  const edge = LIMITS.photoEdgePixels;
  try {
    return await sharp(file, { limitInputPixels: MAX_INPUT_MEGAPIXELS * 1e6, autoOrient: true })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    const message = `photo: must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels`;
    throw new ApiError('photo_invalid', message, { field: 'photo', cause });
  }
}
