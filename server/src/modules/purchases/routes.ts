import { defineRoute } from '../../http/route.js';
import { UserSchema } from '../users/schemas.js';
import { PurchaseRequestSchema } from './schemas.js';
import { redeemReceipt } from './service.js';

export const purchaseRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/purchases',
    operationId: 'redeemReceipt',
    summary:
      "Grant Pro from a purchase's, renewal's or restore's receipt; a resend changes nothing",
    access: 'session',
    rateLimit: 'purchase',
    body: PurchaseRequestSchema,
    response: UserSchema,
    handle: ({ dependencies, caller, body }) =>
      redeemReceipt(dependencies, caller.id, body.receipt),
  }),
];
