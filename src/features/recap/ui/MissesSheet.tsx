import type { ReactNode } from 'react';

import { usePactDetail } from '@/features/check-ins/model/useQueuedViews';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { explainMisses } from '../model/explainMisses';

type MissListProps = { pactId: string; participantId: string; now: Date };

/** The grid holds the latest round only, and a participant id belongs to one round. */
function MissList({ pactId, participantId, now }: MissListProps): ReactNode {
  const deviceTimeZone = useAdapters().locale.getTimeZone();
  const query = usePactDetail(pactId);
  if (!query.data)
    return <QueryFallback query={query} size="section" skeleton={<Skeleton height={130} />} />;

  const { pact, grid } = query.data;
  const row = grid.find((gridRow) => gridRow.participantId === participantId);
  const misses = row ? explainMisses({ pact, row, now, deviceTimeZone }) : [];
  if (misses.length === 0) {
    return (
      <Notice
        icon="calendar-outline"
        text={t(row ? 'pactDetail.day.hidden' : 'recap.why.earlierRound')}
      />
    );
  }
  return (
    <RowGroup>
      {misses.map(({ title, reason }) => (
        <ListRow
          key={title}
          leading={<IconTile icon="moon" tone="neutral" />}
          title={title}
          caption={reason}
        />
      ))}
    </RowGroup>
  );
}

type Props = { pactId: string; standing: Schemas['Standing']; now: Date; onClose: () => void };

export function MissesSheet({ pactId, standing, now, onClose }: Props): ReactNode {
  const { person, participantId, missCount } = standing;
  return (
    <Sheet
      title={t('recap.misses', { count: missCount })}
      subtitle={getPersonName(person, useUserId())}
      accessory={<PetAvatar species={person?.species ?? null} size={48} />}
      onClose={onClose}
    >
      <MissList pactId={pactId} participantId={participantId} now={now} />
      <Text tone="neutral">{t('recap.why.rule')}</Text>
      <Button variant="outlined" title={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
