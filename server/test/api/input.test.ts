import { test } from 'vitest';
import { anonymous, expectError } from '../support/client.js';
import { buildPactRequest, createPact, sendCheckIn, startPact } from '../support/pacts.js';
import { setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

test.each([['{"email":'], ['[]'], ['null'], [undefined]])('refuses the body %j', async (body) => {
  const response = await anonymous.send('post', '/auth/email/request', body);
  expectError(response, 400, 'invalid_request', 'body');
});

test('refuses invalid percent-encoding', async () => {
  expectError(await anonymous.send('get', '/invites/%E0%A4%A'), 400, 'invalid_request', 'path');
});

test('responds to an unknown path in the error format', async () => {
  expectError(await anonymous.send('get', '/unknown'), 404, 'not_found');
});

test.each(['Mars/Olympus', '+09:00', '', '2027-01-11T00:00[UTC]'])(
  'refuses the time zone %j',
  async (timeZone) => {
    const user = await createUser();
    expectError(await user.send('patch', '/me', { timeZone }), 400, 'invalid_request', 'timeZone');
  },
);

test.each([
  ['blank', '   '],
  ['a zero-width space', '\u200B'],
  ['only filler and joiner characters', '\u3164 \u2060'],
  ['too long', 'a'.repeat(25)],
  ['an unpaired surrogate', 'Sam\ud83d'],
  ['one character with 500 combining marks', `a${'\u0301'.repeat(500)}`],
])('refuses a display name that is %s', async (_description, displayName) => {
  const user = await createUser();
  const response = await user.send('patch', '/me', { displayName });
  expectError(response, 400, 'invalid_request', 'displayName');
});

test.each([
  ['terms.days', { days: [] }],
  ['terms.days.0', { days: [7] }],
  ['terms.roundDays', { roundDays: 20 }],
  ['terms.maxMembers', { maxMembers: 1 }],
  ['terms.holidayRegion', { holidayRegion: 'ZZ' }],
  ['terms.habit.time', { habit: { type: 'wake', time: '24:00' } }],
  ['terms.habit.type', { habit: { type: 'yoga' } }],
  ['terms.habit.latitude', { habit: { type: 'custom', latitude: 37.5 } }],
  ['terms.stakes.text', { stakes: { text: '', amountNote: null } }],
  ['terms.stakes.amountNote', { stakes: { text: 'Dinner', amountNote: 20 } }],
])('names %s in the terms %j', async (field, terms) => {
  const user = await createUser();
  const response = await user.send('post', '/pacts', buildPactRequest(terms as object));
  expectError(response, 400, 'invalid_request', field);
});

test.each([
  ['date', '2027-02-30'],
  ['date', '0000-01-01'],
  ['checkedInAt', '2027-01-11 05:00'],
  ['seal', 'A'],
  ['seal', '🐾🐾'],
])('refuses a check-in whose %s is %j', async (field, value) => {
  const { owner, round } = await startPact();
  expectError(await sendCheckIn(owner, round, { [field]: value }), 400, 'invalid_request', field);
});

test('refuses a malformed feed cursor', async () => {
  const owner = await createUser();
  const pact = await createPact(owner);
  const response = await owner.send('get', `/pacts/${pact.id}/feed?cursor=abc`);
  expectError(response, 400, 'invalid_request', 'cursor');
});
