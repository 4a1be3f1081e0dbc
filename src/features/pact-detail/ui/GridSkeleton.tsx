import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { Card } from '@/shared/ui/Card';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';

import { COLLAPSED_ROW_COUNT } from '../model/gridLayout';

const MARK_SIZE = 28;

export function GridRowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap="md" style={styles.row}>
      <Skeleton height={MARK_SIZE} width={MARK_SIZE} borderRadius={radius.full} />
      <Column fill>
        <Skeleton height={MARK_SIZE} borderRadius={radius.full} />
      </Column>
    </Row>
  ));
}

export function DayGridSkeleton({ memberCount }: { memberCount: number }): ReactNode {
  return (
    <Card isFlush style={styles.card}>
      <Column style={styles.title}>
        <Skeleton height={20} width={96} />
      </Column>
      <GridRowsSkeleton rowCount={Math.min(memberCount, COLLAPSED_ROW_COUNT)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  title: { padding: space.lg },
  row: { height: MIN_TOUCH_SIZE, paddingHorizontal: space.md },
});
