import type { Theme } from '@/shared/theme/themes';
import type { Tone } from '@/shared/theme/tones';

/** One tone for each row of the collapsed legend. The lines of the other members are grey. */
const SERIES_TONES: readonly Tone[] = ['brand', 'violet', 'teal', 'info', 'warning'];

export function getSeriesColor({ colors, tones }: Theme, seriesIndex: number): string {
  const tone = SERIES_TONES[seriesIndex];
  return tone ? tones[tone].graphic : colors.borderStrong;
}
