// An equirectangular projection around the grid's centre, which is accurate over a few kilometres.
import type { Coordinates } from '@/shared/adapters/Location';

import { EARTH_RADIUS_METERS, toRadians } from './distance';

/** Screen points from the centre of the grid. `y` grows downwards. */
export type GridOffset = { x: number; y: number };

type GridViewport = { center: Coordinates; metersPerPoint: number };

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_METERS);

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

function getDegreesPerPoint({ center, metersPerPoint }: GridViewport): GridOffset {
  const y = metersPerPoint / METERS_PER_DEGREE;
  return { x: y / Math.cos(toRadians(center.latitude)), y };
}

export function toGridOffset(coordinates: Coordinates, viewport: GridViewport): GridOffset {
  const degreesPerPoint = getDegreesPerPoint(viewport);
  return {
    x: wrapLongitude(coordinates.longitude - viewport.center.longitude) / degreesPerPoint.x,
    y: (viewport.center.latitude - coordinates.latitude) / degreesPerPoint.y,
  };
}

export function toCoordinates({ x, y }: GridOffset, viewport: GridViewport): Coordinates {
  const degreesPerPoint = getDegreesPerPoint(viewport);
  return {
    latitude: Math.max(-90, Math.min(90, viewport.center.latitude - y * degreesPerPoint.y)),
    longitude: wrapLongitude(viewport.center.longitude + x * degreesPerPoint.x),
  };
}
