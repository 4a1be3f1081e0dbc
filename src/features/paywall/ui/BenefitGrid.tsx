import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BENEFITS, type Benefit } from '@/features/billing/model/benefits';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const MIN_COLUMN_WIDTH = 136;

const TILES: Record<Benefit, { icon: IconName; tone: Tone }> = {
  pacts: { icon: 'infinite', tone: 'brand' },
  members: { icon: 'people', tone: 'info' },
  roundLength: { icon: 'calendar', tone: 'violet' },
  species: { icon: 'paw', tone: 'warning' },
  health: { icon: 'heart', tone: 'success' },
  reports: { icon: 'bar-chart', tone: 'teal' },
  moodClues: { icon: 'bulb', tone: 'warning' },
  nextRound: { icon: 'repeat', tone: 'info' },
};

type Props = { leadBenefit?: Benefit };

/** Two columns, or one at a large text size. */
export function BenefitGrid({ leadBenefit }: Props): ReactNode {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const otherBenefits = BENEFITS.filter((benefit) => benefit !== leadBenefit);
  const benefits = leadBenefit ? [leadBenefit, ...otherBenefits] : otherBenefits;
  return (
    <Row wrap role="list" style={styles.grid}>
      {benefits.map((benefit) => (
        <Row key={benefit} accessible role="listitem" style={[styles.benefit, { minWidth }]}>
          <IconTile {...TILES[benefit]} size={32} />
          <Text
            variant={benefit === leadBenefit ? 'bodyStrong' : 'body'}
            tone={benefit === leadBenefit ? 'brand' : undefined}
            style={styles.title}
          >
            {t(`paywall.benefits.${benefit}.name`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginBottom: space.sm },
  benefit: { flexBasis: '47%', flexGrow: 1 },
  title: { flex: 1 },
});
