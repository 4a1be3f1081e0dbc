import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { RuleList } from '@/features/pacts/ui/RuleList';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Pill } from '@/shared/ui/Pill';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';

import type { Invite } from '../api/joinApi';
import { useJoinRequest } from '../model/useJoinRequest';
import { JoinPanel } from './JoinPanel';
import { JoinStatusMessage } from './JoinStatusMessage';

type Props = { invite: Invite; isFresh: boolean; onRefresh: () => Promise<unknown> };

export function JoinContent({ invite, isFresh, onRefresh }: Props): ReactNode {
  const { terms, state, memberCount } = invite;
  const controls = useJoinRequest(invite, isFresh);
  const { status } = controls;
  const isApproved = status === 'approved';
  // With large text the message scrolls with the rules, because a fixed one would cover them.
  const isTextLarge = useIsTextLarge();
  const statusMessage = status !== 'open' && (
    <JoinStatusMessage status={status} ownerName={invite.ownerName} />
  );

  useEffect(() => {
    if (isApproved) showToast(t('join.welcome', { title: terms.title }));
  }, [isApproved, terms.title]);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isTextLarge && statusMessage && <Card>{statusMessage}</Card>}
        <Row wrap>
          <PactTypePill type={terms.habit.type} />
          {(state === 'recruiting' || state === 'active') && (
            <Pill text={t(`join.state.${state}`)} />
          )}
        </Row>
        <Text variant="display" role="heading">
          {terms.title}
        </Text>
        <Row gap="md">
          <PetAvatar species={invite.ownerSpecies} size={44} />
          <Column fill>
            <Text variant="label">{t('join.ownedBy', { name: invite.ownerName })}</Text>
            <Text tone="neutral">
              {t('join.memberCount', { memberCount, maxMembers: terms.maxMembers })}
            </Text>
          </Column>
        </Row>
        <Card>
          <FactList facts={getAllFacts(terms)} />
        </Card>
        <Section title={t('join.rules')}>
          <RuleList terms={terms} timeZone={invite.timeZone} holidays={invite.holidays} />
        </Section>
      </ScrollContent>
      <JoinPanel invite={invite} controls={controls}>
        {!isTextLarge && statusMessage}
      </JoinPanel>
      {isApproved && <Redirect href={`/pact/${invite.pactId}`} />}
    </>
  );
}
