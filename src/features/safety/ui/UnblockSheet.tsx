import type { ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';

import { useChangeBlock } from '../model/useBlocks';

type Props = { person: Person; onClose: () => void };

export function UnblockSheet({ person, onClose }: Props): ReactNode {
  const unblockPerson = useChangeBlock(person, 'unblock');

  function confirmUnblock(): void {
    unblockPerson();
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('safety.unblock.title', { name: person.displayName })}
      message={t('safety.unblock.message')}
      confirmTitle={t('safety.unblock.confirm')}
      onConfirm={confirmUnblock}
      onClose={onClose}
    />
  );
}
