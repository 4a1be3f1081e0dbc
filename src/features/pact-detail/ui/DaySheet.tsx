import type { ReactNode } from 'react';

import type { CheerTarget } from '@/features/cheers/model/cheerTarget';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Day, Pact, Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { FactList } from '@/shared/ui/FactList';
import { Sheet } from '@/shared/ui/Sheet';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { explainDay } from '../model/explainDay';
import { canCheerPerson } from '../model/pactPredicates';
import { DayMark } from './DayMark';

type Props = {
  pact: Pact;
  row: Schemas['GridRow'];
  day: Day;
  now: Date;
  onCheer: (target: CheerTarget) => void;
  onClose: () => void;
};

export function DaySheet({ pact, row, day, now, onCheer, onClose }: Props): ReactNode {
  const userId = useUserId();
  const deviceTimeZone = useAdapters().locale.getTimeZone();
  const { state, reasons, facts } = explainDay({ pact, row, day, now, deviceTimeZone });
  const { person } = row;

  function getCheerTarget(): CheerTarget | null {
    if (!person || !pact.round || !day.checkIn || !canCheerPerson(pact, person, userId))
      return null;
    return {
      pactId: pact.id,
      roundId: pact.round.id,
      date: day.date,
      checkInId: day.checkIn.id,
      targetUserId: person.id,
      targetName: person.displayName,
    };
  }
  const cheerTarget = getCheerTarget();

  return (
    <Sheet
      title={formatDate(day.date, 'EEEE d MMMM')}
      subtitle={getPersonName(person, userId)}
      accessory={<PetAvatar species={person?.species ?? null} size={48} />}
      onClose={onClose}
    >
      <Card>
        <Row gap="md">
          <DayMark state={state} seal={day.checkIn?.seal} size={48} />
          <Column fill>
            <Text variant="label">{t(`pactDetail.dayState.${state}`)}</Text>
            <Text tone="neutral">{reasons.join(' ')}</Text>
          </Column>
        </Row>
      </Card>
      {facts.length > 0 && (
        <Card>
          <FactList facts={facts} />
        </Card>
      )}
      {cheerTarget ? (
        <Button
          icon="chatbubble-outline"
          title={t('feed.cheers.title', { name: cheerTarget.targetName })}
          onPress={() => onCheer(cheerTarget)}
        />
      ) : (
        <Button variant="outlined" title={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
