import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { getPersonName } from '@/shared/text/getPersonName';

export type NamedRow = Schemas['GridRow'] & { name: string; isViewer: boolean };

/** The rows of the grid with their display names, the viewer's first. */
export function useNamedRows(grid: readonly Schemas['GridRow'][]): NamedRow[] {
  const userId = useUserId();
  return grid
    .map((row) => ({
      ...row,
      name: getPersonName(row.person, userId),
      isViewer: row.person?.id === userId,
    }))
    .sort((first, second) => Number(second.isViewer) - Number(first.isViewer));
}
