import { defineImageRoute, defineUploadRoute } from '../../http/file-routes.js';
import { PhotoParamsSchema, PhotoUploadSchema } from './schemas.js';
import { getPhoto, savePhoto } from './service.js';

export const photoRoutes = [
  defineUploadRoute({
    path: '/photos/{photoId}',
    operationId: 'savePhoto',
    summary: 'Upload a photo before the check-in that names it; a resend changes nothing',
    rateLimit: 'photoUpload',
    params: PhotoParamsSchema,
    form: PhotoUploadSchema,
    handle: ({ dependencies, caller, params }, file) =>
      savePhoto(dependencies, caller, params.photoId, file),
  }),
  defineImageRoute({
    path: '/photos/{photoId}',
    operationId: 'getPhoto',
    summary: "Get a check-in's photo as JPEG; the request needs the Authorization header",
    params: PhotoParamsSchema,
    handle: ({ dependencies, caller, params }) => getPhoto(dependencies, caller, params.photoId),
  }),
];
