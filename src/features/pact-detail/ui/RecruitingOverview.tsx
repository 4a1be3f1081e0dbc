import type { ReactNode } from 'react';

import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { describeSeats, MemberList } from '@/features/pacts/ui/MemberList';
import { RuleList } from '@/features/pacts/ui/RuleList';
import type { Pact, Person, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Section } from '@/shared/ui/Section';

type Props = {
  pact: Pact;
  holidays: readonly Schemas['Holiday'][];
  onSelectMember: (member: Person) => void;
  /** Drawn under the facts card. */
  children: ReactNode;
};

/** Without a round to show, the terms, the members and the rules are the content. */
export function RecruitingOverview({ pact, holidays, onSelectMember, children }: Props): ReactNode {
  return (
    <>
      <Card>
        <FactList facts={getAllFacts(pact.terms)} />
      </Card>
      {children}
      {pact.members.length > 0 && (
        <Section title={t('pactDetail.members.title')} caption={describeSeats(pact)}>
          <MemberList pact={pact} onSelect={onSelectMember} />
        </Section>
      )}
      <Section title={t('pactDetail.rules')}>
        <RuleList terms={pact.terms} timeZone={pact.timeZone} holidays={holidays} />
      </Section>
    </>
  );
}
