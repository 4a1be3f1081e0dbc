import { addMilliseconds, MINUTE_MS } from './dates.js';
import type { CheckInSource } from './days.js';
import { ApiError, createFieldError } from './errors.js';
import { getHabitRules, type Habit } from './habits/registry.js';
import { MEASUREMENTS, type CheckInInput } from './habits/rules.js';
import type { Window } from './windows.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** Only the device's timestamp must be inside the window, so a queued check-in can arrive late. */
export function assertInWindow(
  { opensAt, closesAt }: Pick<Window, 'opensAt' | 'closesAt'>,
  checkedInAt: Date,
  now: Date,
): void {
  const options = { field: 'checkedInAt' };
  if (checkedInAt > addMilliseconds(now, MAX_CLOCK_SKEW_MINUTES * MINUTE_MS)) {
    const message = `checkedInAt: is over ${MAX_CLOCK_SKEW_MINUTES} minutes in the future`;
    throw new ApiError('check_in_in_future', message, options);
  }
  if (checkedInAt < opensAt) {
    const message = `checkedInAt: the window opens at ${opensAt.toISOString()}`;
    throw new ApiError('check_in_too_early', message, options);
  }
  if (checkedInAt > closesAt) {
    const message = `checkedInAt: the window closed at ${closesAt.toISOString()}`;
    throw new ApiError('check_in_too_late', message, options);
  }
}

interface RoundTerms {
  habit: Habit;
  ownerHadPro: boolean;
}

/** Health data counts only in a round whose owner had Pro at its start. */
export function listCheckInSources({ habit, ownerHadPro }: RoundTerms): CheckInSource[] {
  return getHabitRules(habit).sources.filter((source) => source !== 'health' || ownerHadPro);
}

export function assertEligibleInput(round: RoundTerms, input: CheckInInput): void {
  const rules = getHabitRules(round.habit);
  const sources = listCheckInSources(round);
  if (!sources.includes(input.source)) {
    const message = `source: must be ${sources.join(' or ')} in this round`;
    throw new ApiError('check_in_source_not_allowed', message, { field: 'source' });
  }
  for (const field of MEASUREMENTS) {
    const isRequired = field === rules.measurement;
    if (isRequired !== (input[field] !== undefined)) {
      const reason = isRequired ? 'is required' : 'is not allowed';
      throw createFieldError(field, `${reason} for the pact type ${round.habit.type}`);
    }
  }
  if (input.photoId && !rules.hasPhotos) {
    const message = `photoId: is not allowed for the pact type ${round.habit.type}`;
    throw new ApiError('photo_not_allowed', message, { field: 'photoId' });
  }
  rules.assertInput?.(input);
}
