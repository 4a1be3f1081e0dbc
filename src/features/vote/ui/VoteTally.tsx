import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getChoiceName, type Poll } from '@/features/polls/model/poll';
import { countVotes } from '@/features/polls/model/tally';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { Pill } from '@/shared/ui/Pill';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Section } from '@/shared/ui/Section';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { poll: Poll };

export function VoteTally({ poll }: Props): ReactNode {
  const { tally, viewerVote, resolvedAt } = poll;
  const voterCount = countVotes(tally) + tally.remainingCount;
  const rows = [
    { choice: 'yes', voteCount: tally.yesCount, tone: 'success' },
    { choice: 'no', voteCount: tally.noCount, tone: 'violet' },
  ] as const;

  return (
    <Section
      title={t('votes.tally.title')}
      caption={resolvedAt ? undefined : t('votes.tally.remaining', { count: tally.remainingCount })}
    >
      <Card>
        <Row gap="lg" style={styles.choices}>
          {rows.map(({ choice, voteCount, tone }) => (
            <Column key={choice} fill gap="sm">
              <Row wrap aria-hidden>
                <Text variant="title">{voteCount}</Text>
                <Text variant="label" style={styles.name}>
                  {getChoiceName(poll, choice)}
                </Text>
              </Row>
              <ProgressBar
                value={voteCount}
                maxValue={voterCount}
                label={t('votes.tally.choice', { choice: getChoiceName(poll, choice), voteCount })}
                tone={tone}
                height={10}
              />
              {choice === viewerVote && (
                <Row>
                  <Pill tone={tone} icon="checkmark" text={t('votes.tally.yours')} />
                </Row>
              )}
            </Column>
          ))}
        </Row>
        <Text variant="caption" tone="neutral">
          {t('votes.tally.secrecy')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'flex-start' },
  name: { flexShrink: 1 },
});
