import type { ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';

import { useUnblockPerson } from '../model/useBlocks';

type Props = { person: Person; onClose: () => void };

export function UnblockSheet({ person, onClose }: Props): ReactNode {
  const { mutate, isPending } = useUnblockPerson(person);
  return (
    <ConfirmSheet
      title={t('safety.unblock.title', { name: person.displayName })}
      message={t('safety.unblock.message')}
      confirmTitle={t('safety.unblock.confirm')}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
