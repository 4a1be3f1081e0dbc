export type Mood = 1 | 2 | 3 | 4 | 5;

/**
 * `graphic` colours a face or a bar. `light` and `dark` fill a calendar cell, and the theme's main
 * text colour has a contrast of 4.5:1 or more on each.
 */
export const MOOD_COLORS: Record<Mood, { graphic: string; light: string; dark: string }> = {
  1: { graphic: '#A3B0EE', light: '#C9D2F4', dark: '#323863' },
  2: { graphic: '#9FD0F0', light: '#D4E9F7', dark: '#214157' },
  3: { graphic: '#E2D6B8', light: '#F0EBDD', dark: '#3A3832' },
  4: { graphic: '#FFD266', light: '#FFE5A6', dark: '#54421A' },
  5: { graphic: '#FFA67E', light: '#FFC9B0', dark: '#673524' },
};
