import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { formatPercentChange } from '../model/percentChange';
import { convertWeight } from '../model/weights';
import { useWeightUnit } from '../model/weightUnit';

type Props = { percent: number | null; baselineKg: number; onEditBaseline: () => void };

export function PercentPreview({ percent, baselineKg, onEditBaseline }: Props): ReactNode {
  const unit = useWeightUnit();
  const weight = Number(convertWeight(baselineKg, unit).toFixed(1));
  const percentText = percent === null ? undefined : formatPercentChange(percent);
  useAnnouncement(percentText);
  return (
    <Card tone="violet" style={styles.card}>
      <AdaptiveRow
        gap="sm"
        trailing={
          <Button
            title={t('weight.preview.baseline', { weight, unit })}
            label={t('weight.preview.editBaseline', { weight, unit })}
            icon="create-outline"
            variant="outlined"
            size="medium"
            onPress={onEditBaseline}
          />
        }
      >
        <Column accessible>
          <Text variant="caption" tone="violet">
            {t('weight.preview.title')}
          </Text>
          <Text variant="display" tone="violet">
            {percentText ?? t('weight.preview.empty')}
          </Text>
        </Column>
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
});
