import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMoodName } from '@/features/mood/model/moodScale';
import { useMoodEntry, type MoodEntry } from '@/features/mood/model/moodStore';
import { getMoodTagName } from '@/features/mood/model/moodTags';
import { MoodSheet } from '@/features/mood/ui/MoodSheet';
import { MoodTagPills } from '@/features/mood/ui/MoodTagPills';
import { MoodFace } from '@/shared/art/MoodFace';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, space } from '@/shared/theme/metrics';
import { Pill } from '@/shared/ui/Pill';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

function describeMood({ mood, tags }: MoodEntry): string {
  const summary = [getMoodName(mood), ...tags.map(getMoodTagName)].join(', ');
  return t('calendar.editMood', { summary });
}

type Props = { date: string };

export function DayMood({ date }: Props): ReactNode {
  const entry = useMoodEntry(date);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        label={entry ? describeMood(entry) : t('calendar.addMood')}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        {entry ? (
          <Row wrap style={styles.summary}>
            <MoodFace mood={entry.mood} size={24} />
            <Text variant="bodyStrong">{getMoodName(entry.mood)}</Text>
            <MoodTagPills tags={entry.tags} />
          </Row>
        ) : (
          <Pill text={t('calendar.addMood')} tone="brand" icon="add" />
        )}
      </Touchable>
      {isEditing && <MoodSheet date={date} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  summary: { gap: 6 },
});
