import { buildInvite } from '@test/builders';

import { getJoinStatus } from './getJoinStatus';

test.each([
  [{}, false, 'open'],
  [{}, true, 'denied'],
  [{ membership: 'requested' }, true, 'pending'],
  [{ membership: 'requested', isFull: true }, true, 'pending'],
  [{ membership: 'active' }, true, 'approved'],
  [{ membership: 'active', isFull: true }, false, 'member'],
  [{ isFull: true }, true, 'full'],
  [{ state: 'ended', isFull: true }, false, 'ended'],
  [{ state: 'archived' }, true, 'ended'],
] as const)('%j with wasAwaitingOwner %s is %s', (overrides, wasAwaitingOwner, expected) => {
  expect(getJoinStatus(buildInvite(overrides), wasAwaitingOwner)).toBe(expected);
});
