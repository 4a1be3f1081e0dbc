import { clock as deviceClock } from '@/device/clock';
import type { Clock } from '@/shared/adapters/Clock';

type OffsetClock = Clock & { setOffset: (offsetMs: number) => void };

/** A clock that ticks with the device's, shifted by an adjustable offset. */
export function createOffsetClock(): OffsetClock {
  const listeners = new Set<() => void>();
  let currentOffsetMs = 0;

  return {
    getNow: () => new Date(Date.now() + currentOffsetMs),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromDevice = deviceClock.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromDevice();
      };
    },
    setOffset(offsetMs) {
      currentOffsetMs = offsetMs;
      listeners.forEach((listener) => listener());
    },
  };
}
