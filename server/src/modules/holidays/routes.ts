import { HOLIDAY_REGIONS } from '../../domain/holidays.js';
import { defineRoute } from '../../http/route.js';
import { HolidayRegionListSchema } from './schemas.js';

export const holidayRoutes = [
  defineRoute({
    method: 'get',
    path: '/holiday-regions',
    operationId: 'listHolidayRegions',
    summary: 'List the regions whose public holidays a pact can take off',
    access: 'session',
    response: HolidayRegionListSchema,
    handle: () => Promise.resolve({ regions: HOLIDAY_REGIONS }),
  }),
];
