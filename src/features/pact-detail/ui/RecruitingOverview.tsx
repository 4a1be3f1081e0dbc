import type { ReactNode } from 'react';

import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { RuleList } from '@/features/pacts/ui/RuleList';
import type { Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Section } from '@/shared/ui/Section';

import { describeSeats, MemberList } from './MemberList';

type Props = {
  pact: Pact;
  holidays: readonly Schemas['Holiday'][];
  /** Drawn under the facts card. */
  children: ReactNode;
};

/** Without a round to show, the terms, the members and the rules are the content. */
export function RecruitingOverview({ pact, holidays, children }: Props): ReactNode {
  return (
    <>
      <Card>
        <FactList facts={getAllFacts(pact.terms)} />
      </Card>
      {children}
      {pact.members.length > 0 && (
        <Section title={t('pactDetail.members.title')} caption={describeSeats(pact)}>
          <MemberList pact={pact} />
        </Section>
      )}
      <Section title={t('pactDetail.rules')}>
        <RuleList terms={pact.terms} timeZone={pact.timeZone} holidays={holidays} />
      </Section>
    </>
  );
}
