import { useState, type ReactNode } from 'react';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import { useDaysAroundWeek } from '@/features/history/model/historyQueries';
import { moodStore } from '@/features/mood/model/moodStore';
import { hasPrivateTitle } from '@/features/share-cards/model/hasPrivateTitle';
import { ShareCardSheet } from '@/features/share-cards/ui/ShareCardSheet';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { RowGroup } from '@/shared/ui/RowGroup';
import { SwitchRow } from '@/shared/ui/SwitchRow';

import { buildSharedReview } from '../model/buildSharedReview';
import { WeekCard } from './WeekCard';

type Props = { review: WeekReview; pet: Schemas['Pet']; onClose: () => void };

export function ShareWeekSheet({ review, pet, onClose }: Props): ReactNode {
  const { weekStart, moods, pacts } = review;
  const [showsMoods, setShowsMoods] = useState(false);
  const [showsPrivateTitles, setShowsPrivateTitles] = useState(false);
  const days = useDaysAroundWeek(weekStart).data ?? [];
  const sharedReview = buildSharedReview(weekStart, days, moodStore.useValue(), {
    showsMoods,
    showsPrivateTitles,
  });
  const hasPrivatePact = pacts.some(({ pact }) => hasPrivateTitle(pact.habit));

  return (
    <ShareCardSheet
      title={t('weekReview.share.title')}
      format="story"
      fileName={`pawpact-week-${weekStart}.png`}
      card={<WeekCard review={sharedReview} pet={pet} />}
      onClose={onClose}
    >
      {(moods !== null || hasPrivatePact) && (
        <RowGroup>
          {moods !== null && (
            <SwitchRow
              title={t('weekReview.share.moods')}
              value={showsMoods}
              onChange={setShowsMoods}
            />
          )}
          {hasPrivatePact && (
            <SwitchRow
              title={t('weekReview.share.privateTitles')}
              caption={t('weekReview.share.privateTitlesCaption')}
              value={showsPrivateTitles}
              onChange={setShowsPrivateTitles}
            />
          )}
        </RowGroup>
      )}
    </ShareCardSheet>
  );
}
