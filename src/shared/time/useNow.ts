import { useEffect, useState } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';

const MINUTE_MS = 60_000;

/** Ticks land just after the boundary, so that a deadline at the boundary has passed by then. */
const TICK_OFFSET_MS = 20;

/** The current time, updated at each multiple of `intervalMs` and whenever the clock jumps. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);

  useEffect(() => {
    const delayMs = intervalMs - (clock.getNow().getTime() % intervalMs) + TICK_OFFSET_MS;
    const timer = setTimeout(() => setNow(clock.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, intervalMs, now]);

  return now;
}
