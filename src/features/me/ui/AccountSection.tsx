import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useUnsentCheckIns, useUnsentUndos } from '@/features/check-ins/model/useQueuedViews';
import { useSignOut } from '@/features/session/model/useSignOut';
import { t } from '@/shared/i18n/i18n';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

function useSignOutMessage(): string {
  const checkInCount = useUnsentCheckIns().length;
  const undoCount = useUnsentUndos().length;
  if (checkInCount > 0) return t('me.signOut.unsent', { count: checkInCount });
  return t(undoCount > 0 ? 'me.signOut.unsentUndo' : 'me.signOut.message');
}

export function AccountSection(): ReactNode {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutMessage = useSignOutMessage();

  return (
    <Section title={t('me.account')}>
      <RowGroup>
        <ListRow
          title={t('me.signOut.action')}
          leading={<IconTile icon="log-out" tone="danger" />}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          title={t('account.title')}
          caption={t('account.caption')}
          leading={<IconTile icon="trash" tone="danger" />}
          isDestructive
          onPress={() => router.push('/me/delete-account')}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('me.signOut.title')}
          message={signOutMessage}
          confirmTitle={t('me.signOut.action')}
          isDestructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
