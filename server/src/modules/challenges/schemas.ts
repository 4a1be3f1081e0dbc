import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createRequiredTextSchema, IdSchema } from '../../http/fields.js';
import { CheckInSchema } from '../check-ins/schemas.js';
import { PollSchema } from '../polls/schemas.js';

export const ChallengeParamsSchema = z.object({ challengeId: IdSchema });

export const ChallengeOutcomeSchema = z.enum(['open', 'upheld', 'rejected']).meta({
  id: 'ChallengeOutcome',
  description: 'upheld: the check-in stands. rejected: it no longer counts.',
});

export const ChallengeSchema = z
  .object({ ...PollSchema.shape, checkIn: CheckInSchema, outcome: ChallengeOutcomeSchema })
  .meta({ id: 'Challenge', description: 'person is the member whose check-in is challenged.' });
export type Challenge = z.infer<typeof ChallengeSchema>;

export const ChallengeRequestSchema = z
  .strictObject({
    id: IdSchema,
    checkInId: IdSchema,
    reason: createRequiredTextSchema(LIMITS.challengeReasonLength),
  })
  .meta({ id: 'ChallengeRequest' });
export type ChallengeRequest = z.infer<typeof ChallengeRequestSchema>;
