import type { LocalTime } from '../dates.js';
import { ApiError } from '../errors.js';
import { createSetTimeWindowRule } from '../windows.js';
import { DEFAULT_RULES, type HabitRules } from './rules.js';

export interface OntimeHabit {
  type: 'ontime';
  time: LocalTime;
  placeName: string;
  allowManualArrival: boolean;
}

/** The device checks the distance, and reports only that the member arrived. */
export function createOntimeRules({ time, allowManualArrival }: OntimeHabit): HabitRules {
  return {
    ...DEFAULT_RULES,
    getWindow: createSetTimeWindowRule(time, { minutesBefore: 60, minutesAfter: 5 }),
    hasSharedTimeZone: true,
    sources: ['arrival', 'manual'],
    assertInput({ source }) {
      if (source === 'manual' && !allowManualArrival) {
        const message = 'source: must be arrival, because allowManualArrival is false';
        throw new ApiError('manual_arrival_not_allowed', message, { field: 'source' });
      }
    },
  };
}
