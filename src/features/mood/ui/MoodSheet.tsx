import type { ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatWeekday, toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { clearMood, useMoodEntry, useSaveMood } from '../model/moodStore';
import { getMoodTagName, MOOD_TAG_ICONS, MOOD_TAGS, toggleMoodTag } from '../model/moodTags';
import { MoodPicker } from './MoodPicker';

type Props = { date: string; onClose: () => void };

/** Every tap is saved at once, so dismissing the sheet loses nothing. */
export function MoodSheet({ date, onClose }: Props): ReactNode {
  const entry = useMoodEntry(date);
  const saveMood = useSaveMood();
  const { clock } = useAdapters();
  const isToday = date === toDateString(useNow());

  function handleClear(): void {
    clearMood(date, clock.getNow());
    onClose();
  }

  return (
    <Sheet
      title={isToday ? t('mood.todayTitle') : t('mood.pastTitle', { weekday: formatWeekday(date) })}
      subtitle={formatDate(date, 'd MMMM yyyy')}
      onClose={onClose}
    >
      <MoodPicker value={entry?.mood ?? null} onChange={(mood) => saveMood(date, mood)} />
      {entry && (
        <Column gap="sm">
          <Text variant="label" role="heading">
            {t('mood.tagsTitle')}
          </Text>
          <Row wrap>
            {MOOD_TAGS.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                text={getMoodTagName(tag)}
                icon={MOOD_TAG_ICONS[tag]}
                isSelected={entry.tags.includes(tag)}
                onPress={() => saveMood(date, entry.mood, toggleMoodTag(entry.tags, tag))}
              />
            ))}
          </Row>
        </Column>
      )}
      <Notice icon="lock-closed" text={t('mood.privacy')} />
      {entry && (
        <AdaptiveRow
          leading={<Button title={t('mood.clear')} variant="outlined" onPress={handleClear} />}
        >
          <Button title={t('common.done')} onPress={onClose} />
        </AdaptiveRow>
      )}
    </Sheet>
  );
}
