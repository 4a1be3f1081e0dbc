import type { ReactNode } from 'react';

import { REWARD_VALUES } from '@/features/referrals/model/describeReward';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { canEarnReward: boolean };

export function UnavailableCard({ canEarnReward }: Props): ReactNode {
  return (
    <Card tone="warning">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('paywall.unavailable.title')}
        </Text>
        <Text>
          {canEarnReward
            ? t('paywall.unavailable.earnReward', REWARD_VALUES)
            : t('paywall.unavailable.rewardUsed')}
        </Text>
      </Column>
    </Card>
  );
}
