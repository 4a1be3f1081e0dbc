import type { ReactNode } from 'react';

import { radius } from '@/shared/theme/metrics';
import { Card } from '@/shared/ui/Card';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';

export function PactCardSkeletons(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={24} width={96} />
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton height={40} width={40} borderRadius={radius.md} />
            <Column fill gap="sm">
              <Skeleton height={14} width="55%" />
              <Skeleton height={10} width="75%" />
            </Column>
          </Row>
          <Skeleton height={24} width="45%" />
        </Card>
      ))}
    </Column>
  );
}
