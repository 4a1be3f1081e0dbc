import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatRelativeDate } from '@/shared/time/format';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { date: string; now: Date };

export function FeedDateHeading({ date, now }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.heading}>
      <Text variant="captionStrong" tone="neutral" role="heading">
        {formatRelativeDate(date, now)}
      </Text>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, paddingBottom: space.xs },
  rule: { flex: 1, height: 1 },
});
