import type { HealthSource, Interval } from '@/shared/adapters/HealthSource';
import type { Day, Schemas } from '@/shared/api/types';

/** All that leaves the device of the health data behind a check-in. */
export type HealthResult = Partial<Pick<Schemas['CheckInRequest'], 'minutes' | 'checkedInAt'>>;

export type HealthFinding = {
  /** What was recorded, such as "42 min of workouts". */
  summary: string;
  progress?: { value: number; maxValue: number };
} & ({ result: HealthResult } | { result: null; shortfall: string });

/** How health data proves one pact's habit. */
export type HealthRule = {
  /** Also the key of its strings in health.json. */
  subject: 'workouts' | 'sleep' | 'steps';
  /** True when the result has its own time, so it can be sent after the window has closed. */
  isRetroactive: boolean;
  /** Resolves to null when nothing was recorded. */
  readFinding: (health: HealthSource, day: Day) => Promise<HealthFinding | null>;
};

export function getWindowInterval({ opensAt, closesAt }: Day): Interval {
  return { startMs: Date.parse(opensAt), endMs: Date.parse(closesAt) };
}
