import type { Pact } from '@/shared/api/types';

const GROUPS = ['requested', 'current', 'ended', 'archived'] as const;

type Group = (typeof GROUPS)[number];

type PactListItem = { kind: 'heading'; group: Group } | { kind: 'pact'; pact: Pact };

function getGroup({ membership, state }: Pact): Group {
  if (membership === 'requested') return 'requested';
  return state === 'ended' || state === 'archived' ? state : 'current';
}

/** Flattens the pacts into list items, with a heading before each group that has any. */
export function groupPactList(pacts: readonly Pact[]): PactListItem[] {
  return GROUPS.flatMap((group): PactListItem[] => {
    const items = pacts
      .filter((pact) => getGroup(pact) === group)
      .map((pact) => ({ kind: 'pact' as const, pact }));
    return items.length > 0 ? [{ kind: 'heading', group }, ...items] : [];
  });
}
