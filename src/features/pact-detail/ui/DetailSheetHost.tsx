import type { ReactNode } from 'react';

import { CheerSheet } from '@/features/cheers/ui/CheerSheet';
import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { getRoundProgress } from '@/features/pacts/model/getRoundProgress';
import { RuleList } from '@/features/pacts/ui/RuleList';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';

import type { DetailSheet } from '../model/DetailSheet';
import { DaySheet } from './DaySheet';
import { describeSeats, MemberList } from './MemberList';
import { PastRoundsSheet } from './PastRoundsSheet';

type Props = {
  sheet: DetailSheet;
  pact: Pact;
  detail: PactDetail | undefined;
  now: Date;
  onChange: (sheet: DetailSheet | null) => void;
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
          <MemberList pact={pact} grid={detail?.grid} />
        </Sheet>
      );
    case 'rounds':
      return (
        <PastRoundsSheet pactId={pact.id} rounds={detail?.rounds ?? []} onClose={closeSheet} />
      );
    case 'cheer':
      return <CheerSheet target={sheet.target} onClose={closeSheet} />;
    case 'day': {
      const row = detail?.grid.find(({ participantId }) => participantId === sheet.participantId);
      const day = row?.days.find(({ date }) => date === sheet.date);
      if (!row || !day) return null;
      return (
        <DaySheet
          pact={pact}
          row={row}
          day={day}
          now={now}
          onCheer={(target) => onChange({ kind: 'cheer', target })}
          onClose={closeSheet}
        />
      );
    }
  }
}
