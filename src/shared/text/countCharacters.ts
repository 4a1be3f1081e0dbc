import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, as the server's text limits do: an emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
