import { hashText } from '../../src/hash.js';
import type { Route } from '../../src/http/route.js';
import {
  buildCheckIn,
  buildCheer,
  buildPactRequest,
  requestToJoin,
  sendCheckIn,
  startPact,
} from './pacts.js';
import { getTime, server, setTime } from './server.js';
import { createUser, requestCode, type TestUser } from './users.js';

interface Sample {
  /** The owner, unless stated. */
  user?: TestUser;
  body?: object;
  query?: string;
}

/** A request that succeeds for `route`. A route with a body or a query needs an entry here. */
export async function createSampleRequest(route: Route) {
  const { owner, friend, pact, round } = await startPact({ roundDays: 1 });
  const requester = await createUser();
  await requestToJoin(requester, pact);
  await sendCheckIn(friend, round).expect(200);
  await owner.post('/cheers', buildCheer(friend, round));

  const timeZone = 'Asia/Seoul';
  const samples: Record<string, () => Sample | Promise<Sample>> = {
    sendSignInCode: () => ({ body: { email: owner.email } }),
    signInWithCode: async () => ({
      body: { email: owner.email, code: await requestCode(owner.email), timeZone },
    }),
    async signInWithApple() {
      const claims = { aud: 'com.pawpact.app', sub: 'apple-1', nonce: hashText('nonce') };
      const identityToken = await server.appleSigner.signToken(claims, getTime());
      const optionalFields = { authorizationCode: 'code', displayName: 'Sam' };
      return { body: { identityToken, nonce: 'nonce', timeZone, ...optionalFields } };
    },
    updateUser: () => ({ body: { displayName: 'Sam', timeZone } }),
    savePet: () => ({ body: { name: 'Nabi', species: 'cat' } }),
    createPact: () => ({
      body: buildPactRequest({
        habit: { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: true },
        holidayRegion: 'US',
        stakes: { text: 'Coffee', amountNote: '$5' },
      }),
    }),
    requestToJoin: () => ({ user: requester, body: { code: pact.invite.code } }),
    cancelRequest: () => ({ user: requester }),
    previewRound: () => ({ query: '?roundDays=7' }),
    startRound() {
      setTime(round.endsAt);
      return { body: { roundDays: 7 } };
    },
    createCheckIn: () => ({ body: buildCheckIn(round, { source: 'manual' }) }),
    createCheer: () => ({ body: buildCheer(friend, round, { text: 'Well done' }) }),
  };

  const params: Record<string, string> = {
    pactId: pact.id,
    roundId: round.id,
    userId: requester.id,
    code: pact.invite.code,
  };
  const { user = owner, body, query = '' } = (await samples[route.operationId]?.()) ?? {};
  const buildPath = (overrides = {}) =>
    route.path.replaceAll(/\{(\w+)\}/g, (_, name) => ({ ...params, ...overrides })[name] ?? '') +
    query;
  return { user, friend, requester, body, buildPath, path: buildPath() };
}
