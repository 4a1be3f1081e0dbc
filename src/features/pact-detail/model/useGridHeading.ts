import { useWindowDimensions } from 'react-native';

import { GUTTER, MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

type GridHeading = {
  /** Null when the heading takes a line of its own, above the cells. */
  width: number | null;
  isNameBelowAvatar: boolean;
};

const CARD_BORDER_WIDTH = 1;
const CELLS_WIDTH = 7 * MIN_TOUCH_SIZE;
/** The widths, at the default text size, for a name beside its avatar and below it. */
const WIDE_HEADING_WIDTH = 88;
const NARROW_HEADING_WIDTH = 52;
/** On a phone of 360 points, a line per heading would cost more than the 5 points that a cell loses. */
const MAX_CELLS_SHORTFALL = 7 * 5;

/** The layout of a grid line's heading that keeps the cells nearest to the minimum touch size. */
export function useGridHeading(): GridHeading {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const freeWidth = windowWidth - 2 * (GUTTER + CARD_BORDER_WIDTH) - CELLS_WIDTH;
  const textScale = Math.max(1, fontScale);
  if (freeWidth >= WIDE_HEADING_WIDTH * textScale) {
    return { width: Math.min(freeWidth, 2 * WIDE_HEADING_WIDTH), isNameBelowAvatar: false };
  }
  const narrowWidth = NARROW_HEADING_WIDTH * textScale;
  return freeWidth + MAX_CELLS_SHORTFALL >= narrowWidth
    ? { width: narrowWidth, isNameBelowAvatar: true }
    : { width: null, isNameBelowAvatar: false };
}
