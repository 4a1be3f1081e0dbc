import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMeal } from '@/features/meals/model/useMeal';
import { ConfirmedMealCard } from '@/features/meals/ui/ConfirmedMealCard';
import { MealPicker } from '@/features/meals/ui/MealPicker';
import { getPactType } from '@/features/pact-types/pactTypes';
import { getDateRange } from '@/features/pacts/model/roundDates';
import { listOpenPolls } from '@/features/polls/model/poll';
import { OpenVoteBanners } from '@/features/polls/ui/OpenVoteBanners';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';

import { isProvisional } from '../model/describeRecap';
import { describeRoundState } from '../model/describeRoundState';
import { RecapHero } from './RecapHero';
import { Standings } from './Standings';

type Props = { recap: Schemas['Recap']; now: Date };

export function RecapContent({ recap, now }: Props): ReactNode {
  const { pact, round, revisedAt } = recap;
  const meal = useMeal(recap);
  const [startDate, lastDate] = getDateRange(round);
  const { icon, tone } = getPactType(pact.terms.habit.type);

  return (
    <>
      <RecapHero recap={recap} />
      <ConfirmedMealCard slots={meal.slots} now={now} />
      {isProvisional(round) && (
        <Notice tone="violet" icon="hourglass-outline" text={describeRoundState(round)} />
      )}
      <OpenVoteBanners polls={listOpenPolls(recap)} />
      {revisedAt && (
        <Notice
          tone="info"
          icon="refresh-outline"
          text={t('recap.revised', { date: formatDate(revisedAt) })}
        />
      )}
      <Standings recap={recap} />
      {round.state !== 'active' && <MealPicker meal={meal} pact={pact} now={now} />}
      {!isProvisional(round) && (
        <Notice
          icon={round.state === 'closed' ? 'lock-closed-outline' : 'time-outline'}
          text={describeRoundState(round)}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={pact.terms.title}
          caption={t('recap.dates', {
            start: formatDate(startDate),
            end: formatDate(lastDate),
          })}
          onPress={() => router.dismissTo(`/pact/${pact.id}`)}
        />
      </RowGroup>
    </>
  );
}
