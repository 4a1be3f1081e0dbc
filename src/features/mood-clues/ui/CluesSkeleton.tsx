import type { ReactNode } from 'react';

import { radius } from '@/shared/theme/metrics';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

export function CluesSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={120} borderRadius={radius.xl} />
      <Skeleton height={190} />
      <Skeleton height={190} />
    </Column>
  );
}
