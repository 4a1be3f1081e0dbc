import { buildFriend, buildPact, buildTerms } from '@test/builders';

import { describeManageAction } from './manageAction';

const describeEnd = (overrides: Parameters<typeof buildPact>[0]) =>
  describeManageAction({ kind: 'end' }, buildPact(overrides)).message;

test('says that ending stops a running round', () => {
  expect(describeEnd({})).toContain('a recap of the days so far');
});

test('promises no recap without a running round', () => {
  expect(describeEnd({ round: null })).not.toContain('days so far');
});

test('promises the new owner of an ended pact no rounds', () => {
  const action = { kind: 'transfer', person: buildFriend() } as const;
  expect(describeManageAction(action, buildPact({ state: 'ended' })).message).not.toContain(
    'round',
  );
});

test('says that the forfeit still applies', () => {
  const terms = buildTerms({ stakes: { text: 'Ramen', amountNote: null } });
  expect(describeEnd({ terms })).toContain('forfeit');
});

test('mentions no forfeit without stakes', () => {
  expect(describeEnd({})).not.toContain('forfeit');
});
