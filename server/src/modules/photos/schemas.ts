import { z } from 'zod';
import { IdSchema } from '../../http/fields.js';

export const PhotoParamsSchema = z.object({ photoId: IdSchema });

export const PhotoUploadSchema = z
  .object({
    photo: z.string().meta({
      format: 'binary',
      description: 'A JPEG, PNG or WebP file of at most photoBytes. HEIC is not accepted.',
    }),
  })
  .meta({ id: 'PhotoUpload' });
