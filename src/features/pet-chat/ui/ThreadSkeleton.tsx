import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

export function ThreadSkeleton(): ReactNode {
  return (
    <Column gap="sm">
      <Skeleton height={41} width="55%" />
      <Skeleton height={62} width="75%" />
      <Column style={styles.reply}>
        <Skeleton height={41} width="45%" />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { alignItems: 'flex-end' },
});
