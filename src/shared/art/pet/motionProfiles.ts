import type { Personality } from './types';

/** Lengths are in canvas units. */
export type MotionProfile = {
  breathMs: number;
  blinkIntervalMs: number;
  earTwitchIntervalMs: number;
  /** Angles that the tail and the head pass through in one cycle. */
  tail: { cycleMs: number; degrees: readonly number[] };
  head: { cycleMs: number; degrees: readonly number[] };
  jumpHeight: number;
  roaming: {
    /** Stops of one circuit, in hops from the centre (negative is left). The last one is 0. */
    route: readonly number[];
    restMs: number;
    hopMs: number;
    hopHeight: number;
  };
};

export const DEFAULT_PERSONALITY: Personality = 'gentle';

export const MOTION_PROFILES: Record<Personality, MotionProfile> = {
  // Wags without a pause, and crosses the whole scene in high, quick hops.
  energetic: {
    breathMs: 1500,
    blinkIntervalMs: 2900,
    earTwitchIntervalMs: 2600,
    tail: { cycleMs: 380, degrees: [0, 14, 0] },
    head: { cycleMs: 1500, degrees: [0, 3, -3, 0] },
    jumpHeight: 36,
    roaming: { route: [-4, 3, -2, 2, 0], restMs: 1400, hopMs: 250, hopHeight: 16 },
  },
  // Sways slowly, and stays near the centre.
  gentle: {
    breathMs: 3600,
    blinkIntervalMs: 4700,
    earTwitchIntervalMs: 8200,
    tail: { cycleMs: 2200, degrees: [0, 10, 0] },
    head: { cycleMs: 7200, degrees: [0, 3, -3, 0] },
    jumpHeight: 20,
    roaming: { route: [-2, 0, 2, 0], restMs: 5000, hopMs: 560, hopHeight: 5 },
  },
  // Holds its head to one side, then the other, and stops after every hop or two.
  curious: {
    breathMs: 2400,
    blinkIntervalMs: 3300,
    earTwitchIntervalMs: 1900,
    tail: { cycleMs: 2000, degrees: [0, 12, 0, 12, 0, 0, 0, 0, 0] },
    head: { cycleMs: 5600, degrees: [0, 9, 9, 9, 0, 0, -8, -8, -8, 0, 0] },
    jumpHeight: 28,
    roaming: { route: [-1, -3, -4, -2, 1, 2, 3, 1, 0], restMs: 2100, hopMs: 320, hopHeight: 9 },
  },
  // Keeps its head level, wags in time with its breath, and patrols at an even pace.
  disciplined: {
    breathMs: 2800,
    blinkIntervalMs: 5600,
    earTwitchIntervalMs: 5600,
    tail: { cycleMs: 1400, degrees: [0, 8, 8, 0, 0] },
    head: { cycleMs: 2800, degrees: [0] },
    jumpHeight: 24,
    roaming: { route: [3, 0, -3, 0], restMs: 3000, hopMs: 400, hopHeight: 7 },
  },
};
