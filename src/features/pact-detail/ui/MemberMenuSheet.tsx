import type { ReactNode } from 'react';

import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import type { Pact, Person } from '@/shared/api/types';

import type { SetDetailSheet } from '../model/DetailSheet';
import { ManageRow } from './ManageRow';

type Props = { pact: Pact; person: Person; onChange: SetDetailSheet };

const OWNER_ACTION_KINDS = ['transfer', 'remove'] as const;

/** Report and block, below the owner's own actions. */
export function MemberMenuSheet({ pact, person, onChange }: Props): ReactNode {
  return (
    <SafetySheet
      person={person}
      subject={{ kind: 'member' }}
      subtitle={pact.terms.title}
      onClose={() => onChange(null)}
    >
      {pact.isOwner &&
        pact.state !== 'archived' &&
        OWNER_ACTION_KINDS.map((kind) => (
          <ManageRow
            key={kind}
            name={kind}
            onPress={() => onChange({ kind: 'confirm', action: { kind, person } })}
          />
        ))}
    </SafetySheet>
  );
}
