import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Mood } from '@/shared/art/moodColors';
import { MoodFace } from '@/shared/art/MoodFace';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { getMoodName, MOODS } from '../model/moodScale';
import { useMoodFill } from './useMoodFill';

type Props = { value: Mood | null; onChange: (mood: Mood) => void };

export function MoodPicker({ value, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const getMoodFill = useMoodFill();
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('mood.pickerLabel')}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            label={getMoodName(mood)}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={[
              styles.option,
              isSelected && { backgroundColor: getMoodFill(mood), borderColor: colors.text },
            ]}
          >
            <MoodFace mood={mood} size={42} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected ? undefined : 'neutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {getMoodName(mood)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
