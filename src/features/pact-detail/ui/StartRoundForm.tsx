import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getLockedRoundLengths } from '@/features/billing/model/getLockedRoundLengths';
import { openPaywall } from '@/features/billing/model/openPaywall';
import { getStakesFact } from '@/features/pacts/model/describeTerms';
import { describeSeats, MemberList } from '@/features/pacts/ui/MemberList';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Card } from '@/shared/ui/Card';
import { Chip } from '@/shared/ui/Chip';
import { FactList, type Fact } from '@/shared/ui/FactList';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { getRoundLengths } from '../model/getRoundLengths';
import { useRoundPreview } from '../model/useStartRound';

type Props = {
  header: ReactNode;
  pact: Pact;
  requestCount: number;
  isStarting: boolean;
  onStart: (roundDays: number) => void;
};

function getPreviewFacts({ startDate, endDate, holidays }: Schemas['RoundPreview']): Fact[] {
  const facts: Fact[] = [
    { icon: 'play-outline', name: t('pactDetail.start.firstDay'), value: formatDate(startDate) },
    { icon: 'flag-outline', name: t('pactDetail.start.lastDay'), value: formatDate(endDate) },
  ];
  if (holidays.length > 0) {
    const lines = holidays.map(({ name, date }) =>
      t('pacts.rules.holiday', { name, date: formatDate(date) }),
    );
    facts.push({
      icon: 'cafe-outline',
      name: t('pactDetail.start.daysOff'),
      value: lines.join('\n'),
    });
  }
  return facts;
}

export function StartRoundForm({
  header,
  pact,
  requestCount,
  isStarting,
  onStart,
}: Props): ReactNode {
  const plan = useCurrentUser().data?.plan;
  const lockedLengths = plan ? getLockedRoundLengths(plan) : [];
  const { lengths, defaultLength } = getRoundLengths(plan?.roundDays ?? [], pact.terms.roundDays);
  const [roundDays, setRoundDays] = useState(defaultLength);
  const preview = useRoundPreview(pact.id, roundDays);

  const confirmButton = {
    title: t('pactDetail.start.confirm', { roundDays }),
    isDisabled: !preview.data,
    isLoading: isStarting,
    onPress: () => onStart(roundDays),
  };

  return (
    <Screen header={header} footer={<ActionBar primary={confirmButton} />}>
      <ScrollContent>
        <Text variant="display">{pact.terms.title}</Text>
        <Section title={t('pactDetail.start.length')}>
          <Row wrap role="radiogroup" aria-label={t('pactDetail.start.length')}>
            {lengths.map((count) => (
              <Chip
                key={count}
                role="radio"
                text={t('pacts.facts.roundDays', { count })}
                isSelected={count === roundDays}
                onPress={() => setRoundDays(count)}
              />
            ))}
            {lockedLengths.map((count) => (
              <Chip
                key={count}
                icon="lock-closed"
                text={t('paywall.lockedOption', { option: t('pacts.facts.roundDays', { count }) })}
                onPress={() => openPaywall('roundLength')}
              />
            ))}
          </Row>
          {preview.data ? (
            <Card>
              <FactList facts={[...getPreviewFacts(preview.data), getStakesFact(pact.terms)]} />
            </Card>
          ) : (
            <QueryFallback query={preview} size="section" skeleton={<Skeleton height={118} />} />
          )}
          <Text tone="neutral">{t('pactDetail.start.startRule')}</Text>
        </Section>
        <Section title={t('pactDetail.start.members')} caption={describeSeats(pact)}>
          {requestCount > 0 && (
            <Notice
              tone="brand"
              icon="person-add-outline"
              text={t('pactDetail.start.waitingRequests', { count: requestCount })}
              action={{
                title: t('pactDetail.start.review'),
                onPress: () => router.push(`/pact/${pact.id}/requests`),
              }}
            />
          )}
          <MemberList pact={pact} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
