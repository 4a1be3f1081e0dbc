import type { CheckInSource } from '../days.js';
import { scoreDaily, type ScoringRule } from '../scoring.js';
import { getAllDayWindow, type WindowRule } from '../windows.js';

export const MEASUREMENTS = ['minutes', 'weightPctChange'] as const;
type Measurement = (typeof MEASUREMENTS)[number];

export type CheckInInput = { source: CheckInSource; photoId?: string } & Partial<
  Record<Measurement, number>
>;

/** Everything that differs between pact types. */
export interface HabitRules {
  getWindow: WindowRule;
  scoreDays: ScoringRule;
  /** Whether all members use the zone that the owner had at creation, instead of their own. */
  hasSharedTimeZone: boolean;
  sources: CheckInSource[];
  /** The field that a check-in must carry. Any other measurement is refused. */
  measurement: Measurement | null;
  hasPhotos: boolean;
  /** Whether members can ask each other for help to hold on. */
  hasHelpRequests: boolean;
  /** Whether a check-in makes the pet more energetic. */
  isWorkout: boolean;
  /** Throws when the habit's own parameters rule out a check-in. */
  assertInput?: (input: CheckInInput) => void;
}

/** One tap at any time of a scheduled date. */
export const DEFAULT_RULES: HabitRules = {
  getWindow: getAllDayWindow,
  scoreDays: scoreDaily,
  hasSharedTimeZone: false,
  sources: ['manual'],
  measurement: null,
  hasPhotos: true,
  hasHelpRequests: false,
  isWorkout: false,
};
