import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

export const COLLAPSED_ROW_COUNT = 5;

/** Shows the first rows, and the rest on request. */
export function CollapsibleList({ children: rows }: { children: ReactNode[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Column gap="md" role="list">
        {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      </Column>
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          title={
            isExpanded
              ? t('pactTypes.members.showFewer')
              : t('pactTypes.members.showAll', { memberCount: rows.length })
          }
          variant="plain"
          size="medium"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
