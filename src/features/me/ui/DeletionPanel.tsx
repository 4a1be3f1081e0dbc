import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button } from '@/shared/ui/Button';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { Text } from '@/shared/ui/Text';

import { useDeleteAccount } from '../model/useDeleteAccount';

type Props = { userId: string; ownedPactCount: number };

export function DeletionPanel({ userId, ownedPactCount }: Props): ReactNode {
  const { mutate, isPending } = useDeleteAccount(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <BottomPanel>
      {ownedPactCount > 0 && (
        <Text variant="caption" tone="neutral" align="center">
          {t('account.owned.remaining', { count: ownedPactCount })}
        </Text>
      )}
      <Button
        title={t('account.action')}
        variant="danger"
        isDisabled={ownedPactCount > 0}
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.confirm.title')}
          message={t('account.confirm.message')}
          confirmTitle={t('account.confirm.action')}
          cancelTitle={t('account.confirm.cancel')}
          isDestructive
          isLoading={isPending}
          onConfirm={() => mutate(undefined, { onError: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </BottomPanel>
  );
}
