import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

export type NamedRow = Schemas['GridRow'] & { name: string; isViewer: boolean };

/** The rows of the grid with their display names, the viewer's first. */
export function useNamedRows(grid: readonly Schemas['GridRow'][]): NamedRow[] {
  const userId = useUserId();
  return grid
    .map((row) => {
      const isViewer = row.person?.id === userId;
      const name = isViewer
        ? t('common.you')
        : (row.person?.displayName ?? t('common.formerMember'));
      return { ...row, name, isViewer };
    })
    .sort((first, second) => Number(second.isViewer) - Number(first.isViewer));
}
