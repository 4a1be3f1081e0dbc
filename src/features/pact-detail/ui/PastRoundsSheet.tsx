import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getDateRange } from '@/features/pacts/model/roundDates';
import type { Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';

import { describeDateRange } from '../model/gridLayout';
import { isFinished } from '../model/pactPredicates';

type Props = { pactId: string; rounds: readonly Round[]; onClose: () => void };

const PAGE_SIZE = 10;

export function PastRoundsSheet({ pactId, rounds, onClose }: Props): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const pastRounds = rounds.filter(isFinished);

  function openRecap(roundId: string): void {
    onClose();
    router.push(`/pact/${pactId}/recap/${roundId}`);
  }

  return (
    <Sheet title={t('pactDetail.rounds.title')} onClose={onClose}>
      <RowGroup>
        {pastRounds.slice(0, shownCount).map((round) => (
          <ListRow
            key={round.id}
            leading={<IconTile icon="trophy" tone="warning" />}
            title={t('pactDetail.round', { index: round.index })}
            caption={describeDateRange(getDateRange(round))}
            onPress={() => openRecap(round.id)}
          />
        ))}
        {pastRounds.length > shownCount && (
          <Button
            variant="plain"
            size="medium"
            title={t('pactDetail.rounds.showEarlier')}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
