import { defineRoute } from '../../http/route.js';
import { PetDetailSchema } from './schemas.js';
import { getPetDetail } from './service.js';

export const petRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/pet',
    operationId: 'getPetDetail',
    summary: "Get the pet's trait scores, what raised them, and the gift collection",
    access: 'onboarded',
    response: PetDetailSchema,
    handle: ({ dependencies, caller }) => getPetDetail(dependencies, caller),
  }),
];
