import type { ReactNode } from 'react';

import { MemberList } from '@/features/pacts/ui/MemberList';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Sheet } from '@/shared/ui/Sheet';

import type { SetDetailSheet } from '../model/DetailSheet';

type Props = { pact: Pact; onChange: SetDetailSheet };

export function NewOwnerSheet({ pact, onChange }: Props): ReactNode {
  const members = pact.members.filter(({ id }) => id !== pact.owner.id);
  return (
    <Sheet
      title={t('managePact.newOwner.title')}
      subtitle={t('managePact.newOwner.subtitle')}
      onClose={() => onChange(null)}
    >
      <MemberList
        pact={{ ...pact, members }}
        onSelect={(person) => onChange({ kind: 'confirm', action: { kind: 'transfer', person } })}
      />
    </Sheet>
  );
}
