import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { HealthFinding, HealthResult } from '../model/HealthRule';

type Props = {
  finding: HealthFinding;
  /** True when no manual check-in competes with the card's button. */
  isPrimary: boolean;
  onAccept: (result: HealthResult) => void;
};

export function FindingCard({ finding, isPrimary, onAccept }: Props): ReactNode {
  const { name } = useAdapters().health;
  const { summary, progress, result } = finding;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="heart" tone="teal" />
        <Column fill>
          <Text variant="label">{summary}</Text>
          <Text variant="caption" tone="neutral">
            {finding.result ? t('health.onlyResult', { name }) : finding.shortfall}
          </Text>
        </Column>
      </Row>
      {progress && <ProgressBar {...progress} label={summary} tone="teal" />}
      {result && (
        <Button
          title={t('health.accept')}
          label={t('health.acceptLabel', { name })}
          size="medium"
          variant={isPrimary ? 'filled' : 'tinted'}
          onPress={() => onAccept(result)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: space.md },
});
