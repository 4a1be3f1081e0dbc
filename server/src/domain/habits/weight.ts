import { DEFAULT_RULES, type HabitRules } from './rules.js';

/** The scheduled days are the weigh days. The percentage never affects the score. */
export const WEIGHT_RULES: HabitRules = {
  ...DEFAULT_RULES,
  measurement: 'weightPctChange',
  hasPhotos: false,
};
