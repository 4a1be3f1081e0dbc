import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_SIZE } from '@/shared/art/Canvas';
import { createTrack } from '@/shared/art/motion/keyframes';
import { LoopLayer, type Loop } from '@/shared/art/motion/LoopLayer';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';

const DOT_LOOPS: Loop[] = [0, 0.15, 0.3].map((start) => ({
  durationMs: 900,
  translateY: createTrack([0, -4, 0], start, start + 0.5),
}));

type Props = { petName: string };

export function TypingIndicator({ petName }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('petChat.typing', { pet: petName })}
      style={[styles.bubble, { backgroundColor: colors.mutedFill }]}
    >
      {DOT_LOOPS.map((loop, index) => (
        <View key={index} style={styles.dot}>
          <LoopLayer size={CANVAS_SIZE} loop={loop}>
            <View style={[styles.dot, { backgroundColor: colors.textMuted }]} />
          </LoopLayer>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    height: 41,
    paddingHorizontal: space.lg,
    borderRadius: 18,
    borderBottomLeftRadius: 4,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full },
});
