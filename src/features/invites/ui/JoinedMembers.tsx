import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberList } from '@/features/pacts/ui/MemberList';
import type { PactDetail } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

type Props = { detail: PactDetail };

export function JoinedMembers({ detail: { pact, joinRequests } }: Props): ReactNode {
  const requester = joinRequests[0]?.person;
  const counts = { memberCount: pact.memberCount, maxMembers: pact.terms.maxMembers };
  return (
    <Section title={t('invite.members')} caption={t('invite.memberCount', counts)}>
      {requester && (
        <Banner
          leading={<PetAvatar species={requester.species} size={28} />}
          text={t('invite.requests', { name: requester.displayName, count: joinRequests.length })}
          emphasis={requester.displayName}
          actionTitle={t('invite.review')}
          onPress={() => router.push(`/pact/${pact.id}/requests`)}
        />
      )}
      <MemberList pact={pact} />
      {pact.memberCount === 1 && (
        <Text tone="neutral" align="center">
          {t('invite.noFriends')}
        </Text>
      )}
    </Section>
  );
}
