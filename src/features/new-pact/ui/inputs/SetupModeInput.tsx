import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import type { ChatState } from '../../model/buildChat';

type Props = { onSelect: (setupMode: ChatState['setupMode']) => void };

export function SetupModeInput({ onSelect }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Button title={t('newPact.suggestion.suggested')} onPress={() => onSelect('suggested')} />
      <Button
        title={t('newPact.suggestion.stepByStep')}
        variant="outlined"
        onPress={() => onSelect('stepByStep')}
      />
    </Column>
  );
}
