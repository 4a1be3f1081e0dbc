import { buildCheer, QUIT, sendCheckIn, startGroupPact } from './pacts.js';
import { askForHelp, openChallenge, replyToHelp, uploadPhoto } from './requests.js';
import { setTime } from './server.js';
import type { TestUser } from './users.js';

/**
 * The second evening of a quit pact of five, all of whom missed the first day. `bystander` has
 * checked in and asked for help.
 */
export async function startPactWithActivity() {
  const { others, ...scenario } = await startGroupPact(3, { habit: QUIT });
  const [bystander] = others;
  setTime('2027-01-12T19:00:00Z');
  const { body: bystanderCheckIn } = await sendCheckIn(bystander, scenario.round);
  const bystanderRequest = await askForHelp(bystander, scenario.pact);
  return { ...scenario, others, bystander, bystanderCheckIn, bystanderRequest };
}

type PactWithActivity = Awaited<ReturnType<typeof startPactWithActivity>>;

/** Gives `author` one of each kind of content. `markers` are the ids and the text that identify it. */
export async function createContent(scenario: PactWithActivity, author: TestUser) {
  const { pact, round, bystander, bystanderRequest } = scenario;
  const text = 'Words of the author';
  const photoId = await uploadPhoto(author);
  const { body: checkIn } = await sendCheckIn(author, round, { photoId }).expect(200);
  const helpRequest = await askForHelp(author, pact);
  const challenge = await openChallenge(bystander, checkIn);
  const items = [
    await author.post('/cheers', buildCheer(bystander, round, { text })),
    await author.post('/cheers', buildCheer(bystander, round, { text, date: '2027-01-11' })),
    await bystander.post('/cheers', buildCheer(author, round)),
    await bystander.post('/cheers', buildCheer(author, round, { date: '2027-01-11' })),
    await replyToHelp(author, bystanderRequest, text),
    await replyToHelp(bystander, helpRequest),
  ];
  const ownChallenge = await openChallenge(author, scenario.bystanderCheckIn, text);
  const markers = [
    text,
    photoId,
    ...[checkIn, helpRequest, challenge, ...items].map(({ id }) => id),
  ];
  return { photoId, checkIn, helpRequest, challenge, ownChallenge, markers };
}

/** Those of `substrings` that occur in the JSON of `value`. */
export function findSubstrings(value: unknown, substrings: string[]) {
  const json = JSON.stringify(value);
  return substrings.filter((substring) => json.includes(substring));
}
