import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { ApiError, createFieldError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { readInput, type Route, type RouteInput, type RouteSpec } from './route.js';

const FILE_FIELD = 'photo';

/** Short, because a block or a removal must also end access to a cached copy. */
const IMAGE_MAX_AGE_SECONDS = 3600;

const parseForm = promisify(
  multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 } }).single(FILE_FIELD),
);

type FileRouteSpec<Params> = Pick<RouteSpec, 'path' | 'operationId' | 'summary' | 'rateLimit'> & {
  params: Params;
};
type FileRouteInput<Params> = RouteInput<'onboarded', Params, z.ZodObject, z.ZodType>;

async function readFile(request: Request, response: Response): Promise<Buffer> {
  const formError = createFieldError(FILE_FIELD, 'must be the only part of a multipart form');
  await parseForm(request, response).catch((error: unknown) => {
    if (!(error instanceof MulterError) || error.code !== 'LIMIT_FILE_SIZE') throw formError;
    const message = `${FILE_FIELD}: must have at most ${LIMITS.photoBytes} bytes`;
    throw new ApiError('photo_too_large', message, { field: FILE_FIELD });
  });
  if (!request.file) throw formError;
  return request.file.buffer;
}

/** Declares a PUT of one file. The body is read only after authentication and the rate limit. */
export function defineUploadRoute<Params extends z.ZodObject>(
  route: FileRouteSpec<Params> & {
    form: z.ZodObject;
    handle: (input: FileRouteInput<Params>, file: Buffer) => Promise<void>;
  },
): Route {
  const spec = { ...route, method: 'put', access: 'onboarded' } as const;
  return {
    ...spec,
    contentType: 'application/json',
    async serve(dependencies, request, response) {
      const input = await readInput(spec, dependencies, request);
      await route.handle(input, await readFile(request, response));
      response.status(204).end();
    },
  };
}

/** Declares a GET of a JPEG image, which only the caller's own HTTP cache may keep. */
export function defineImageRoute<Params extends z.ZodObject>(
  route: FileRouteSpec<Params> & { handle: (input: FileRouteInput<Params>) => Promise<Buffer> },
): Route {
  const spec = { ...route, method: 'get', access: 'onboarded' } as const;
  return {
    ...spec,
    response: z.string().meta({ format: 'binary' }),
    contentType: 'image/jpeg',
    async serve(dependencies, request, response) {
      const image = await route.handle(await readInput(spec, dependencies, request));
      response.set('Cache-Control', `private, max-age=${IMAGE_MAX_AGE_SECONDS}`);
      response.vary('Authorization').type('jpeg').send(image);
    },
  };
}
