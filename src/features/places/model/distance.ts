import type { Coordinates } from '@/shared/adapters/Location';
import { t } from '@/shared/i18n/i18n';

export const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** "300 m", "1.2 km" or "48 km". */
export function formatDistance(distanceMeters: number): string {
  const meters = Math.round(distanceMeters);
  if (meters < 1000) return t('places.meters', { meters });
  const fractionDigits = meters < 10_000 ? 1 : 0;
  return t('places.kilometers', { kilometers: Number((meters / 1000).toFixed(fractionDigits)) });
}
