const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Splits `text` into user-perceived characters, so that an emoji sequence is one element. */
export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Segmenting is slow, and text with few enough code points needs none. */
export function hasAtMostGraphemes(text: string, maxCount: number): boolean {
  return [...text].length <= maxCount || splitGraphemes(text).length <= maxCount;
}
