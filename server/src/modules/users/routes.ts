import { z } from 'zod';
import { IdSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { deleteAccount, getAccountStatus } from './deletion.js';
import { AccountStatusSchema, PetSchema, UpdateUserRequestSchema, UserSchema } from './schemas.js';
import { getUser, savePet, updateUser } from './service.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getUser',
    summary: 'Get the signed-in user',
    access: 'session',
    response: UserSchema,
    handle: ({ dependencies, caller }) => getUser(dependencies, caller.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateUser',
    summary: 'Change the display name, the time zone or the usage-stats switch',
    access: 'session',
    rateLimit: 'profileUpdate',
    body: UpdateUserRequestSchema,
    response: UserSchema,
    handle: ({ dependencies, caller, body }) => updateUser(dependencies, caller.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Delete the account; refused while the caller owns a recruiting or active pact',
    access: 'session',
    handle: ({ dependencies, caller }) => deleteAccount(dependencies, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/accounts/{userId}/status',
    operationId: 'getAccountStatus',
    summary: 'Tell whether a deletion succeeded, after its response was lost',
    // A deletion also removes the account's sessions.
    access: 'public',
    rateLimit: 'accountStatusByIp',
    params: z.object({ userId: IdSchema }),
    response: AccountStatusSchema,
    handle: ({ dependencies, params }) => getAccountStatus(dependencies, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/pet',
    operationId: 'savePet',
    summary: 'Hatch or change the pet',
    access: 'session',
    rateLimit: 'profileUpdate',
    body: PetSchema,
    response: UserSchema,
    handle: ({ dependencies, caller, body }) => savePet(dependencies, caller, body),
  }),
];
