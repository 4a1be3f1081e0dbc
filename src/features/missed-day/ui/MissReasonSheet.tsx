import type { ReactNode } from 'react';

import { useHomePact } from '@/features/check-ins/model/useQueuedViews';
import { DayOffButton } from '@/features/day-off/ui/DayOffButton';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getMissFacts, type MissGroup } from '../model/missGroups';

type Props = { group: MissGroup; onClose: () => void };

export function MissReasonSheet({ group, onClose }: Props): ReactNode {
  const facts = getMissFacts(group, useHomePact(group.pact.id));
  return (
    <Sheet title={t('missedDay.reasonTitle')} subtitle={group.pact.title} onClose={onClose}>
      <Text variant="paragraph">{t(`missedDay.reason.${group.kind}`)}</Text>
      {facts.length > 0 && (
        <Card>
          <FactList facts={facts} />
        </Card>
      )}
      <Column gap="sm">
        <DayOffButton pactId={group.pact.id} dates={group.dates} onNavigate={onClose} />
        <Button variant="outlined" title={t('missedDay.gotIt')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
