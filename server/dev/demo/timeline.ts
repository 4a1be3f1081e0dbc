import type { ManualClock } from '../clock.js';

type Action = () => Promise<unknown>;

export interface Timeline {
  /** An action may schedule later ones. */
  schedule: (instant: Date, action: Action) => void;
  /** Runs the actions up to `end` in time order, with the clock set to each one's instant. */
  runUntil: (end: Date) => Promise<void>;
}

export function createTimeline(clock: ManualClock): Timeline {
  const entries: { instant: Date; action: Action }[] = [];
  return {
    schedule(instant, action) {
      const index = entries.findLastIndex((entry) => entry.instant <= instant) + 1;
      entries.splice(index, 0, { instant, action });
    },
    async runUntil(end) {
      for (let entry = entries.shift(); entry && entry.instant <= end; entry = entries.shift()) {
        clock.set(entry.instant);
        await entry.action();
      }
    },
  };
}
