import { useState } from 'react';

import type { Coordinates } from '@/shared/adapters/Location';

import { checkArrival, type ArrivalCheck } from './checkArrival';
import { useLocator } from './useLocator';

export type ArrivalStatus = ArrivalCheck | { outcome: 'ready' | 'noPin' | 'noFix' | 'denied' };

type ArrivalChecker = {
  status: ArrivalStatus;
  isLocating: boolean;
  /** Resolves to the time of arrival when a new fix is within the radius of the pin, or to null. */
  verifyArrival: () => Promise<Date | null>;
};

export function useArrivalCheck(pin: Coordinates | null): ArrivalChecker {
  const { isDenied, isLocating, hasFailed, requestFix } = useLocator();
  const [lastResult, setLastResult] = useState<{ pin: Coordinates; check: ArrivalCheck }>();

  function getStatus(): ArrivalStatus {
    if (isDenied) return { outcome: 'denied' };
    if (!pin) return { outcome: 'noPin' };
    if (hasFailed) return { outcome: 'noFix' };
    // A distance to the previous pin says nothing about the current one.
    return lastResult?.pin === pin ? lastResult.check : { outcome: 'ready' };
  }

  async function verifyArrival(): Promise<Date | null> {
    const fix = await requestFix();
    if (!fix || !pin) return null;
    const check = checkArrival(fix.position, pin);
    setLastResult({ pin, check });
    // The time is the request's, so that a slow fix cannot make the arrival late.
    return check.outcome === 'arrived' ? fix.requestedAt : null;
  }

  return { status: getStatus(), isLocating, verifyArrival };
}
