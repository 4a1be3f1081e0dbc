import { buildCheer, createRequester, QUIT, sendCheckIn, STAKES, startPact } from './pacts.js';
import { askForHelp, openChallenge, requestDayOff, sendNudge } from './requests.js';
import { setTime } from './server.js';

/** On the last evening of a round: both missed yesterday, and the friend has two open votes. */
export async function createSampleScenario() {
  setTime('2027-01-11T05:00:00Z');
  const { owner, friend, pact, round } = await startPact({
    habit: QUIT,
    roundDays: 2,
    stakes: STAKES,
  });
  const requester = await createRequester(pact);
  setTime('2027-01-12T19:00:00Z');
  await sendNudge(owner, friend, round).expect(200);
  const { body: checkIn } = await sendCheckIn(friend, round).expect(200);
  await owner.post('/cheers', buildCheer(friend, round));
  await friend.post('/cheers', buildCheer(owner, round, { date: '2027-01-11' }));
  const challenge = await openChallenge(owner, checkIn);
  const helpRequest = await askForHelp(friend, pact);
  const dayOff = await requestDayOff(friend, round, ['2027-01-11']);
  return { owner, friend, requester, pact, round, challenge, helpRequest, dayOff };
}
