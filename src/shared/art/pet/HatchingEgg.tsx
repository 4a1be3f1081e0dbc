import type { ReactElement } from 'react';

import { ArtFrame, type ArtProps } from '../ArtFrame';
import { Canvas } from '../Canvas';
import { KeyframeLayer } from '../motion/KeyframeLayer';
import { createTrack, type Keyframes } from '../motion/keyframes';
import { type Loop, LoopLayer } from '../motion/LoopLayer';
import { SparkleBurst } from '../motion/SparkleBurst';
import { useTimeline } from '../motion/useTimeline';
import { GROUND_ORIGIN, GroundShadow } from '../shapes/GroundShadow';
import { EggCrack, EggShell } from './parts/EggShell';
import { PetFigure } from './PetFigure';
import type { Species } from './types';

export const HATCH_MS = 2500;

/** The progress at which the shell opens. */
const BREAK = 0.5;
const SHELL_END = 0.76;

const WOBBLE: Loop = {
  durationMs: 2400,
  origin: GROUND_ORIGIN,
  rotate: createTrack([0, -6, 5, -3, 2, 0], 0.2, 0.7),
};
const SHAKE: Keyframes = {
  origin: GROUND_ORIGIN,
  rotate: createTrack([0, -5, 5, 0, 0, -8, 8, -10, 10, -11, 11, 0], 0, BREAK - 0.04),
  scaleY: createTrack([1, 0.9, 1], BREAK - 0.08, BREAK + 0.02),
};
const CRACK: Keyframes = {
  opacity: [
    [0.12, 0],
    [0.16, 1],
    [BREAK - 0.01, 1],
    [BREAK, 0],
  ],
};
const SHADOW: Keyframes = { opacity: createTrack([1, 0], BREAK, SHELL_END) };
const PET: Keyframes = {
  origin: GROUND_ORIGIN,
  opacity: createTrack([0, 1], BREAK, BREAK + 0.02),
  scale: createTrack([0.5, 1.1, 0.97, 1], BREAK, 0.9),
  translateY: createTrack([-10, -20, 0], BREAK, 0.8),
};

function createShellKeyframes(deltaX: number, deltaY: number, degrees: number): Keyframes {
  return {
    translateX: createTrack([0, deltaX], BREAK - 0.02, SHELL_END),
    translateY: createTrack([0, deltaY], BREAK - 0.02, SHELL_END - 0.08),
    rotate: createTrack([0, degrees], BREAK - 0.02, SHELL_END),
    opacity: createTrack([1, 1, 0], BREAK, SHELL_END),
  };
}

const TOP_SHELL = createShellKeyframes(-60, -64, -50);
const BOTTOM_SHELL = createShellKeyframes(84, 18, 44);

type Props = ArtProps & { species: Species; isHatching: boolean; onHatched: () => void };

export function HatchingEgg({
  species,
  size,
  isHatching,
  onHatched,
  accessibilityLabel,
}: Props): ReactElement {
  const progress = useTimeline({
    isStarted: isHatching,
    durationMs: HATCH_MS,
    onFinished: onHatched,
  });
  const timeline = { size, progress };

  return (
    <ArtFrame size={size} accessibilityLabel={accessibilityLabel}>
      <KeyframeLayer {...timeline} keyframes={SHADOW}>
        <Canvas>
          <GroundShadow />
        </Canvas>
      </KeyframeLayer>
      <KeyframeLayer {...timeline} keyframes={PET}>
        <PetFigure species={species} expression="happy" size={size} />
      </KeyframeLayer>
      <LoopLayer size={size} loop={WOBBLE} isPaused={isHatching}>
        <KeyframeLayer {...timeline} keyframes={SHAKE}>
          <KeyframeLayer {...timeline} keyframes={BOTTOM_SHELL}>
            <Canvas>
              <EggShell half="bottom" />
            </Canvas>
          </KeyframeLayer>
          <KeyframeLayer {...timeline} keyframes={TOP_SHELL}>
            <Canvas>
              <EggShell half="top" />
            </Canvas>
          </KeyframeLayer>
          <KeyframeLayer {...timeline} keyframes={CRACK}>
            <Canvas>
              <EggCrack />
            </Canvas>
          </KeyframeLayer>
        </KeyframeLayer>
      </LoopLayer>
      <SparkleBurst {...timeline} startProgress={BREAK} />
    </ArtFrame>
  );
}
