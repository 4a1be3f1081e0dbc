import { useWindowDimensions } from 'react-native';

import { countCharacters } from '@/shared/text/countCharacters';
import { GUTTER, MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

/** `width` is that of the column left of the cells. A stacked heading takes a line of its own. */
export type GridHeading =
  { layout: 'besideAvatar' | 'belowAvatar'; width: number } | { layout: 'stacked' };

const CARD_BORDER_WIDTH = 1;
const CELLS_WIDTH = 7 * MIN_TOUCH_SIZE;
/** The avatar, with the padding before it and the gap after it. */
const AVATAR_WIDTH = 38;
const MAX_HEADING_WIDTH = 176;
/** Widths at the default text size. The character's is an estimate, so a name can still be cut. */
const CHARACTER_WIDTH = 7;
const MIN_NAME_WIDTH = 50;
/** On a phone of 360 points, a line per heading would cost more than the 5 points that a cell loses. */
const MAX_CELLS_SHORTFALL = 7 * 5;

/** The most compact layout that fits the longest of `names` and keeps the cells large enough. */
export function useGridHeading(names: readonly string[]): GridHeading {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const freeWidth = windowWidth - 2 * (GUTTER + CARD_BORDER_WIDTH) - CELLS_WIDTH;
  const nameWidths = names.map((name) => countCharacters(name) * CHARACTER_WIDTH);
  const nameWidth = Math.max(MIN_NAME_WIDTH, ...nameWidths) * Math.max(1, fontScale);
  const wideWidth = Math.min(freeWidth, MAX_HEADING_WIDTH);

  if (AVATAR_WIDTH + nameWidth <= wideWidth) return { layout: 'besideAvatar', width: wideWidth };
  if (nameWidth <= freeWidth + MAX_CELLS_SHORTFALL) {
    return { layout: 'belowAvatar', width: nameWidth };
  }
  return { layout: 'stacked' };
}
