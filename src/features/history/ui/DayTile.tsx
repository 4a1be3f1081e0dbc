import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMoodFill } from '@/features/mood/ui/useMoodFill';
import { MoodFace } from '@/shared/art/MoodFace';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Seal } from '@/shared/ui/Seal';
import { Text } from '@/shared/ui/Text';

import type { DayMarks } from '../model/dayMarks';

const MARK_SIZE = 27;
const BADGE_SIZE = 14;

function OutcomeMark({ marks: { seal, isExcused } }: { marks: DayMarks }): ReactNode {
  const { colors } = useTheme();
  if (seal !== null) return <Seal emoji={seal} size={MARK_SIZE} />;
  if (isExcused) return <IconTile icon="bed" tone="teal" size={MARK_SIZE} />;
  return (
    <View style={[styles.mark, styles.miss, { backgroundColor: colors.mutedFill }]}>
      <Icon name="close" size={MARK_SIZE / 2} />
    </View>
  );
}

type Props = {
  marks: DayMarks;
  caption: string;
  isToday?: boolean;
  isFuture?: boolean;
  /** For the shared image, which ignores the device's text size. */
  hasFixedSize?: boolean;
};

/** A day's mood colour and outcome. The face takes the mark's position, or its corner. */
export function DayTile({ marks, caption, isToday, isFuture, hasFixedSize }: Props): ReactNode {
  const { mood, outcome, seal, isExcused } = marks;
  const { colors } = useTheme();
  const getMoodFill = useMoodFill();
  // A day that has not loaded is grey, so that it does not look like a day with nothing due.
  const plainFill = outcome === null ? colors.mutedFill : colors.surface;
  const fill = mood ? getMoodFill(mood) : plainFill;
  const hasMark = seal !== null || isExcused || outcome === 'missed';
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
          allowFontScaling={!hasFixedSize}
          maxFontSizeMultiplier={1.4}
          style={isToday && { color: colors.onFill }}
        >
          {caption}
        </Text>
      </View>
      <View style={styles.mark}>
        {hasMark && <OutcomeMark marks={marks} />}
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
    alignItems: 'center',
    gap: 2,
    paddingTop: 4,
    paddingBottom: 7,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  caption: { minWidth: 24, alignItems: 'center', borderRadius: radius.full },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  miss: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  badge: { position: 'absolute', right: -4, bottom: -5, borderWidth: 1, borderRadius: radius.full },
});
