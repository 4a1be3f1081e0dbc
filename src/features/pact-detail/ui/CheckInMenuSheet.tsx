import type { ReactNode } from 'react';

import type { FeedItem } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTimeUntil } from '@/shared/time/format';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

import type { SetDetailSheet } from '../model/DetailSheet';
import { getCheckInSafetySheet } from '../model/getMenuSheet';
import { PersonMenuSheet } from './PersonMenuSheet';

type Props = { item: FeedItem; now: Date; onChange: SetDetailSheet };

export function CheckInMenuSheet({ item, now, onChange }: Props): ReactNode {
  return (
    <PersonMenuSheet
      person={item.person}
      subtitle={formatDate(item.checkIn.date, 'EEEE d MMMM')}
      onOpenSafety={() => onChange(getCheckInSafetySheet(item))}
      onClose={() => onChange(null)}
    >
      {item.challengeableUntil !== null && (
        <ListRow
          leading={<IconTile icon="people" tone="violet" />}
          title={t('votes.open.action')}
          caption={t('votes.open.caption', {
            duration: formatTimeUntil(item.challengeableUntil, now),
          })}
          onPress={() => onChange({ kind: 'challenge', item })}
        />
      )}
    </PersonMenuSheet>
  );
}
