import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { artColors } from './artColors';
import { ArtFrame, type ArtProps } from './ArtFrame';
import { Canvas } from './Canvas';
import { KeyframeLayer } from './motion/KeyframeLayer';
import { createTrack, type Keyframes } from './motion/keyframes';
import { type Loop, LoopLayer } from './motion/LoopLayer';
import { SparkleBurst } from './motion/SparkleBurst';
import { useTimeline } from './motion/useTimeline';
import { GradientPath } from './shapes/GradientPath';
import { GROUND_ORIGIN, GroundShadow } from './shapes/GroundShadow';
import { Mirrored } from './shapes/Mirrored';
import { Paw } from './shapes/Paw';
import { Sparkle } from './shapes/Sparkle';

const OPEN_MS = 1200;

/** The progress at which the lid leaves the box. */
const POP = 0.25;

const WIGGLE: Loop = {
  durationMs: 2000,
  origin: GROUND_ORIGIN,
  rotate: createTrack([0, -6, 6, -5, 4, 0], 0.3, 0.7),
  translateY: createTrack([0, -6, 0], 0.3, 0.7),
};
const SQUASH: Keyframes = {
  origin: GROUND_ORIGIN,
  scaleY: createTrack([1, 0.84, 1.08, 1], 0, POP * 2),
};
const LID: Keyframes = {
  origin: [100, 96],
  translateX: createTrack([0, 20], POP, 0.7),
  translateY: createTrack([0, -58, -40], POP, 0.8),
  rotate: createTrack([0, 28, 20], POP, 0.8),
};
const LIGHT: Keyframes = { opacity: createTrack([0, 1], POP, POP * 2) };

function Box(): ReactElement {
  return (
    <Canvas>
      <Path d="M50 108h100v66q0 12-12 12H62q-12 0-12-12z" fill={artColors.brand} />
      <Rect x={50} y={108} width={100} height={12} fill={artColors.brandDark} />
      <Rect x={89} y={108} width={22} height={78} fill={artColors.gold} />
      <Paw x={69} y={142} scale={0.9} rotate={-15} color={artColors.peach} />
      <Paw x={131} y={164} scale={0.9} rotate={15} color={artColors.peach} />
    </Canvas>
  );
}

function Lid(): ReactElement {
  return (
    <Canvas>
      <Mirrored>
        <Path d="M100 86C92 58 66 48 62 66s20 22 38 20z" fill={artColors.gold} />
        <Path d="M98 85C88 70 75 63 73 69s10 13 25 16z" fill={artColors.amber} />
      </Mirrored>
      <Rect x={42} y={85} width={116} height={28} rx={9} fill="#FF7043" />
      <Rect x={87} y={85} width={26} height={28} fill="#FFD97E" />
      <Rect x={91} y={75} width={18} height={15} rx={6} fill={artColors.amber} />
    </Canvas>
  );
}

type Props = ArtProps & { isOpen: boolean; onOpened?: () => void };

export function GiftBox({ size, isOpen, onOpened, accessibilityLabel }: Props): ReactElement {
  const progress = useTimeline({ isStarted: isOpen, durationMs: OPEN_MS, onFinished: onOpened });
  const timeline = { size, progress };

  return (
    <ArtFrame size={size} accessibilityLabel={accessibilityLabel}>
      <Canvas>
        <GroundShadow />
      </Canvas>
      <KeyframeLayer {...timeline} keyframes={LIGHT}>
        <Canvas>
          <GradientPath
            d="M54 112L22 36h156l-32 76z"
            colors={[artColors.gold, artColors.gold]}
            opacities={[0, 0.6]}
          />
          <Sparkle x={76} y={82} scale={1.2} color={artColors.gold} />
          <Sparkle x={50} y={58} scale={0.7} color={artColors.coral} />
        </Canvas>
      </KeyframeLayer>
      <LoopLayer size={size} loop={WIGGLE} isPaused={isOpen}>
        <KeyframeLayer {...timeline} keyframes={SQUASH}>
          <Box />
          <KeyframeLayer {...timeline} keyframes={LID}>
            <Lid />
          </KeyframeLayer>
        </KeyframeLayer>
      </LoopLayer>
      <SparkleBurst {...timeline} startProgress={POP} />
    </ArtFrame>
  );
}
