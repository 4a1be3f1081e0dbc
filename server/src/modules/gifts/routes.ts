import { defineRoute } from '../../http/route.js';
import { PetSummarySchema } from '../pets/schemas.js';
import { DailyGiftSchema, DecorationParamsSchema, DecorationRequestSchema } from './schemas.js';
import { openDailyGift, switchDecoration } from './service.js';

export const giftRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/pet/gift',
    operationId: 'openDailyGift',
    summary: "Open the local date's gift; until a later date, a repeat returns the same gift",
    access: 'onboarded',
    response: DailyGiftSchema,
    handle: ({ dependencies, caller }) => openDailyGift(dependencies, caller),
  }),
  defineRoute({
    method: 'put',
    path: '/me/pet/decorations/{decoration}',
    operationId: 'switchDecoration',
    summary: "Show or hide an owned decoration in the pet's scene; a new one is shown",
    access: 'onboarded',
    params: DecorationParamsSchema,
    body: DecorationRequestSchema,
    response: PetSummarySchema,
    handle: ({ dependencies, caller, params, body }) =>
      switchDecoration(dependencies, caller, { ...params, ...body }),
  }),
];
