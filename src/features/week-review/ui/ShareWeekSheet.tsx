import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import { useDaysAroundWeek } from '@/features/history/model/historyQueries';
import { moodStore } from '@/features/mood/model/moodStore';
import { hasPrivateTitle } from '@/features/share-cards/model/hasPrivateTitle';
import { ShareCardSheet } from '@/features/share-cards/ui/ShareCardSheet';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

import { buildSharedReview, type ShareOptions } from '../model/buildSharedReview';
import { WeekCard } from './WeekCard';

type Props = { review: WeekReview; pet: Schemas['Pet']; onClose: () => void };

export function ShareWeekSheet({ review, pet, onClose }: Props): ReactNode {
  const { weekStart, moods, pacts } = review;
  const [options, setOptions] = useState({ showsMoods: false, showsPrivateTitles: false });
  const days = useDaysAroundWeek(weekStart).data ?? [];
  const sharedReview = buildSharedReview(weekStart, days, moodStore.useValue(), options);
  const hasPrivatePact = pacts.some(({ pact }) => hasPrivateTitle(pact.habit));

  function renderOption(name: keyof ShareOptions, title: string, caption?: string): ReactNode {
    const control = (
      <Switch
        aria-label={title}
        value={options[name]}
        onValueChange={(value) => setOptions({ ...options, [name]: value })}
        hitSlop={space.md}
      />
    );
    return <ListRow title={title} caption={caption} trailing={control} />;
  }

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
          {moods !== null && renderOption('showsMoods', t('weekReview.share.moods'))}
          {hasPrivatePact &&
            renderOption(
              'showsPrivateTitles',
              t('weekReview.share.privateTitles'),
              t('weekReview.share.privateTitlesCaption'),
            )}
        </RowGroup>
      )}
    </ShareCardSheet>
  );
}
