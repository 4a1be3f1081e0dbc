import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { getStakesFact } from '@/features/pacts/model/describeTerms';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';

import { RecapHero } from './RecapHero';
import { StandingRow } from './StandingRow';

type Props = { recap: Schemas['Recap'] };

export function RecapContent({ recap }: Props): ReactNode {
  const { pact, round, outcome, standings, revisedAt } = recap;
  const { icon, tone } = getPactType(pact.terms.habit.type);
  const hasStakes = pact.terms.stakes !== null;

  return (
    <>
      <RecapHero recap={recap} />
      {(round.state === 'active' || round.state === 'voting') && (
        <Notice tone="violet" icon="hourglass-outline" text={t('recap.provisional')} />
      )}
      {revisedAt && (
        <Notice
          tone="info"
          icon="refresh-outline"
          text={t('recap.revised', { date: formatDate(revisedAt) })}
        />
      )}
      {hasStakes && (
        <RowGroup>
          <ListRow
            leading={
              <IconTile icon="restaurant" tone={outcome === 'treaters' ? 'brand' : 'neutral'} />
            }
            title={getStakesFact(pact.terms).value}
            caption={t(`recap.forfeit.${outcome}`)}
          />
        </RowGroup>
      )}
      <Card role="list" aria-label={t('recap.standings')}>
        {standings.map((standing) => (
          <StandingRow key={standing.participantId} standing={standing} hasStakes={hasStakes} />
        ))}
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={pact.terms.title}
          caption={t('recap.dates', {
            start: formatDate(round.startDate),
            end: formatDate(round.endDate),
          })}
          onPress={() => router.dismissTo(`/pact/${pact.id}`)}
        />
      </RowGroup>
    </>
  );
}
