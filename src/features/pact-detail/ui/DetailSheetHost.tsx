import type { ReactNode } from 'react';

import { ChallengeSheet } from '@/features/challenges/ui/ChallengeSheet';
import { CheerSheet } from '@/features/cheers/ui/CheerSheet';
import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { getRoundProgress } from '@/features/pacts/model/getRoundProgress';
import { describeSeats, MemberList } from '@/features/pacts/ui/MemberList';
import { RuleList } from '@/features/pacts/ui/RuleList';
import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';

import type { DetailSheet, SetDetailSheet } from '../model/DetailSheet';
import { getMemberMenuSheet } from '../model/getMenuSheet';
import { CheckInMenuSheet } from './CheckInMenuSheet';
import { GridDaySheet } from './GridDaySheet';
import { ManageConfirmSheet } from './ManageConfirmSheet';
import { MemberMenuSheet } from './MemberMenuSheet';
import { NewOwnerSheet } from './NewOwnerSheet';
import { OwnerLeaveSheet } from './OwnerLeaveSheet';
import { PastRoundsSheet } from './PastRoundsSheet';

type Props = {
  sheet: DetailSheet;
  pact: Pact;
  detail: PactDetail | undefined;
  now: Date;
  onChange: SetDetailSheet;
};

export function DetailSheetHost({ sheet, pact, detail, now, onChange }: Props): ReactNode {
  const closeSheet = (): void => onChange(null);

  switch (sheet.kind) {
    case 'rules': {
      const roundDays = pact.round
        ? getRoundProgress(pact.round, now).dayCount
        : pact.terms.roundDays;
      return (
        <Sheet title={t('pactDetail.rules')} subtitle={pact.terms.title} onClose={closeSheet}>
          <Card>
            <FactList facts={getAllFacts({ ...pact.terms, roundDays })} />
          </Card>
          <RuleList terms={pact.terms} timeZone={pact.timeZone} holidays={detail?.holidays ?? []} />
        </Sheet>
      );
    }
    case 'members':
      return (
        <Sheet
          title={t('pactDetail.members.title')}
          subtitle={describeSeats(pact)}
          onClose={closeSheet}
        >
          <MemberList
            pact={pact}
            grid={detail?.grid}
            onSelect={(person) => onChange(getMemberMenuSheet(pact, person))}
          />
        </Sheet>
      );
    case 'rounds':
      return (
        <PastRoundsSheet pactId={pact.id} rounds={detail?.rounds ?? []} onClose={closeSheet} />
      );
    case 'cheer':
      return <CheerSheet target={sheet.target} onClose={closeSheet} />;
    case 'checkInMenu':
      return <CheckInMenuSheet item={sheet.item} now={now} onChange={onChange} />;
    case 'challenge':
      return <ChallengeSheet item={sheet.item} onClose={closeSheet} />;
    case 'memberMenu':
      return <MemberMenuSheet pact={pact} person={sheet.person} onChange={onChange} />;
    case 'safety':
      return <SafetySheet person={sheet.person} subject={sheet.subject} onClose={closeSheet} />;
    case 'newOwner':
      return <NewOwnerSheet pact={pact} onChange={onChange} />;
    case 'ownerLeave':
      return <OwnerLeaveSheet pact={pact} onChange={onChange} />;
    case 'confirm':
      return <ManageConfirmSheet pact={pact} action={sheet.action} onClose={closeSheet} />;
    case 'day':
      if (!detail || !pact.round) return null;
      return (
        <GridDaySheet
          detail={detail}
          round={pact.round}
          participantId={sheet.participantId}
          date={sheet.date}
          now={now}
          onChange={onChange}
        />
      );
  }
}
