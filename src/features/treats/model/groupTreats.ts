import type { Treat } from '../api/treatsApi';

const GROUPS = ['owed', 'owing', 'done'] as const;

type TreatGroup = (typeof GROUPS)[number];

type TreatRow = { kind: 'heading'; group: TreatGroup } | { kind: 'treat'; treat: Treat };

export function filterTreats(treats: readonly Treat[], group: TreatGroup): Treat[] {
  return treats.filter(({ doneAt, direction }) => (doneAt ? 'done' : direction) === group);
}

/** Open treats come before done ones, and each group has its latest round first. */
export function groupTreats(treats: readonly Treat[]): TreatRow[] {
  return GROUPS.flatMap((group): TreatRow[] => {
    const rows = filterTreats(treats, group)
      .sort((first, second) => second.roundEndsAt.localeCompare(first.roundEndsAt))
      .map((treat) => ({ kind: 'treat' as const, treat }));
    return rows.length > 0 ? [{ kind: 'heading', group }, ...rows] : [];
  });
}
