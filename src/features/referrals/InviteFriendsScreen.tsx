import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useInviteActions } from '@/features/invites/model/useInviteActions';
import { InviteCard } from '@/features/invites/ui/InviteCard';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { referralsQuery } from './model/referralQueries';
import { FriendList } from './ui/FriendList';
import { FriendshipScene } from './ui/FriendshipScene';
import { RewardCard } from './ui/RewardCard';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={222} borderRadius={radius.xl} />
    <Skeleton height={314} />
  </Column>
);

type ReferralsProps = { referrals: Schemas['Referrals'] };

function ShareBar({ referrals: { code, url } }: ReferralsProps): ReactNode {
  const { shareMessage } = useInviteActions({ code, url });
  return (
    <ActionBar
      primary={{
        title: t('referrals.share'),
        icon: 'share-outline',
        onPress: () => shareMessage(t('referrals.shareMessage', { url, code })),
      }}
    />
  );
}

function ReferralsContent({ referrals }: ReferralsProps): ReactNode {
  const { friends, canRedeem, inviter } = referrals;
  return (
    <>
      <RewardCard referrals={referrals} />
      <InviteCard invite={referrals} />
      {friends.length > 0 && <FriendList friends={friends} />}
      <Section title={t('referrals.postcard.title')}>
        <Text tone="neutral">{t('referrals.postcard.message')}</Text>
        <FriendshipScene />
      </Section>
      {inviter && (
        <Notice icon="heart" text={t('referrals.invitedBy', { name: inviter.displayName })} />
      )}
      {canRedeem && (
        <RowGroup>
          <ListRow
            {...t('referrals.enterCode', { returnObjects: true })}
            leading={<IconTile icon="ticket" tone="info" />}
            onPress={() => router.push('/enter-code')}
          />
        </RowGroup>
      )}
    </>
  );
}

export function InviteFriendsScreen(): ReactNode {
  const query = useQuery(referralsQuery);
  const referrals = query.data;
  return (
    <Screen
      header={<Header title={t('referrals.title')} />}
      footer={referrals && <ShareBar referrals={referrals} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {referrals ? (
          <ReferralsContent referrals={referrals} />
        ) : (
          <QueryFallback query={query} skeleton={SKELETON} />
        )}
      </ScrollContent>
    </Screen>
  );
}
