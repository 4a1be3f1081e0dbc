import { getEndOfDate, getInstant } from '../dates.js';
import { DEFAULT_RULES, type HabitRules } from './rules.js';

const OPENING_TIME = '18:00';

export const QUIT_RULES: HabitRules = {
  ...DEFAULT_RULES,
  hasHelpRequests: true,
  getWindow: (date, timeZone) => ({
    opensAt: getInstant(date, OPENING_TIME, timeZone),
    closesAt: getEndOfDate(date, timeZone),
    targetAt: null,
  }),
};
