import { defineRoute } from '../../http/route.js';
import { RoundParamsSchema } from '../rounds/schemas.js';
import { MealSchema, MealSlotParamsSchema, MealSlotRequestSchema } from './schemas.js';
import { confirmSlot, pickSlot, proposeSlot, removeSlot, unpickSlot } from './service.js';

const SLOT_ROUTE = {
  access: 'onboarded',
  rateLimit: 'meal',
  params: MealSlotParamsSchema,
  response: MealSchema,
} as const;

export const mealRoutes = [
  defineRoute({
    method: 'post',
    path: '/rounds/{roundId}/meal-slots',
    operationId: 'proposeMealSlot',
    summary: 'Propose a meal time within the next maxMealSlotDays, up to maxMealSlots (owner only)',
    access: 'onboarded',
    rateLimit: 'meal',
    params: RoundParamsSchema,
    body: MealSlotRequestSchema,
    response: MealSchema,
    handle: ({ dependencies, caller, params, body }) =>
      proposeSlot(dependencies, caller, params.roundId, body),
  }),
  defineRoute({
    ...SLOT_ROUTE,
    method: 'delete',
    path: '/meal-slots/{slotId}',
    operationId: 'removeMealSlot',
    summary: 'Remove a slot with its picks, even the confirmed one (owner only)',
    handle: ({ dependencies, caller, params }) => removeSlot(dependencies, caller, params.slotId),
  }),
  defineRoute({
    ...SLOT_ROUTE,
    method: 'put',
    path: '/meal-slots/{slotId}/pick',
    operationId: 'pickMealSlot',
    summary: 'Pick a future slot; a member can pick any number',
    handle: ({ dependencies, caller, params }) => pickSlot(dependencies, caller, params.slotId),
  }),
  defineRoute({
    ...SLOT_ROUTE,
    method: 'delete',
    path: '/meal-slots/{slotId}/pick',
    operationId: 'unpickMealSlot',
    summary: "Take back the caller's pick",
    handle: ({ dependencies, caller, params }) => unpickSlot(dependencies, caller, params.slotId),
  }),
  defineRoute({
    ...SLOT_ROUTE,
    method: 'post',
    path: '/meal-slots/{slotId}/confirm',
    operationId: 'confirmMealSlot',
    summary: 'Make a future slot the meal time, replacing an earlier choice (owner only)',
    handle: ({ dependencies, caller, params }) => confirmSlot(dependencies, caller, params.slotId),
  }),
];
