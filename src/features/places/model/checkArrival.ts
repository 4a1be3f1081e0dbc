import type { Coordinates, Position } from '@/shared/adapters/Location';

import { getDistanceMeters } from './distance';

export const ARRIVAL_RADIUS_METERS = 150;

export type ArrivalCheck =
  | { outcome: 'arrived' }
  | { outcome: 'inaccurate' }
  | { outcome: 'tooFar'; distanceMeters: number };

export function isAccurate({ accuracyMeters }: Position): boolean {
  return accuracyMeters !== null && accuracyMeters <= ARRIVAL_RADIUS_METERS;
}

export function checkArrival(position: Position, pin: Coordinates): ArrivalCheck {
  if (!isAccurate(position)) return { outcome: 'inaccurate' };
  // Rounded first, so that a refusal never reports a distance of 150 m.
  const distanceMeters = Math.round(getDistanceMeters(position, pin));
  return distanceMeters <= ARRIVAL_RADIUS_METERS
    ? { outcome: 'arrived' }
    : { outcome: 'tooFar', distanceMeters };
}
