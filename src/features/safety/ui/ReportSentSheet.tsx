import { useState, type ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useIsBlocked } from '../model/useBlocks';
import { BlockSheet } from './BlockSheet';

type Props = { person: Person; onClose: () => void };

export function ReportSentSheet({ person, onClose }: Props): ReactNode {
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const isBlocked = useIsBlocked(person);
  if (isConfirmingBlock) return <BlockSheet person={person} onClose={onClose} />;

  return (
    <Sheet
      title={t('safety.report.sentTitle')}
      accessory={<SpotIllustration name="shield" size={56} />}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="neutral">
        {t('safety.report.sentMessage')}
      </Text>
      <Column gap="sm">
        <Button title={t('common.done')} onPress={onClose} />
        {!isBlocked && (
          <Button
            title={t('safety.report.blockToo', { name: person.displayName })}
            variant="outlined"
            onPress={() => setIsConfirmingBlock(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
