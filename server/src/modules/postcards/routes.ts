import { defineRoute } from '../../http/route.js';
import { PetSummarySchema } from '../pets/schemas.js';
import { AlbumSchema, PostcardParamsSchema } from './schemas.js';
import { getAlbum, markPostcardSeen } from './service.js';

export const postcardRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/pet/postcards',
    operationId: 'getAlbum',
    summary: 'Get the album, with the postcards that wait to be seen',
    access: 'onboarded',
    response: AlbumSchema,
    handle: ({ dependencies, caller }) => getAlbum(dependencies, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/me/pet/postcards/{postcardId}/seen',
    operationId: 'markPostcardSeen',
    summary: 'Mark an arrived postcard as seen',
    access: 'onboarded',
    params: PostcardParamsSchema,
    response: PetSummarySchema,
    handle: ({ dependencies, caller, params }) =>
      markPostcardSeen(dependencies, caller, params.postcardId),
  }),
];
