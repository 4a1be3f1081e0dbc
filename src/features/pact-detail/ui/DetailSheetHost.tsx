import type { ReactNode } from 'react';

import { ChallengeSheet } from '@/features/challenges/ui/ChallengeSheet';
import { CheerSheet } from '@/features/cheers/ui/CheerSheet';
import { describeSeats, MemberList } from '@/features/pacts/ui/MemberList';
import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Sheet } from '@/shared/ui/Sheet';

import type { DetailSheet, SetDetailSheet } from '../model/DetailSheet';
import { CheckInMenuSheet } from './CheckInMenuSheet';
import { GridDaySheet } from './GridDaySheet';
import { ManageConfirmSheet } from './ManageConfirmSheet';
import { MemberMenuSheet } from './MemberMenuSheet';
import { NewOwnerSheet } from './NewOwnerSheet';
import { OwnerLeaveSheet } from './OwnerLeaveSheet';
import { PastRoundsSheet } from './PastRoundsSheet';
import { RulesSheet } from './RulesSheet';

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
    case 'rules':
      return (
        <RulesSheet pact={pact} holidays={detail?.holidays ?? []} now={now} onClose={closeSheet} />
      );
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
            onSelect={(person) => onChange({ kind: 'memberMenu', person })}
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
    case 'cheerMenu': {
      const subject = { kind: 'cheer', cheerId: sheet.cheer.id } as const;
      return <SafetySheet person={sheet.cheer.from} subject={subject} onClose={closeSheet} />;
    }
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
