import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { PactResult } from '../model/buildWeekReview';

type Props = {
  result: PactResult;
  /** For the shared image: one line of text that ignores the device's text size. */
  hasFixedSize?: boolean;
};

export function PactResultRow({ result, hasFixedSize }: Props): ReactNode {
  const { pact, keptCount, dueCount } = result;
  const { icon, tone } = getPactType(pact.habit.type);
  return (
    <Row
      gap="md"
      accessible
      aria-label={t('weekReview.pactLabel', { title: pact.title, keptCount, dueCount })}
    >
      <IconTile icon={icon} tone={tone} size={36} />
      <Column fill gap="xs">
        <Row wrap={!hasFixedSize} style={styles.heading}>
          <Text
            variant="bodyStrong"
            numberOfLines={hasFixedSize ? 1 : undefined}
            allowFontScaling={!hasFixedSize}
            style={styles.title}
          >
            {pact.title}
          </Text>
          <Text variant="caption" tone="neutral" allowFontScaling={!hasFixedSize}>
            {t('weekReview.pactCount', { keptCount, dueCount })}
          </Text>
        </Row>
        <Column aria-hidden>
          <ProgressBar value={keptCount} maxValue={dueCount} tone={tone} label={pact.title} />
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
