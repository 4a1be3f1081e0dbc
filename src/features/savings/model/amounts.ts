import { t } from '@/shared/i18n/i18n';
import { parseDecimal } from '@/shared/text/parseDecimal';

const MAX_AMOUNT_PER_DAY = 1_000_000;

/** Returns null for three decimals, because "4,500" could mean either 4.5 or 4500. */
export function parseAmount(text: string): number | null {
  const digits = text.replace(/[$€£¥₩₹\s]/g, '');
  return /[.,]\d{3}/.test(digits) ? null : parseDecimal(digits);
}

export function findAmountError(text: string): string | undefined {
  const amount = parseAmount(text);
  if (amount === null) return t('quit.savings.errors.format');
  if (amount === 0 || amount > MAX_AMOUNT_PER_DAY) {
    return t('quit.savings.errors.range', { maxAmount: formatAmount(MAX_AMOUNT_PER_DAY, null) });
  }
  return undefined;
}

/** "$54" or "$4.50". */
export function formatAmount(amount: number, currencyCode: string | null): string {
  const fractionDigits = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  return amount.toLocaleString('en', {
    ...(currencyCode && { style: 'currency', currency: currencyCode }),
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
