import { PageQuerySchema } from '../../http/cursor.js';
import { defineRoute } from '../../http/route.js';
import {
  InboxItemParamsSchema,
  InboxPageSchema,
  ReadInboxRequestSchema,
  UnreadCountSchema,
} from './schemas.js';
import { getInboxPage, markItemsRead } from './service.js';

export const inboxRoutes = [
  defineRoute({
    method: 'get',
    path: '/inbox',
    operationId: 'getInboxPage',
    summary: 'Page through the items of the last inboxRetentionDays, newest first',
    access: 'onboarded',
    query: PageQuerySchema,
    response: InboxPageSchema,
    handle: ({ dependencies, caller, query }) => getInboxPage(dependencies, caller, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/inbox/read',
    operationId: 'markInboxRead',
    summary: 'Mark every item up to an instant as read',
    access: 'onboarded',
    body: ReadInboxRequestSchema,
    response: UnreadCountSchema,
    handle: ({ dependencies, caller, body }) => markItemsRead(dependencies, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/inbox/{itemId}/read',
    operationId: 'markInboxItemRead',
    summary: 'Mark one item as read',
    access: 'onboarded',
    params: InboxItemParamsSchema,
    response: UnreadCountSchema,
    handle: ({ dependencies, caller, params }) => markItemsRead(dependencies, caller, params),
  }),
];
