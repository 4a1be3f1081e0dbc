import { z } from 'zod';
import { createNullableSchema, DateSchema, IdSchema } from '../../http/fields.js';
import { ChallengeSchema } from '../challenges/schemas.js';
import { DayOffRequestSchema } from '../days-off/schemas.js';
import { DaySchema, WorkoutWeekSchema } from '../days/schemas.js';
import { HolidaySchema } from '../holidays/schemas.js';
import { JoinRequestSchema } from '../memberships/schemas.js';
import { MissSchema } from '../misses/schemas.js';
import { NudgeSchema } from '../nudges/schemas.js';
import { RoundSchema } from '../rounds/schemas.js';
import { PersonSchema } from '../users/schemas.js';
import { GridRowSchema } from './grid-schemas.js';
import { TermsSchema } from './terms-schemas.js';

export const PactParamsSchema = z.object({ pactId: IdSchema });

export const PactStateSchema = z
  .enum(['recruiting', 'active', 'ended', 'archived'])
  .meta({ id: 'PactState' });
export type PactState = z.infer<typeof PactStateSchema>;

const MemberPreviewSchema = z
  .object({ ...PersonSchema.shape, lastKeptDate: DateSchema.nullable() })
  .meta({ id: 'MemberPreview' });

const PactRoundSchema = z
  .object({
    ...RoundSchema.shape,
    days: z.array(DaySchema),
    weeks: z.array(WorkoutWeekSchema),
    hasHealthCheckIns: z.boolean().meta({
      description:
        'Whether a check-in can have the source health: the owner had Pro at the start, and the pact is a workout, a wake-up or custom with targetSteps.',
    }),
  })
  .meta({ id: 'PactRound', description: "The latest round, with the caller's days and weeks." });
export type PactRound = z.infer<typeof PactRoundSchema>;

export const PactSchema = z
  .object({
    id: IdSchema,
    state: PactStateSchema,
    terms: TermsSchema,
    timeZone: z.string().nullable(),
    owner: PersonSchema,
    isOwner: z.boolean(),
    membership: z.enum(['requested', 'active']),
    memberCount: z.int(),
    members: z.array(MemberPreviewSchema),
    invite: z.object({ code: z.string(), url: z.string() }).nullable(),
    round: createNullableSchema(PactRoundSchema),
  })
  .meta({ id: 'Pact' });
export type Pact = z.infer<typeof PactSchema>;

export const PactListSchema = z.object({ pacts: z.array(PactSchema) }).meta({ id: 'PactList' });

export const CreatePactRequestSchema = z
  .strictObject({ id: IdSchema, terms: TermsSchema })
  .meta({ id: 'CreatePactRequest' });
export type CreatePactRequest = z.infer<typeof CreatePactRequestSchema>;

export const PactDetailSchema = z
  .object({
    pact: PactSchema,
    joinRequests: z.array(JoinRequestSchema),
    grid: z.array(GridRowSchema),
    gridWeekStartDate: DateSchema.nullable().meta({
      description:
        "The Monday of the caller's current week, or of the round's nearest one. Null without a grid.",
    }),
    earlierKeptCount: z.int().meta({
      description: "The caller's kept days in the rounds before the latest one.",
    }),
    holidays: z.array(HolidaySchema),
    rounds: z.array(RoundSchema),
    challenges: z.array(ChallengeSchema).meta({
      description: 'The open challenges of any round, closing soonest first.',
    }),
    dayOffRequests: z.array(DayOffRequestSchema).meta({
      description:
        "The open requests of any round, including the caller's own, closing soonest first.",
    }),
    sentNudges: z.array(NudgeSchema).meta({
      description:
        "The caller's nudges whose window is still open. A friend is nudged today when one has their targetUserId and the date of their open day.",
    }),
    recentMisses: z.array(MissSchema).meta({
      description:
        "The misses of the last recentMissDays, newest first: the friends' and the caller's own.",
    }),
  })
  .meta({ id: 'PactDetail' });
export type PactDetail = z.infer<typeof PactDetailSchema>;
