import { useState } from 'react';

import type { Coordinates } from '@/shared/adapters/Location';

import { checkArrival, type ArrivalCheck } from './checkArrival';
import { useLocator } from './useLocator';

export type ArrivalStatus = ArrivalCheck | { outcome: 'ready' | 'noPin' | 'noFix' | 'denied' };

type ArrivalChecker = {
  status: ArrivalStatus;
  isLocating: boolean;
  /** Resolves to true when a new fix is within the radius of the pin. */
  verifyArrival: () => Promise<boolean>;
};

export function useArrivalCheck(pin: Coordinates | null): ArrivalChecker {
  const { isDenied, isLocating, hasFailed, requestPosition } = useLocator();
  const [lastResult, setLastResult] = useState<{ pin: Coordinates; check: ArrivalCheck }>();

  function getStatus(): ArrivalStatus {
    if (isDenied) return { outcome: 'denied' };
    if (!pin) return { outcome: 'noPin' };
    if (hasFailed) return { outcome: 'noFix' };
    // A distance to the previous pin says nothing about the current one.
    return lastResult?.pin === pin ? lastResult.check : { outcome: 'ready' };
  }

  async function verifyArrival(): Promise<boolean> {
    const position = await requestPosition();
    if (!position || !pin) return false;
    const check = checkArrival(position, pin);
    setLastResult({ pin, check });
    return check.outcome === 'arrived';
  }

  return { status: getStatus(), isLocating, verifyArrival };
}
