const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** The emoji flag of an ISO 3166-1 alpha-2 `code`. */
export function getFlagEmoji(code: string): string {
  return code.replace(/[A-Z]/g, (letter) =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
