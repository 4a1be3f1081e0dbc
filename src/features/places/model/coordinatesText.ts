import type { Coordinates } from '@/shared/adapters/Location';
import { parseDecimal } from '@/shared/text/parseDecimal';

type ParseResult =
  | { coordinates: Coordinates; error?: undefined }
  | { coordinates: null; error: 'format' | 'latitudeRange' | 'longitudeRange' };

const DEGREES = String.raw`([+-]?\d+(?:[.,]\d+)?)°?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^${DEGREES}(?: ?([NS]))?(?: ?[,;] ?| )${DEGREES}(?: ?([EW]))?$`,
);

/** Five decimals locate a point to about a metre. */
const FRACTION_DIGITS = 5;

function toDegrees(text: string, hemisphere: string | undefined): number {
  const degrees = Number(text.replace(',', '.'));
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

/** Accepts pairs such as "37.5, 127.0", "37,5 127,0" and "(40.7° N, 74.0° W)". */
export function parseCoordinates(text: string): ParseResult {
  const normalizedText = text
    .replace(/[()\s]+/g, ' ')
    .replace(/[−–]/g, '-')
    .trim()
    .toUpperCase();
  const [, latitudeText, northOrSouth, longitudeText, eastOrWest] =
    PAIR_PATTERN.exec(normalizedText) ?? [];
  // "37,5" is one number with a decimal comma, not the pair 37 and 5.
  const isSingleNumber = parseDecimal(normalizedText.replace(/^[+-]/, '')) !== null;
  if (!latitudeText || !longitudeText || isSingleNumber) {
    return { coordinates: null, error: 'format' };
  }

  const latitude = toDegrees(latitudeText, northOrSouth);
  const longitude = toDegrees(longitudeText, eastOrWest);
  if (Math.abs(latitude) > 90) return { coordinates: null, error: 'latitudeRange' };
  if (Math.abs(longitude) > 180) return { coordinates: null, error: 'longitudeRange' };
  return { coordinates: { latitude, longitude } };
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(FRACTION_DIGITS)}, ${longitude.toFixed(FRACTION_DIGITS)}`;
}
