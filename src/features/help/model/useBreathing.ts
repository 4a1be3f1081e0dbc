import { useEffect, useState } from 'react';

export type BreathingPhase = 'ready' | 'in' | 'out' | 'finished';

/** Six breaths of ten seconds make the minute. The longer exhalation is what calms. */
export const BREATH_COUNT = 6;
export const INHALE_MS = 4000;
export const EXHALE_MS = 6000;

const STEP_COUNT = BREATH_COUNT * 2;

type Breathing = { phase: BreathingPhase; completedCount: number; start: () => void };

function getPhase(stepIndex: number | null): BreathingPhase {
  if (stepIndex === null) return 'ready';
  if (stepIndex === STEP_COUNT) return 'finished';
  return stepIndex % 2 === 0 ? 'in' : 'out';
}

export function useBreathing(startsOnMount: boolean): Breathing {
  const [stepIndex, setStepIndex] = useState(startsOnMount ? 0 : null);

  useEffect(() => {
    if (stepIndex === null || stepIndex === STEP_COUNT) return;
    const durationMs = getPhase(stepIndex) === 'in' ? INHALE_MS : EXHALE_MS;
    const timer = setTimeout(() => setStepIndex(stepIndex + 1), durationMs);
    return () => clearTimeout(timer);
  }, [stepIndex]);

  return {
    phase: getPhase(stepIndex),
    completedCount: Math.floor((stepIndex ?? 0) / 2),
    start: () => setStepIndex(0),
  };
}
