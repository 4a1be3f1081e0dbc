import { buildCheer, sendCheckIn, startGroupPact } from './pacts.js';
import { askForHelp, openChallenge, replyToHelp, uploadPhoto } from './requests.js';
import { setTime } from './server.js';
import type { TestUser } from './users.js';

/**
 * The second evening of a quit pact of five, all of whom missed the first day. `bystander` has
 * checked in and asked for help.
 */
export async function startBusyPact() {
  const { others, ...scenario } = await startGroupPact(3, { habit: { type: 'quit' } });
  const [bystander] = others;
  setTime('2027-01-12T19:00:00Z');
  const { body: bystanderCheckIn } = await sendCheckIn(bystander, scenario.round);
  const bystanderRequest = await askForHelp(bystander, scenario.pact);
  return { ...scenario, others, bystander, bystanderCheckIn, bystanderRequest };
}

type BusyPact = Awaited<ReturnType<typeof startBusyPact>>;

/** Gives `author` one of each kind of content. `traces` are the ids and the text that identify it. */
export async function createContent(scenario: BusyPact, author: TestUser) {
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
  const traces = [
    text,
    photoId,
    ...[checkIn, helpRequest, challenge, ...items].map(({ id }) => id),
  ];
  return { photoId, checkIn, helpRequest, challenge, ownChallenge, traces };
}

export function findTraces(value: unknown, traces: string[]) {
  const json = JSON.stringify(value);
  return traces.filter((trace) => json.includes(trace));
}
