import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** The window width, divided by the font scale, that text needs to share a line with a control. */
const MIN_INLINE_WIDTH = 270;

/** True when the user's text size is too large for side-by-side layouts in this window. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_INLINE_WIDTH;
}
