import { MOOD_COLORS, type Mood } from '@/shared/art/moodColors';
import { useTheme } from '@/shared/theme/useTheme';

/** Returns the background colour of a mood in the current theme. */
export function useMoodFill(): (mood: Mood) => string {
  const { mode } = useTheme();
  return (mood) => MOOD_COLORS[mood][mode];
}
