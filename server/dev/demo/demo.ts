import type { Dependencies } from '../../src/dependencies.js';
import type { LocalDate, LocalTime } from '../../src/domain/dates.js';
import { hashText } from '../../src/hash.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { DemoName } from './accounts.js';
import type { Timeline } from './timeline.js';

export interface Demo {
  /** Their clock follows the timeline. */
  dependencies: Dependencies;
  users: Record<DemoName, Caller>;
  timeZone: string;
  /** Where the history ends. */
  now: Date;
  /** `dayOffset` is relative to today: -1 is yesterday. */
  getDate: (dayOffset: number) => LocalDate;
  getInstant: (dayOffset: number, time: LocalTime) => Date;
  schedule: Timeline['schedule'];
}

/** What is left of a Demo before and after its timeline. */
export type DemoSetting = Omit<Demo, 'schedule'>;

/** Puts its part of the history on the timeline. */
export type Story = (demo: Demo) => void | Promise<void>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A number in [0, 1) that depends only on `seed`, so that every run tells the same story. */
export function getSeededFraction(seed: string): number {
  return parseInt(hashText(seed).slice(0, 8), 16) / 2 ** 32;
}

export function pickSeeded<Item>(items: readonly Item[], seed: string): Item {
  const item = items[Math.floor(getSeededFraction(seed) * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
