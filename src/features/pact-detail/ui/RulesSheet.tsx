import type { ReactNode } from 'react';

import { getAllFacts } from '@/features/pacts/model/describeTerms';
import { getRoundProgress } from '@/features/pacts/model/getRoundProgress';
import { RuleList } from '@/features/pacts/ui/RuleList';
import type { Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';

type Props = {
  pact: Pact;
  holidays: readonly Schemas['Holiday'][];
  now: Date;
  onClose: () => void;
};

export function RulesSheet({ pact, holidays, now, onClose }: Props): ReactNode {
  const { terms, round, timeZone } = pact;
  const roundDays = round ? getRoundProgress(round, now).dayCount : terms.roundDays;
  return (
    <Sheet title={t('pactDetail.rules')} subtitle={terms.title} onClose={onClose}>
      <Card>
        <FactList facts={getAllFacts({ ...terms, roundDays })} />
      </Card>
      <RuleList terms={terms} timeZone={timeZone} holidays={holidays} />
      <Button variant="outlined" title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
