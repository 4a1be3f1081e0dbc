import { LIMITS } from '@/shared/api/limits.gen';

/** Exactly the code's count of digits, with at most one separator between two of them. */
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d(?:[ -]?\\d){${LIMITS.signInCodeLength - 1}}\\b`);

/**
 * The code after the input changes from `previousCode` to `text`. Separators are dropped,
 * full-width digits become ASCII, and a whole code in pasted text replaces the typed digits.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const normalizedText = text.normalize('NFKC');
  const insertedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const code = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? normalizedText;
  return code.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
}
