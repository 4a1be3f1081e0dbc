import { isApplause } from '@/features/cheers/model/applause';
import type { MoodEntries } from '@/features/mood/model/moodStore';
import { summarizeMoods, type MoodSummary } from '@/features/mood/model/summarizeMoods';
import type { Cheer, Person } from '@/shared/api/types';

import type { CalendarDay, CalendarEntry } from '../api/historyApi';
import { listWeekDates } from './calendarDates';
import { getDayMarks, type DayMarks } from './dayMarks';

/** The share of the decided days that a strong week keeps. */
const STRONG_WEEK_RATIO = 0.7;

export type WeekVerdict = 'perfect' | 'strong' | 'mixed' | 'hard' | 'quiet';
export type PactResult = { pact: CalendarEntry['pact']; keptCount: number; dueCount: number };
export type Supporter = { person: Person; cheerCount: number };

export type WeekReview = {
  weekStart: string;
  verdict: WeekVerdict;
  days: DayMarks[];
  keptDayCount: number;
  checkInCount: number;
  /** Most check-ins first. */
  pacts: PactResult[];
  moods: MoodSummary | null;
  /** Most cheers first. */
  supporters: Supporter[];
  /** The longest message that a friend left. */
  featuredCheer: Cheer | null;
};

function listPactResults(entries: CalendarEntry[]): PactResult[] {
  const pacts = new Map(entries.map(({ pact }) => [pact.id, pact]));
  return [...pacts.values()]
    .map((pact) => {
      const pactEntries = entries.filter((entry) => entry.pact.id === pact.id);
      const keptCount = pactEntries.filter(({ status }) => status === 'kept').length;
      const dueCount = pactEntries.reduce((sum, { missCount }) => sum + missCount, keptCount);
      return { pact, keptCount, dueCount };
    })
    .filter(({ dueCount }) => dueCount > 0)
    .sort((first, second) => second.keptCount - first.keptCount);
}

function listSupporters(cheers: Cheer[]): Supporter[] {
  const people = new Map(cheers.map(({ from }) => [from.id, from]));
  return [...people.values()]
    .map((person) => ({
      person,
      cheerCount: cheers.filter(({ from }) => from.id === person.id).length,
    }))
    .sort((first, second) => second.cheerCount - first.cheerCount);
}

function findFeaturedCheer(cheers: Cheer[]): Cheer | null {
  const messages = cheers.filter((cheer) => !isApplause(cheer));
  return messages.sort((first, second) => second.text.length - first.text.length)[0] ?? null;
}

function getVerdict(
  keptDayCount: number,
  partialDayCount: number,
  missedDayCount: number,
): WeekVerdict {
  const decidedDayCount = keptDayCount + partialDayCount + missedDayCount;
  if (decidedDayCount === 0) return 'quiet';
  if (keptDayCount === decidedDayCount) return 'perfect';
  if (missedDayCount === decidedDayCount) return 'hard';
  return keptDayCount / decidedDayCount >= STRONG_WEEK_RATIO ? 'strong' : 'mixed';
}

/** Ignores the days and moods outside the week that starts on the Monday `weekStart`. */
export function buildWeekReview(
  weekStart: string,
  calendarDays: readonly CalendarDay[],
  moodEntries: MoodEntries,
): WeekReview {
  const dates = listWeekDates(weekStart);
  const days = calendarDays.filter(({ date }) => dates.includes(date));
  const entries = days.flatMap((day) => day.entries);
  const cheers = entries.flatMap((entry) => entry.cheers);
  const countDays = (outcome: CalendarDay['outcome']): number =>
    days.filter((day) => day.outcome === outcome).length;

  return {
    weekStart,
    verdict: getVerdict(countDays('kept'), countDays('partial'), countDays('missed')),
    days: dates.map((date) => getDayMarks(date, days, moodEntries)),
    keptDayCount: countDays('kept'),
    checkInCount: entries.filter(({ status }) => status === 'kept').length,
    pacts: listPactResults(entries),
    moods: summarizeMoods(dates.flatMap((date) => moodEntries[date] ?? [])),
    supporters: listSupporters(cheers),
    featuredCheer: findFeaturedCheer(cheers),
  };
}

export function hasReviewContent({ pacts, moods, supporters }: WeekReview): boolean {
  return pacts.length > 0 || moods !== null || supporters.length > 0;
}
