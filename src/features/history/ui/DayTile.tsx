import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoodFill } from '@/features/mood/ui/useMoodFill';
import { MoodFace } from '@/shared/art/MoodFace';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { IconTile } from '@/shared/ui/IconTile';
import { Seal } from '@/shared/ui/Seal';
import { Text } from '@/shared/ui/Text';

import type { DayMarks } from '../model/calendarDays';

const DAY_TILE_HEIGHT = 58;
const MARK_SIZE = 27;
const BADGE_SIZE = 15;

type Props = { marks: DayMarks; caption: string; isToday?: boolean; isFuture?: boolean };

/** A day's mood colour and seal. The face takes the seal's position, or its corner if it has one. */
export function DayTile({
  marks: { mood, outcome, seal, isExcused },
  caption,
  isToday,
  isFuture,
}: Props): ReactNode {
  const { colors } = useTheme();
  const getMoodFill = useMoodFill();
  // A day that has not loaded is grey, so that it does not look like a day with nothing due.
  const plainFill = outcome === null ? colors.mutedFill : colors.surface;
  const fill = mood ? getMoodFill(mood) : plainFill;
  const hasMark = seal !== null || isExcused;
  return (
    <View
      style={[
        styles.tile,
        !isFuture && { backgroundColor: fill, borderColor: mood ? fill : colors.border },
      ]}
    >
      <View style={[styles.caption, isToday && { backgroundColor: colors.buttonFill }]}>
        <Text
          variant="captionStrong"
          tone={isFuture ? 'neutral' : undefined}
          allowFontScaling={false}
          style={isToday && { color: colors.onFill }}
        >
          {caption}
        </Text>
      </View>
      <View style={styles.mark}>
        {seal !== null && <Seal emoji={seal} size={MARK_SIZE} />}
        {seal === null && isExcused && <IconTile icon="bed" tone="teal" size={MARK_SIZE} />}
        {mood !== null && (
          <View style={hasMark && [styles.badge, { borderColor: fill }]}>
            <MoodFace mood={mood} size={hasMark ? BADGE_SIZE : MARK_SIZE} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: DAY_TILE_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingTop: 4,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  caption: { minWidth: 24, alignItems: 'center', borderRadius: radius.full },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  badge: { position: 'absolute', right: -6, bottom: -5, borderWidth: 1, borderRadius: radius.full },
});
