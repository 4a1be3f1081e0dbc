import type { ReactNode } from 'react';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import { ManageRow } from './ManageRow';

type Props = { pact: Pact; onChange: SetDetailSheet };

/** A pact always has an owner, so the owner transfers it or ends it instead of leaving. */
export function OwnerLeaveSheet({ pact, onChange }: Props): ReactNode {
  const hasOtherMembers = pact.memberCount > 1;
  return (
    <Sheet title={t('managePact.ownerLeave.title')} onClose={() => onChange(null)}>
      <Text variant="paragraph" tone="neutral">
        {t(
          hasOtherMembers ? 'managePact.ownerLeave.message' : 'managePact.ownerLeave.aloneMessage',
        )}
      </Text>
      <RowGroup>
        {hasOtherMembers && (
          <ManageRow name="newOwner" onPress={() => onChange({ kind: 'newOwner' })} />
        )}
        <ManageRow
          name="end"
          onPress={() => onChange({ kind: 'confirm', action: { kind: 'end' } })}
        />
      </RowGroup>
    </Sheet>
  );
}
