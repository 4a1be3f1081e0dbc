export type Mood = 1 | 2 | 3 | 4 | 5;

/** Calendar cell fills. The theme's main text colour has a contrast of 4.5:1 or more on each. */
export const MOOD_COLORS: Record<Mood, { light: string; dark: string }> = {
  1: { light: '#C9D2F4', dark: '#3B4277' },
  2: { light: '#D4E9F7', dark: '#27506B' },
  3: { light: '#F0EBDD', dark: '#4A463D' },
  4: { light: '#FFE5A6', dark: '#6E5716' },
  5: { light: '#FFC9B0', dark: '#85422A' },
};
