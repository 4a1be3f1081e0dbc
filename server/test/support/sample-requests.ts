import { randomUUID } from 'node:crypto';
import { issueReceipt } from '../../dev/receipts.js';
import type { Route } from '../../src/http/route.js';
import { buildAppleRequest } from './apple.js';
import { buildCheckIn, buildCheer, buildPactRequest, sendCheckIn } from './pacts.js';
import {
  buildChallenge,
  buildDayOffRequest,
  buildNudge,
  buildReply,
  buildReport,
  buildSlot,
} from './requests.js';
import { createSampleScenario } from './sample-scenario.js';
import { getTime, setTime, settleAt } from './server.js';
import { grantPro, requestCode, type TestUser } from './users.js';

interface Sample {
  /** The owner, unless stated. */
  user?: TestUser;
  body?: object;
  query?: string;
  params?: Record<string, string>;
}

/** A request that succeeds for `route`. A route with a body or a query needs an entry here. */
export async function createSampleRequest(route: Route) {
  const { owner, friend, requester, pact, round, challenge, helpRequest, dayOff } =
    await createSampleScenario();
  const report = buildReport('member', friend);
  const slot = buildSlot();
  const setUpMealSlot = async () => {
    setTime(round.endsAt);
    await owner.post(`/rounds/${round.id}/meal-slots`, slot);
    return {};
  };
  const setUpTreat = async () => {
    await setUpMealSlot();
    await owner.post(`/meal-slots/${slot.id}/confirm`);
    await settleAt('2027-01-14T00:00:00Z');
    const { items } = await friend.get('/me/treats');
    return { user: friend, params: { treatId: items[0].id } };
  };
  const createSetup = (request: () => Promise<unknown>) => () => request().then(() => ({}));

  const chat = { scriptId: 'cheer-1', friendId: friend.id, pactId: pact.id, count: 3 };
  const getReferralCode = async () => ({ code: (await friend.get('/me/referrals')).code });

  const timeZone = 'Asia/Seoul';
  const samples: Record<string, () => Sample | Promise<Sample>> = {
    sendSignInCode: () => ({ body: { email: owner.email } }),
    signInWithCode: async () => ({
      body: { email: owner.email, code: await requestCode(owner.email), timeZone },
    }),
    signInWithApple: async () => ({
      body: { ...(await buildAppleRequest()), authorizationCode: 'code', displayName: 'Sam' },
    }),
    updateUser: () => ({ body: { displayName: 'Sam', timeZone } }),
    savePet: () => ({ body: { name: 'Nabi', species: 'cat' } }),
    createPact: () => ({
      user: friend,
      body: buildPactRequest({
        habit: { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: true },
        holidayRegion: 'US',
        stakes: { text: 'Coffee', amountNote: '$5' },
      }),
    }),
    requestToJoin: () => ({ user: requester, body: { code: pact.invite.code } }),
    cancelRequest: () => ({ user: requester }),
    previewRound: () => ({ query: '?roundDays=7' }),
    getGridWeek: () => ({ query: '?startDate=2027-01-11' }),
    startRound() {
      setTime(round.endsAt);
      return { body: { roundDays: 7 } };
    },
    createCheckIn: () => ({ body: buildCheckIn(round, { source: 'manual' }) }),
    createCheer: () => ({ body: buildCheer(friend, round, { text: 'Well done' }) }),
    deleteAccount: () => ({ user: friend }),
    createHelpRequest: () => ({ body: { id: randomUUID() } }),
    createHelpReply: () => ({ body: buildReply('Hold on') }),
    async createChallenge() {
      const { body: checkIn } = await sendCheckIn(owner, round);
      return { user: friend, body: buildChallenge(checkIn) };
    },
    voteOnChallenge: () => ({ body: { choice: 'no' } }),
    createDayOffRequest: () => ({ body: buildDayOffRequest(round, ['2027-01-12']) }),
    voteOnDayOffRequest: () => ({ body: { choice: 'yes' } }),
    createNudge: () => ({ user: friend, body: buildNudge(owner, round) }),
    getTreatPage: setUpTreat,
    markTreatDone: setUpTreat,
    reopenTreat: setUpTreat,
    async exportAccount() {
      await grantPro(owner);
      await setUpTreat();
      return {};
    },
    markMissesSeen: () => ({ body: { misses: [{ roundId: round.id, date: '2027-01-11' }] } }),
    proposeMealSlot() {
      setTime(round.endsAt);
      return { body: slot };
    },
    getRecap: setUpMealSlot,
    removeMealSlot: setUpMealSlot,
    pickMealSlot: setUpMealSlot,
    unpickMealSlot: setUpMealSlot,
    confirmMealSlot: setUpMealSlot,
    leavePact: () => ({ user: friend }),
    removeMember: () => ({ params: { userId: friend.id } }),
    transferPact: () => ({ body: { userId: friend.id } }),
    archivePact: createSetup(() => owner.post(`/pacts/${pact.id}/end`)),
    async switchDecoration() {
      await owner.post('/me/pet/gift');
      return { params: { decoration: 'ball' }, body: { isShown: false } };
    },
    async markPostcardSeen() {
      const { unseenPostcards } = await owner.get('/me/pet/postcards');
      return { params: { postcardId: unseenPostcards[0].id } };
    },
    getPetChatState: createSetup(() => owner.post('/me/pet/chat', chat)),
    startPetChat: () => ({ body: chat }),
    async savePetChatReplies() {
      const { id } = await owner.post('/me/pet/chat', chat);
      return { params: { chatId: id }, body: { replyIndexes: [1, 0] } };
    },
    getCalendar: () => ({ user: friend, query: '?from=2027-01-01&to=2027-01-31' }),
    getMonthReport: createSetup(() => grantPro(owner)),
    getYearReport: createSetup(() => grantPro(owner)),
    startNextRound() {
      setTime(round.endsAt);
      return grantPro(owner).then(() => ({}));
    },
    redeemReceipt: () => ({ body: { receipt: issueReceipt('yearly', getTime()) } }),
    getReferralInvite: async () => ({ params: await getReferralCode() }),
    getReferralPage: async () => ({ params: await getReferralCode() }),
    redeemReferralCode: async () => ({ body: await getReferralCode() }),
    markInboxRead: () => ({ body: { upTo: getTime().toISOString() } }),
    listBlocks: createSetup(() => owner.put(`/blocks/${friend.id}`)),
    createReport: () => ({ body: report }),
    listReports: createSetup(() => owner.post('/reports', report)),
    async recordScreenViews() {
      await owner.patch('/me', { usageStats: true });
      return { body: { screenViews: [{ screen: '/pacts/[pactId]', count: 2 }] } };
    },
  };

  const sample = (await samples[route.operationId]?.()) ?? {};
  const params: Record<string, string> = {
    pactId: pact.id,
    roundId: round.id,
    userId: requester.id,
    code: pact.invite.code,
    challengeId: challenge.id,
    helpRequestId: helpRequest.id,
    dayOffRequestId: dayOff.id,
    checkInId: randomUUID(),
    slotId: slot.id,
    photoId: randomUUID(),
    itemId: randomUUID(),
    year: '2027',
    month: '2027-01',
    ...sample.params,
  };
  const { user = owner, body, query = '' } = sample;
  const buildPath = (overrides = {}) =>
    route.path.replaceAll(/\{(\w+)\}/g, (_, name) => ({ ...params, ...overrides })[name] ?? '') +
    query;
  // What no outsider may learn, even with the pact's invite code.
  const secrets = [owner.email, friend.email, friend.id, requester.id, round.id, challenge.reason];
  return { user, friend, requester, secrets, body, buildPath, path: buildPath() };
}
