import { buildFriend } from '@test/builders';
import { buildInboxItem } from '@test/inboxBuilders';

import { describeInboxItem } from './describeInboxItem';

test.each([
  ['join_requested', 'Theo asked to join', '/pact/pact-1/requests'],
  ['join_approved', 'You’re in!', '/pact/pact-1'],
  ['join_denied', 'Not this time', '/pacts'],
  ['round_started', 'Round 2 is on', '/pact/pact-1'],
  ['cheer', 'Theo cheered you on', '/pact/pact-1'],
  ['help_requested', 'Theo needs a hand', '/help/help-1'],
  ['help_replied', 'Theo is with you', '/help/help-1'],
  ['vote_opened', 'A vote is open', '/vote/challenge-1'],
  ['vote_resolved', 'The vote is in', '/vote/challenge-1'],
  ['recap_ready', 'Round 2 is a wrap', '/pact/pact-1/recap/round-1'],
  ['recap_revised', 'The round 2 recap changed', '/pact/pact-1/recap/round-1'],
  ['meal_proposed', 'When shall we meet?', '/pact/pact-1/recap/round-1'],
  ['meal_confirmed', 'It’s a date', '/pact/pact-1/recap/round-1'],
  ['ownership_received', 'The pact is yours now', '/pact/pact-1'],
  ['member_removed', 'You’re no longer in this pact', '/pacts'],
  ['pact_ended', 'The pact has ended', '/pact/pact-1'],
] as const)('describes %s', (type, title, href) => {
  expect(describeInboxItem(buildInboxItem({ type }))).toMatchObject({ title, href });
});

test('does not call a message on a missed day a cheer', () => {
  const { title } = describeInboxItem(buildInboxItem({ checkInId: null }));
  expect(title).toBe('Theo is thinking of you');
});

test('states the outcome of a vote', () => {
  const { body } = describeInboxItem(
    buildInboxItem({ type: 'vote_resolved', outcome: 'rejected' }),
  );
  expect(body).toBe('Theo’s check-in doesn’t count this time.');
});

test('keeps a name as typed', () => {
  const person = buildFriend({ displayName: '<b>Al</b> & co' });
  const { title } = describeInboxItem(buildInboxItem({ type: 'join_requested', person }));
  expect(title).toBe('<b>Al</b> & co asked to join');
});
