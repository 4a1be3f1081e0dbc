import type { Browser } from '@playwright/test';
import { milliseconds, type Duration } from 'date-fns';

import { CLOCK_OFFSET_EVENT } from '../../dev/browser/controls';
import type { ClockState, TestServer } from './testServer';

/** Moves the server's clock and that of every open phone, offline ones included. It keeps ticking. */
export type TestClock = {
  /** `instant` is an ISO string with an offset, such as '2027-01-19T23:50:00-05:00'. */
  set(instant: string): Promise<void>;
  advance(duration: Duration): Promise<void>;
};

export function createTestClock(server: TestServer, browser: Browser): TestClock {
  async function updateClock(change: object): Promise<void> {
    const { offsetMs } = await server.api.post<ClockState>('/dev/clock', change);
    for (const page of browser.contexts().flatMap((context) => context.pages())) {
      await page.evaluate(
        ([eventName, detail]) => window.dispatchEvent(new CustomEvent(eventName, { detail })),
        [CLOCK_OFFSET_EVENT, offsetMs] as const,
      );
    }
  }

  return {
    set: (instant) => updateClock({ now: new Date(instant).toISOString() }),
    advance: (duration) => updateClock({ advanceMs: milliseconds(duration) }),
  };
}
