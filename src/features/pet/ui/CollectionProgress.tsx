import type { ReactNode } from 'react';

import { Card } from '@/shared/ui/Card';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

type Props = { title: string; hint: string; count: number; totalCount: number };

export function CollectionProgress({ title, hint, count, totalCount }: Props): ReactNode {
  return (
    <Card>
      <Text variant="label">{title}</Text>
      <ProgressBar value={count} maxValue={totalCount} label={title} height={8} />
      <Text variant="caption" tone="neutral">
        {hint}
      </Text>
    </Card>
  );
}
