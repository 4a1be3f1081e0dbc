import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useIsMotionEnabled } from '@/shared/art/motion/useIsMotionEnabled';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import type { Expression, Species } from '@/shared/art/pet/types';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';

import { EXHALE_MS, INHALE_MS, type BreathingPhase } from '../model/useBreathing';

type Props = { species: Species; phase: BreathingPhase };

const SIZE = 232;

const EXPRESSIONS: Record<BreathingPhase, Expression> = {
  ready: 'idle',
  in: 'idle',
  out: 'sleepy',
  finished: 'happy',
};

/** The pet inside two discs that swell with each inhalation. Under reduced motion all stay still. */
export function BreathingPet({ species, phase }: Props): ReactNode {
  const backgroundColor = useTheme().tones.teal.graphic;
  const isMotionEnabled = useIsMotionEnabled();
  const fullness = useSharedValue(isMotionEnabled ? 0 : 1);

  useEffect(() => {
    if (!isMotionEnabled) return;
    const duration = phase === 'in' ? INHALE_MS : EXHALE_MS;
    const easing = Easing.inOut(Easing.sin);
    fullness.set(withTiming(phase === 'out' ? 0 : 1, { duration, easing }));
  }, [fullness, isMotionEnabled, phase]);

  const outerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.72 + 0.28 * fullness.get() }],
  }));
  const innerStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.64 + 0.18 * fullness.get() }],
  }));
  const petStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.9 + 0.1 * fullness.get() }],
  }));

  return (
    <View style={styles.stage}>
      <Animated.View style={[styles.disc, { backgroundColor }, outerStyle]} />
      <Animated.View style={[styles.disc, { backgroundColor }, innerStyle]} />
      <Animated.View style={petStyle}>
        <PetFigure species={species} expression={EXPRESSIONS[phase]} size={152} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: SIZE,
    height: SIZE,
    marginVertical: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { position: 'absolute', inset: 0, borderRadius: radius.full, opacity: 0.14 },
});
