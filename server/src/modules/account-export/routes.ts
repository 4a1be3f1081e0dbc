import { defineRoute } from '../../http/route.js';
import { AccountExportSchema } from './schemas.js';
import { exportAccount } from './service.js';

export const accountExportRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportAccount',
    summary: "Get all of the account's server data, at most exportsPerHour times an hour",
    access: 'onboarded',
    rateLimit: 'accountExport',
    response: AccountExportSchema,
    handle: ({ dependencies, caller }) => exportAccount(dependencies, caller),
  }),
];
