import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Pact, PactDetail } from '@/shared/api/types';
import { Confetti } from '@/shared/art/Confetti';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Notice } from '@/shared/ui/Notice';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useInviteActions, type PactInvite } from '../model/useInviteActions';
import { InviteCard } from './InviteCard';
import { InviteStoryRow } from './InviteStoryRow';
import { JoinedMembers } from './JoinedMembers';

function CreatedHeading({ pact }: { pact: Pact }): ReactNode {
  return (
    <Column gap="xs">
      <Column style={styles.pet}>
        <Confetti />
        <AnimatedPet species={pact.owner.species} expression="happy" size={104} />
      </Column>
      <Text variant="display" role="heading" align="center">
        {t('invite.createdTitle')}
      </Text>
      <Text tone="neutral" align="center">
        {t('invite.createdMessage', { title: pact.terms.title })}
      </Text>
    </Column>
  );
}

function PactHeading({ pact }: { pact: Pact }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="display" role="heading">
        {pact.terms.title}
      </Text>
      <Text tone="neutral">{t('invite.message')}</Text>
    </Column>
  );
}

type Props = {
  detail: PactDetail;
  invite: PactInvite;
  isNew: boolean;
  onRefresh: () => Promise<unknown>;
};

export function InviteContent({ detail, invite, isNew, onRefresh }: Props): ReactNode {
  const { pact } = detail;
  const { shareMessage } = useInviteActions(invite);
  const shareInvite = (): void =>
    shareMessage(t('invite.shareMessage', { ...invite, title: pact.terms.title }));
  const exitButton = isNew
    ? { title: t('invite.viewPact'), onPress: () => router.replace(`/pact/${pact.id}`) }
    : { title: t('common.done'), onPress: navigateBack };
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {isNew ? <CreatedHeading pact={pact} /> : <PactHeading pact={pact} />}
        {pact.memberCount >= pact.terms.maxMembers && (
          <Notice icon="people" tone="warning" text={t('invite.full')} />
        )}
        <InviteCard invite={invite} />
        <InviteStoryRow pact={pact} invite={invite} />
        <JoinedMembers detail={detail} />
      </ScrollContent>
      <ActionBar
        primary={{ title: t('invite.share'), icon: 'share-outline', onPress: shareInvite }}
        secondary={exitButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pet: { alignItems: 'center' },
});
