import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import { describeReward } from '../model/describeReward';
import { referralsQuery } from '../model/referralQueries';

export function InviteFriendsRow(): ReactNode {
  const referrals = useQuery(referralsQuery).data;
  return (
    <ListRow
      title={t('referrals.title')}
      caption={describeReward(referrals)}
      leading={<IconTile icon="gift" tone="success" />}
      onPress={() => router.push('/me/invite-friends')}
    />
  );
}
