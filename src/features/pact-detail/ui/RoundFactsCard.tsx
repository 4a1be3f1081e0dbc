import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getScheduleFacts, getStakesFact } from '@/features/pacts/model/describeTerms';
import { getRoundProgress } from '@/features/pacts/model/getRoundProgress';
import { getLastDate } from '@/features/pacts/model/roundDates';
import type { Pact, Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { DetailSheet } from '../model/DetailSheet';
import { isFinished } from '../model/pactPredicates';

type Props = {
  pact: Pact;
  round: Round;
  rounds: readonly Round[];
  now: Date;
  onOpenSheet: (sheet: DetailSheet) => void;
};

function describeProgress(round: Round, now: Date): string {
  const progress = getRoundProgress(round, now);
  const length = t('pacts.facts.roundDays', { count: progress.dayCount });
  if (isFinished(round)) {
    return t('pactDetail.progress.finished', {
      length,
      date: formatDate(getLastDate(round), 'd MMM'),
    });
  }
  if (progress.dayNumber > 0) return t('pactDetail.progress.running', progress);
  return t('pactDetail.progress.upcoming', { length, date: formatDate(round.startDate) });
}

export function RoundFactsCard({ pact, round, rounds, now, onOpenSheet }: Props): ReactNode {
  const borderColor = useTheme().colors.border;
  const isStacked = useIsTextLarge();
  const { dayNumber, dayCount } = getRoundProgress(round, now);
  // The rules sheet lists the holidays by name.
  const facts = [
    ...getScheduleFacts({ ...pact.terms, holidayRegion: null }),
    getStakesFact(pact.terms),
  ];
  const links: { title: string; sheet: DetailSheet }[] = [
    { title: t('pactDetail.rules'), sheet: { kind: 'rules' } },
    {
      title: t('pactDetail.members.count', { count: pact.memberCount }),
      sheet: { kind: 'members' },
    },
  ];
  if (rounds.some(isFinished))
    links.push({ title: t('pactDetail.rounds.title'), sheet: { kind: 'rounds' } });

  return (
    <Card isFlush>
      <Column gap="md" style={styles.facts}>
        <FactList facts={facts} />
        <Row>
          <Column fill>
            <ProgressBar
              value={dayNumber}
              maxValue={dayCount}
              label={t('pactDetail.progress.label')}
            />
          </Column>
          <Text variant="caption" tone="neutral" style={styles.progressText}>
            {describeProgress(round, now)}
          </Text>
        </Row>
      </Column>
      <Column style={!isStacked && styles.linkRow}>
        {links.map(({ title, sheet }, index) => (
          <Touchable
            key={sheet.kind}
            label={title}
            onPress={() => onOpenSheet(sheet)}
            style={[
              styles.link,
              !isStacked && styles.inlineLink,
              !isStacked && index > 0 && styles.dividedLink,
              { borderColor },
            ]}
          >
            <Text variant="bodyStrong" tone="brand" align="center">
              {title}
            </Text>
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { padding: space.lg, paddingBottom: space.md },
  progressText: { maxWidth: '70%' },
  linkRow: { flexDirection: 'row' },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: space.xs,
    borderTopWidth: 1,
  },
  inlineLink: { flex: 1 },
  dividedLink: { borderLeftWidth: 1 },
});
