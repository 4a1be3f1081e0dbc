import type { ReactNode } from 'react';

import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import type { FeedItem } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTimeUntil } from '@/shared/time/format';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import type { SetDetailSheet } from '../model/DetailSheet';

type Props = { item: FeedItem; now: Date; onChange: SetDetailSheet };

export function CheckInMenuSheet({ item, now, onChange }: Props): ReactNode {
  const { person, checkIn, challengeableUntil } = item;
  const canChallenge =
    challengeableUntil !== null && now.getTime() <= Date.parse(challengeableUntil);
  return (
    <SafetySheet
      person={person}
      subject={{ kind: 'checkIn', checkInId: checkIn.id }}
      subtitle={formatDate(checkIn.date, 'EEEE d MMMM')}
      onClose={() => onChange(null)}
    >
      {canChallenge && (
        <ListRow
          leading={<IconTile icon="people" tone="violet" />}
          title={t('votes.open.action')}
          caption={t('votes.open.caption', {
            duration: formatTimeUntil(challengeableUntil, now),
          })}
          onPress={() => onChange({ kind: 'challenge', item })}
        />
      )}
    </SafetySheet>
  );
}
