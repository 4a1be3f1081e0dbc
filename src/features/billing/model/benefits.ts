export const BENEFITS = [
  'pacts',
  'members',
  'roundLength',
  'species',
  'health',
  'reports',
  'moodClues',
  'nextRound',
] as const;

export type Benefit = (typeof BENEFITS)[number];
