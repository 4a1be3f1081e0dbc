import type { ReactNode } from 'react';

import { radius } from '@/shared/theme/metrics';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

const CARD_HEIGHTS = [140, 200];

/** The loading state of a week, a month or a year: its hero, then two titled cards. */
export function PeriodSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <Skeleton height={210} borderRadius={radius.xl} />
      {CARD_HEIGHTS.map((height) => (
        <Column key={height} gap="md">
          <Skeleton height={20} width="40%" />
          <Skeleton height={height} />
        </Column>
      ))}
    </Column>
  );
}
