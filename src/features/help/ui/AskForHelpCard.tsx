import type { ReactNode } from 'react';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useAskForHelp } from '../model/useAskForHelp';

type Props = { pact: Pact };

export function AskForHelpCard({ pact }: Props): ReactNode {
  const askForHelp = useAskForHelp(pact);
  return (
    <Card tone="brand">
      <Column>
        <Text variant="label">{t('help.askTitle')}</Text>
        <Text tone="neutral">{t('help.askMessage')}</Text>
      </Column>
      <Button icon="hand-left" title={t('help.ask')} onPress={askForHelp} />
    </Card>
  );
}
