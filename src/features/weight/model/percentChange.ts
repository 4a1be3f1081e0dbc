/** Keeps a tie such as 0.05 from rounding down through its binary representation. */
const ROUNDING_EPSILON = 1e-9;

/** The change from the baseline, rounded half away from zero to 0.1. It is never negative zero. */
export function getPercentChange(baselineKg: number, currentKg: number): number {
  const percent = ((currentKg - baselineKg) / baselineKg) * 100;
  const magnitude = Math.round(Math.abs(percent) * 10 + ROUNDING_EPSILON) / 10;
  return magnitude === 0 ? 0 : Math.sign(percent) * magnitude;
}

/** "−2.5%" with a true minus sign, "+0.4%" or "0.0%". */
export function formatPercentChange(percent: number, fractionDigits: number = 1): string {
  const magnitude = `${Math.abs(percent).toFixed(fractionDigits)}%`;
  if (percent === 0) return magnitude;
  return `${percent < 0 ? '−' : '+'}${magnitude}`;
}
