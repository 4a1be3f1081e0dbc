import { t } from '@/shared/i18n/i18n';
import { parseDecimal } from '@/shared/text/parseDecimal';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

const PLAUSIBLE_RANGES: Record<WeightUnit, { minValue: number; maxValue: number }> = {
  kg: { minValue: 25, maxValue: 350 },
  lb: { minValue: 55, maxValue: 770 },
};

type ParseResult = { weightKg: number; error?: undefined } | { weightKg: null; error: string };

export function parseWeight(text: string, unit: WeightUnit): ParseResult {
  const value = parseDecimal(text);
  if (value === null) return { weightKg: null, error: t('weight.errors.format') };
  const range = PLAUSIBLE_RANGES[unit];
  if (value < range.minValue || value > range.maxValue) {
    return { weightKg: null, error: t('weight.errors.range', { ...range, unit }) };
  }
  return { weightKg: value * KILOGRAMS_PER_UNIT[unit] };
}

/** The weight in `unit`, to the two decimals that a scale shows at most. */
export function convertWeight(weightKg: number, unit: WeightUnit): number {
  return Number((weightKg / KILOGRAMS_PER_UNIT[unit]).toFixed(2));
}
