import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

type Props = { isOwner: boolean };

export function MealEmptyState({ isOwner }: Props): ReactNode {
  const textGroup = isOwner ? 'ownerEmpty' : 'memberEmpty';
  return (
    <Card>
      <AdaptiveRow leading={<SpotIllustration name="meal" size={64} />}>
        <Text variant="label">{t(`meals.${textGroup}.title`)}</Text>
        <Text tone="neutral">
          {t(`meals.${textGroup}.message`, { maxCount: LIMITS.maxMealSlots })}
        </Text>
      </AdaptiveRow>
    </Card>
  );
}
