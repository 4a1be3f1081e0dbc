import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CANVAS_SIZE } from '../Canvas';
import { useIsMotionEnabled } from '../motion/useIsMotionEnabled';
import { AnimatedPet, type AnimatedPetProps } from '../pet/AnimatedPet';
import { DEFAULT_PERSONALITY, MOTION_PROFILES } from '../pet/motionProfiles';
import { useRoamingPosition } from './useRoamingPosition';

/** The length of one hop, as a fraction of the scene's width. */
const HOP_LENGTH_RATIO = 0.05;
const HOP_TILT_DEGREES = 3;

type Props = AnimatedPetProps & { onPress?: () => void };

/** A pet that wanders along the bottom of the scene it is a child of. */
export function RoamingPet({ onPress, accessibilityLabel, ...petProps }: Props): ReactElement {
  const { expression, size, personality = DEFAULT_PERSONALITY } = petProps;
  const { roaming } = MOTION_PROFILES[personality];
  const isRoaming = useIsMotionEnabled() && expression !== 'sleepy' && expression !== 'caring';
  const position = useRoamingPosition(roaming, isRoaming);
  const [sceneWidth, setSceneWidth] = useState(0);
  const hopLength = sceneWidth * HOP_LENGTH_RATIO;
  const hopHeight = (roaming.hopHeight * size) / CANVAS_SIZE;

  const animatedStyle = useAnimatedStyle(() => {
    const arc = Math.sin(position.get() * Math.PI);
    return {
      transform: [
        { translateX: position.get() * hopLength },
        { translateY: -Math.abs(arc) * hopHeight },
        { rotate: `${(arc * HOP_TILT_DEGREES).toFixed(2)}deg` },
      ],
    };
  });

  return (
    <View style={styles.track} onLayout={(event) => setSceneWidth(event.nativeEvent.layout.width)}>
      <Animated.View style={animatedStyle}>
        {onPress ? (
          <Pressable
            role="button"
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <AnimatedPet {...petProps} />
          </Pressable>
        ) : (
          <AnimatedPet {...petProps} accessibilityLabel={accessibilityLabel} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pressed: { transform: [{ scale: 0.96 }] },
});
