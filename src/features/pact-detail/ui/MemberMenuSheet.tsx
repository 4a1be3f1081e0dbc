import type { ReactNode } from 'react';

import type { Pact, Person } from '@/shared/api/types';

import type { SetDetailSheet } from '../model/DetailSheet';
import { getMemberSafetySheet } from '../model/getMenuSheet';
import { ManageRow } from './ManageRow';
import { PersonMenuSheet } from './PersonMenuSheet';

type Props = { pact: Pact; person: Person; onChange: SetDetailSheet };

/** What the owner can do about a member. */
export function MemberMenuSheet({ pact, person, onChange }: Props): ReactNode {
  return (
    <PersonMenuSheet
      person={person}
      subtitle={pact.terms.title}
      onOpenSafety={() => onChange(getMemberSafetySheet(person))}
      onClose={() => onChange(null)}
    >
      {(['transfer', 'remove'] as const).map((kind) => (
        <ManageRow
          key={kind}
          name={kind}
          onPress={() => onChange({ kind: 'confirm', action: { kind, person } })}
        />
      ))}
    </PersonMenuSheet>
  );
}
