import { LIMITS } from '@/shared/api/limits.gen';

/**
 * The code after the input changes from `previousCode` to `text`. Separators are dropped,
 * full-width digits become ASCII, and a whole pasted code replaces the digits typed before it.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const insertedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = insertedDigits.length >= LIMITS.signInCodeLength ? insertedDigits : digits;
  return code.slice(0, LIMITS.signInCodeLength);
}
