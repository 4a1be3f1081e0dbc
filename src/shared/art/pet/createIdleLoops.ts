import { createTrack } from '../motion/keyframes';
import type { Loop } from '../motion/LoopLayer';
import { GROUND_ORIGIN } from '../shapes/GroundShadow';
import type { MotionProfile } from './motionProfiles';
import { CARING_TILT_DEGREES, NECK_ORIGIN } from './parts/Head';
import type { Expression } from './types';

const SLEEP_BREATH_MS = 4800;
const BLINK_MS = 220;
const EAR_TWITCH_MS = 420;

/** Expressions whose head movement replaces that of the personality. */
const HEAD_OVERRIDES: Partial<Record<Expression, MotionProfile['head']>> = {
  sleepy: { cycleMs: SLEEP_BREATH_MS * 2, degrees: [0, 5, 0] },
  caring: {
    cycleMs: 5200,
    degrees: [CARING_TILT_DEGREES, CARING_TILT_DEGREES / 2, CARING_TILT_DEGREES],
  },
};

type IdleLoops = Record<'breath' | 'tail' | 'head' | 'leftEar' | 'rightEar' | 'blink', Loop>;

function createEarLoop(originX: number, degrees: number, intervalMs: number): Loop {
  return {
    durationMs: intervalMs,
    origin: [originX, 54],
    rotate: createTrack([0, degrees, 0, degrees / 2, 0], 1 - EAR_TWITCH_MS / intervalMs),
  };
}

export function createIdleLoops(profile: MotionProfile, expression: Expression): IdleLoops {
  const head = HEAD_OVERRIDES[expression] ?? profile.head;
  return {
    breath: {
      durationMs: expression === 'sleepy' ? SLEEP_BREATH_MS : profile.breathMs,
      origin: GROUND_ORIGIN,
      scaleY: createTrack([1, 1.025, 1]),
    },
    tail: {
      durationMs: profile.tail.cycleMs,
      origin: [128, 170],
      rotate: createTrack(profile.tail.degrees.map((degrees) => -degrees)),
    },
    head: { durationMs: head.cycleMs, origin: NECK_ORIGIN, rotate: createTrack(head.degrees) },
    leftEar: createEarLoop(70, -10, profile.earTwitchIntervalMs),
    // The longer interval keeps the two ears out of phase.
    rightEar: createEarLoop(130, 10, profile.earTwitchIntervalMs * 1.6),
    blink: {
      durationMs: profile.blinkIntervalMs,
      origin: [100, 86],
      scaleY: createTrack([1, 0.1, 1], 1 - BLINK_MS / profile.blinkIntervalMs),
    },
  };
}
