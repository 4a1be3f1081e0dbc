import type { Pool } from 'pg';
import { executeSql, queryOptionalRow } from '../src/db/query.js';
import type { Clock } from '../src/dependencies.js';

/** Ticks with the system clock, `offsetMs` ahead of it. */
export interface OffsetClock extends Clock {
  offsetMs: number;
}

export function createOffsetClock(): OffsetClock {
  const clock = { offsetMs: 0, now: (): Date => new Date(Date.now() + clock.offsetMs) };
  return clock;
}

/** Stands still at the instant that was last set. */
export interface ManualClock extends Clock {
  set: (instant: Date) => void;
}

export function createManualClock(initialInstant: Date): ManualClock {
  let current = initialInstant;
  return {
    now: () => current,
    set(instant) {
      current = instant;
    },
  };
}

/** The offset is stored with the data that was written under it, in a schema of its own. */
export async function loadClockOffset(pool: Pool, clock: OffsetClock): Promise<void> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock (id int PRIMARY KEY, offset_ms numeric NOT NULL)`);
  const row = await queryOptionalRow<{ offsetMs: number }>(
    pool,
    'SELECT offset_ms AS "offsetMs" FROM dev.clock',
  );
  clock.offsetMs = row?.offsetMs ?? 0;
}

export async function saveClockOffset(
  pool: Pool,
  clock: OffsetClock,
  offsetMs: number,
): Promise<void> {
  await executeSql(
    pool,
    'INSERT INTO dev.clock VALUES (1, $1) ON CONFLICT (id) DO UPDATE SET offset_ms = $1',
    [offsetMs],
  );
  clock.offsetMs = offsetMs;
}
