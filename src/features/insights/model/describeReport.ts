import { shiftMonth } from '@/features/history/model/calendarDates';
import { getKeptPercent, type KeptCounts } from '@/features/history/model/getKeptPercent';
import { formatWeekdayNumber } from '@/features/pacts/model/describeTerms';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import type { IconName } from '@/shared/ui/Icon';
import type { PillProps } from '@/shared/ui/Pill';

import type { MonthReport } from '../api/insightsApi';

/** A rate from fewer due days says too little to be singled out. */
const MIN_DUE_COUNT = 3;
const MIN_NOTABLE_STREAK = 3;

type Highlight = { icon: IconName; text: string };

/** Returns null unless both months had something due. */
export function describeChange({ month, totals, previousTotals }: MonthReport): PillProps | null {
  if (totals.dueCount === 0 || previousTotals.dueCount === 0) return null;
  const change = getKeptPercent(totals) - getKeptPercent(previousTotals);
  const values = { month: formatDate(shiftMonth(month, -1), 'MMMM'), count: Math.abs(change) };
  if (change > 0) {
    return { text: t('reports.change.up', values), icon: 'trending-up', tone: 'success' };
  }
  if (change < 0) return { text: t('reports.change.down', values), icon: 'trending-down' };
  return { text: t('reports.change.level', values), icon: 'remove' };
}

/** The item with the highest or lowest rate. Returns null for a tie, or without a second item. */
function findExtreme<Item extends KeptCounts>(
  items: readonly Item[],
  extreme: 'highest' | 'lowest',
): Item | null {
  const ranked = items
    .filter(({ dueCount }) => dueCount >= MIN_DUE_COUNT)
    .sort((first, second) => getKeptPercent(second) - getKeptPercent(first));
  const [leader, runnerUp] = extreme === 'highest' ? ranked : ranked.reverse();
  if (!leader || !runnerUp) return null;
  return getKeptPercent(leader) === getKeptPercent(runnerUp) ? null : leader;
}

export function listHighlights(report: MonthReport): Highlight[] {
  const { totals, previousTotals } = report;
  const highlights: Highlight[] = [];
  if (totals.dueCount > 0 && totals.keptCount === totals.dueCount) {
    highlights.push({ icon: 'ribbon', text: t('reports.highlights.perfect') });
  }

  const pacts = report.pacts.map((item) => ({ title: item.pact.title, ...item.totals }));
  const bestPact = findExtreme(pacts, 'highest');
  if (bestPact) highlights.push({ icon: 'trophy', text: t('reports.highlights.pact', bestPact) });

  const weekdays = report.weekdays.map((item) => ({
    ...item,
    weekday: formatWeekdayNumber(item.weekday, 'EEEE'),
  }));
  const bestWeekday = findExtreme(weekdays, 'highest');
  if (bestWeekday) {
    highlights.push({ icon: 'sunny', text: t('reports.highlights.bestWeekday', bestWeekday) });
  }
  const hardestWeekday = findExtreme(weekdays, 'lowest');
  if (hardestWeekday) {
    const text = t('reports.highlights.hardestWeekday', hardestWeekday);
    highlights.push({ icon: 'partly-sunny', text });
  }

  const streaks = { count: totals.bestStreak, previousCount: previousTotals.bestStreak };
  const isLonger = streaks.previousCount > 0 && streaks.count > streaks.previousCount;
  if (isLonger && streaks.count >= MIN_NOTABLE_STREAK) {
    highlights.push({ icon: 'flame', text: t('reports.highlights.streak', streaks) });
  }
  return highlights;
}
