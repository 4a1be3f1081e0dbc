import { useState, type ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatRelativeDate, toDateString } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { Pill } from '@/shared/ui/Pill';
import { RowGroup } from '@/shared/ui/RowGroup';

import { TRAIT_STYLES } from '../model/traitStyles';

const COLLAPSED_COUNT = 5;

type Props = { events: Schemas['TraitEvent'][]; now: Date };

export function TraitEvents({ events, now }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (events.length === 0) return <Notice icon="sparkles-outline" text={t('pet.eventsEmpty')} />;

  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_COUNT);
  return (
    <>
      <RowGroup>
        {shownEvents.map(({ id, cause, trait, points, pact, friend, createdAt }) => {
          const { icon, tone } = TRAIT_STYLES[trait];
          const date = formatRelativeDate(toDateString(new Date(createdAt)), now);
          return (
            <ListRow
              key={id}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`pet.causes.${cause}`, {
                friend: friend?.displayName ?? t('pet.unknownFriend'),
              })}
              caption={pact ? t('pet.eventCaption', { date, pact: pact.title }) : date}
              trailing={<Pill tone={tone} text={t('pet.gain', { points })} />}
            />
          );
        })}
      </RowGroup>
      {shownEvents.length < events.length && (
        <Button
          variant="plain"
          size="medium"
          title={t('pet.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
