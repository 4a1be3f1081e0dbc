import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_MOOD, roundMood } from '@/features/mood/model/moodScale';
import { MoodFace } from '@/shared/art/MoodFace';
import { t } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { describeClue } from '../model/describeClue';
import { getMoodDifference, type Clue, type Side } from '../model/findClues';

type SideProps = { name: string; side: Side; tone: Tone };

function SideRow({ name, side: { dayCount, averageMood }, tone }: SideProps): ReactNode {
  const values = { name, dayCount, average: averageMood.toFixed(1), maxMood: MAX_MOOD };
  const label = t('moodClues.sideLabel', values);
  return (
    <Row accessible role="img" aria-label={label} gap="md">
      <Column fill gap="xs" aria-hidden>
        <Text variant="bodyStrong">
          {name}
          <Text tone="neutral">{t('moodClues.sideDays', values)}</Text>
        </Text>
        <ProgressBar value={averageMood} maxValue={MAX_MOOD} tone={tone} height={8} label={name} />
      </Column>
      <MoodFace mood={roundMood(averageMood)} size={28} />
      <Text variant="heading" align="right" style={styles.average}>
        {values.average}
      </Text>
    </Row>
  );
}

type Props = { clue: Clue };

export function ClueCard({ clue }: Props): ReactNode {
  const { icon, sentence, presentLabel, absentLabel } = describeClue(clue);
  const tone = getMoodDifference(clue) > 0 ? 'brand' : 'info';
  return (
    <Card>
      <AdaptiveRow leading={<IconTile icon={icon} tone={tone} />}>
        <Text variant="label">{sentence}</Text>
      </AdaptiveRow>
      <SideRow name={presentLabel} side={clue.present} tone={tone} />
      <SideRow name={absentLabel} side={clue.absent} tone="neutral" />
      <Text variant="caption" tone="neutral" aria-hidden>
        {t('moodClues.scale', { maxMood: MAX_MOOD })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { minWidth: 28 },
});
