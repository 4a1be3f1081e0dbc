import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import {
  createNullableSchema,
  createTextSchema,
  IdSchema,
  InstantSchema,
} from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

const ReportReasonSchema = z
  .enum(['harassment', 'hate', 'inappropriate', 'spam', 'self_harm', 'other'])
  .meta({ id: 'ReportReason' });

const ReportSubjectTypeSchema = z
  .enum(['member', 'check_in', 'cheer', 'help_reply'])
  .meta({ id: 'ReportSubjectType' });

export const ReportRequestSchema = z
  .strictObject({
    id: IdSchema,
    subjectType: ReportSubjectTypeSchema,
    subjectId: IdSchema.meta({
      description: 'The id of the user, the check-in, the cheer or the help reply.',
    }),
    reason: ReportReasonSchema,
    details: createTextSchema(LIMITS.reportDetailsLength).optional(),
  })
  .meta({ id: 'ReportRequest' });
export type ReportRequest = z.infer<typeof ReportRequestSchema>;

export const ReportSchema = z
  .object({
    id: IdSchema,
    subjectType: ReportSubjectTypeSchema,
    person: createNullableSchema(PersonSchema).meta({
      description: 'Who was reported. Null once their account is deleted.',
    }),
    reason: ReportReasonSchema,
    details: z.string().meta({ description: 'Empty when none were given.' }),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof ReportSchema>;

export const ReportListSchema = z
  .object({ reports: z.array(ReportSchema) })
  .meta({ id: 'ReportList' });
