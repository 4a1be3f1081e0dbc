import { z } from 'zod';
import { isHolidayRegion } from '../../domain/holidays.js';
import { DateSchema } from '../../http/fields.js';

export const HolidaySchema = z
  .object({ date: DateSchema, name: z.string() })
  .meta({ id: 'Holiday' });

export const HolidayRegionCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isHolidayRegion, 'must be a code from /holiday-regions');

export const HolidayRegionListSchema = z
  .object({
    regions: z.array(
      z.object({ code: z.string(), name: z.string() }).meta({ id: 'HolidayRegion' }),
    ),
  })
  .meta({ id: 'HolidayRegionList' });
