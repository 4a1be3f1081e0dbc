import type { PermissionStatus } from './PermissionStatus';

/** `undisclosed` means that the prompt was answered, but the system hides the answer from apps. */
export type HealthPermission = PermissionStatus | 'undisclosed' | 'unavailable';

/** Milliseconds since the epoch. */
export type Interval = { startMs: number; endMs: number };

/** `sourceId` identifies the app or device that counted the steps. */
export type StepSample = Interval & { count: number; sourceId: string };

/**
 * Read-only health data. Each read returns the samples that overlap `range`, from every source
 * and not deduplicated. A kind that the user withheld reads as empty.
 */
export type HealthSource = {
  /** The name by which users know the system's health store. */
  name: string;
  getPermission: () => Promise<HealthPermission>;
  /** Shows the system prompt for all three kinds, unless the system already has a final answer. */
  requestPermission: () => Promise<HealthPermission>;
  /** Opens the system screen on which the user changes the permission. */
  openSettings: () => Promise<void>;
  readWorkouts: (range: Interval) => Promise<Interval[]>;
  /** Time asleep, without the time awake in bed. */
  readSleep: (range: Interval) => Promise<Interval[]>;
  readSteps: (range: Interval) => Promise<StepSample[]>;
};
