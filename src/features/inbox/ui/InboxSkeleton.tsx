import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/shared/theme/metrics';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';

type Props = { rowCount: number };

export function InboxSkeleton({ rowCount }: Props): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap="md" style={styles.row}>
      <Skeleton height={44} width={44} borderRadius={radius.full} />
      <Column fill gap="sm">
        <Skeleton height={16} width="55%" />
        <Skeleton height={12} width="85%" />
        <Skeleton height={10} width="35%" />
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: space.lg },
});
