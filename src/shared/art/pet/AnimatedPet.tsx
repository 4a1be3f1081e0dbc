import type { ReactElement } from 'react';

import { ArtFrame, type ArtProps } from '../ArtFrame';
import { Canvas } from '../Canvas';
import { KeyframeLayer } from '../motion/KeyframeLayer';
import { createTrack, type Keyframes } from '../motion/keyframes';
import { GROUND_ORIGIN, GroundShadow } from '../shapes/GroundShadow';
import { IdlePet } from './IdlePet';
import { DEFAULT_PERSONALITY, MOTION_PROFILES } from './motionProfiles';
import { RisingHearts } from './RisingHearts';
import { SleepMarks } from './SleepMarks';
import type { Expression, Personality, Species } from './types';
import { useReaction } from './useReaction';

export type AnimatedPetProps = ArtProps & {
  species: Species;
  expression?: Expression;
  personality?: Personality;
  /** The pet jumps whenever this value changes. */
  reactionKey?: string | number;
};

const JUMP_START = 0.08;
const JUMP_END = 0.68;

const SHADOW_KEYFRAMES: Keyframes = {
  origin: GROUND_ORIGIN,
  scale: createTrack([1, 0.7, 1, 0.85, 1], JUMP_START, JUMP_END),
};

function createJumpKeyframes(jumpHeight: number): Keyframes {
  return {
    origin: GROUND_ORIGIN,
    translateY: createTrack([0, -jumpHeight, 0, -jumpHeight / 2, 0], JUMP_START, JUMP_END),
    rotate: createTrack([0, -5, 0, 4, 0], JUMP_START, JUMP_END),
    scaleY: [[0, 1], ...createTrack([0.9, 1.05, 0.92, 1.03, 0.95], JUMP_START, JUMP_END), [0.8, 1]],
  };
}

export function AnimatedPet({
  species,
  expression = 'idle',
  size,
  personality = DEFAULT_PERSONALITY,
  reactionKey,
  accessibilityLabel,
}: AnimatedPetProps): ReactElement {
  const profile = MOTION_PROFILES[personality];
  const { isReacting, progress } = useReaction(reactionKey);
  const shownExpression = isReacting ? 'happy' : expression;

  return (
    <ArtFrame size={size} accessibilityLabel={accessibilityLabel}>
      <KeyframeLayer size={size} progress={progress} keyframes={SHADOW_KEYFRAMES}>
        <Canvas>
          <GroundShadow />
        </Canvas>
      </KeyframeLayer>
      <KeyframeLayer
        size={size}
        progress={progress}
        keyframes={createJumpKeyframes(profile.jumpHeight)}
      >
        <IdlePet species={species} expression={shownExpression} size={size} profile={profile} />
      </KeyframeLayer>
      {shownExpression === 'sleepy' && <SleepMarks size={size} />}
      {isReacting && <RisingHearts size={size} progress={progress} />}
    </ArtFrame>
  );
}
