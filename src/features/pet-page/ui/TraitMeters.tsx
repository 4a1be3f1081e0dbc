import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { TRAIT_STYLES, TRAITS } from '../model/traitStyles';

/** Scores have no upper limit, so the shared scale ends this many points above the top score. */
const SCALE_MARGIN = 10;

type Props = { scores: Schemas['TraitScores'] };

export function TraitMeters({ scores }: Props): ReactNode {
  const maxValue = Math.max(...Object.values(scores)) + SCALE_MARGIN;
  return (
    <Card style={styles.card}>
      {TRAITS.map((trait) => {
        const { icon, tone } = TRAIT_STYLES[trait];
        const name = t(`pet.traits.${trait}.name`);
        return (
          <Row key={trait} gap="md">
            <IconTile icon={icon} tone={tone} />
            <Column fill gap="xs">
              <Row wrap style={styles.heading}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="captionStrong" tone={tone}>
                  {t('pet.points', { points: scores[trait] })}
                </Text>
              </Row>
              <ProgressBar
                value={scores[trait]}
                maxValue={maxValue}
                label={name}
                tone={tone}
                height={8}
              />
              <Text variant="caption" tone="neutral">
                {t(`pet.traits.${trait}.source`)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
