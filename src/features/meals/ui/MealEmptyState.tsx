import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { isOwner: boolean };

export function MealEmptyState({ isOwner }: Props): ReactNode {
  const textGroup = isOwner ? 'ownerEmpty' : 'memberEmpty';
  return (
    <Card>
      <Row gap="md">
        <SpotIllustration name="meal" size={72} />
        <Column fill>
          <Text variant="label">{t(`meals.${textGroup}.title`)}</Text>
          <Text tone="neutral">
            {t(`meals.${textGroup}.message`, { maxCount: LIMITS.maxMealSlots })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
