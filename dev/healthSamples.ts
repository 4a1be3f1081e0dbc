import { addDays, addMinutes, eachDayOfInterval, getDayOfYear } from 'date-fns';

import type { HealthSource, Interval, StepSample } from '@/shared/adapters/HealthSource';

export type HealthSamples = { workouts: Interval[]; sleep: Interval[]; steps: StepSample[] };

type HealthReaders = Pick<HealthSource, 'readWorkouts' | 'readSleep' | 'readSteps'>;

/** Implements the reads of a fake HealthSource over the samples that `getSamples` returns. */
export function createHealthReaders(
  getSamples: (range: Interval) => Partial<HealthSamples>,
): HealthReaders {
  function selectSamples<Sample extends Interval>(
    range: Interval,
    samples: Sample[] = [],
  ): Sample[] {
    return samples.filter(({ startMs, endMs }) => startMs <= range.endMs && endMs >= range.startMs);
  }
  return {
    readWorkouts: async (range) => selectSamples(range, getSamples(range).workouts),
    readSleep: async (range) => selectSamples(range, getSamples(range).sleep),
    readSteps: async (range) => selectSamples(range, getSamples(range).steps),
  };
}

/** A value below `limit` that differs from day to day and is the same on every read. */
function getVariation(day: Date, limit: number): number {
  return (getDayOfYear(day) ** 2 * 37) % limit;
}

function createInterval(day: Date, startMinute: number, endMinute: number): Interval {
  return {
    startMs: addMinutes(day, startMinute).getTime(),
    endMs: addMinutes(day, endMinute).getTime(),
  };
}

/** A night's sleep, a morning run and three walks for each day of `range`, up to `now`. */
export function generateHealthSamples(range: Interval, now: Date): HealthSamples {
  const days = eachDayOfInterval({ start: range.startMs, end: addDays(range.endMs, 1) });
  const hasEnded = ({ endMs }: Interval): boolean => endMs <= now.getTime();
  const sleep = days.map((day) =>
    createInterval(day, getVariation(day, 151) - 120, 6 * 60 + 25 + getVariation(day, 29)),
  );
  const workouts = days.map((day) => createInterval(day, 450, 485 + getVariation(day, 17)));
  const steps = days.flatMap((day) =>
    [8, 12, 18].map((hour) => ({
      ...createInterval(day, hour * 60, hour * 60 + 45),
      count: 1900 + getVariation(day, 2003),
      sourceId: 'phone',
    })),
  );
  return {
    sleep: sleep.filter(hasEnded),
    workouts: workouts.filter(hasEnded),
    steps: steps.filter(hasEnded),
  };
}
