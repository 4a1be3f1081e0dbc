import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeProStatus } from '@/features/billing/model/describeProStatus';
import { openPaywall } from '@/features/billing/model/openPaywall';
import { describeCheckoutError, useCheckout } from '@/features/billing/model/useCheckout';
import { InviteFriendsRow } from '@/features/referrals/ui/InviteFriendsRow';
import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { showToast } from '@/shared/ui/toast';

function RestoreRow(): ReactNode {
  const checkout = useCheckout();

  function restorePurchases(): void {
    if (checkout.isPending) return;
    checkout.mutate(
      { type: 'restore' },
      {
        onSuccess: (outcome) =>
          showToast(t(`paywall.outcome.${outcome}`), outcome === 'success' ? 'success' : 'error'),
        onError: (error) => showToast(describeCheckoutError(error), 'error'),
      },
    );
  }

  return (
    <ListRow
      {...t('me.restore', { returnObjects: true })}
      leading={<IconTile icon="card" tone="teal" />}
      actionIcon="refresh"
      trailing={checkout.isPending && <ActivityIndicator aria-hidden />}
      onPress={restorePurchases}
    />
  );
}

type Props = { user: User };

export function ProSection({ user }: Props): ReactNode {
  const now = useNow();
  return (
    <RowGroup>
      <ListRow
        title={t('me.subscription')}
        caption={describeProStatus(user, now)}
        leading={<IconTile icon="sparkles" tone="warning" />}
        onPress={() => openPaywall()}
      />
      <InviteFriendsRow />
      <RestoreRow />
    </RowGroup>
  );
}
