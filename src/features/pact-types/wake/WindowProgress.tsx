import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Day } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const MINUTE_MS = 60_000;

/** How much of the open window of `day` has elapsed. */
export function WindowProgress({ day, now }: { day: Day; now: Date }): ReactNode {
  const opensAtMs = Date.parse(day.opensAt);
  return (
    <Column gap="xs">
      <ProgressBar
        tone="warning"
        label={t('wake.windowLabel')}
        value={Math.floor((now.getTime() - opensAtMs) / MINUTE_MS)}
        maxValue={Math.floor((Date.parse(day.closesAt) - opensAtMs) / MINUTE_MS)}
      />
      <Row style={styles.labels}>
        <Text variant="caption" tone="neutral">
          {t('wake.openedAt', { time: formatTime(day.opensAt) })}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('wake.closesAt', { time: formatTime(day.closesAt) })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
});
