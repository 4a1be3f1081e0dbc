import { defineRoute } from '../../http/route.js';
import { VoteRequestSchema } from '../polls/schemas.js';
import { ChallengeParamsSchema, ChallengeRequestSchema, ChallengeSchema } from './schemas.js';
import { createChallenge, voteOnChallenge } from './service.js';
import { getChallenge } from './views.js';

export const challengeRoutes = [
  defineRoute({
    method: 'post',
    path: '/challenges',
    operationId: 'createChallenge',
    summary: "Challenge a friend's check-in, which casts no vote; a resend returns the challenge",
    access: 'onboarded',
    rateLimit: 'challenge',
    body: ChallengeRequestSchema,
    response: ChallengeSchema,
    handle: ({ dependencies, caller, body }) => createChallenge(dependencies, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/challenges/{challengeId}',
    operationId: 'getChallenge',
    summary: 'Get a challenge with its check-in and tally',
    access: 'onboarded',
    params: ChallengeParamsSchema,
    response: ChallengeSchema,
    handle: ({ dependencies, caller, params }) =>
      getChallenge(dependencies, caller.id, params.challengeId),
  }),
  defineRoute({
    method: 'post',
    path: '/challenges/{challengeId}/vote',
    operationId: 'voteOnChallenge',
    summary: 'Cast a final vote; a resend of the same choice changes nothing',
    access: 'onboarded',
    params: ChallengeParamsSchema,
    body: VoteRequestSchema,
    response: ChallengeSchema,
    handle: ({ dependencies, caller, params, body }) =>
      voteOnChallenge(dependencies, caller, params.challengeId, body.choice),
  }),
];
