import { getDateAtIndex } from '@/features/pacts/model/gridRows';
import type { Round } from '@/shared/api/types';

import type { NamedRow } from '../model/useNamedRows';

export type WeighIn = { date: string; percent: number };

export type Trend = { row: NamedRow; weighIns: WeighIn[]; latest: WeighIn | undefined };

type ChartPoint = { percent: number; isMeasured: boolean };

type ChartAxis = { minPercent: number; stepPercent: number; sectionCount: number };

const STEP_PERCENTS = [1, 2, 5, 10];
const MAX_STEP_PERCENT = 25;
const MAX_SECTION_COUNT = 4;
/** The chart clips a dot that lies on its bottom edge. */
const BOTTOM_MARGIN_STEPS = 0.1;

function toWeighIns(round: Round, { weightPctChanges }: NamedRow): WeighIn[] {
  return weightPctChanges.flatMap((percent, dayIndex) =>
    percent === null ? [] : { date: getDateAtIndex(round, dayIndex), percent },
  );
}

function getSortKey({ row, latest }: Trend): number {
  return row.isViewer ? Number.MIN_SAFE_INTEGER : (latest?.percent ?? Number.MAX_SAFE_INTEGER);
}

/** The viewer first, then the others by their latest percentage, lowest first. */
export function getTrends(round: Round, rows: readonly NamedRow[]): Trend[] {
  return rows
    .map((row) => {
      const weighIns = toWeighIns(round, row);
      return { row, weighIns, latest: weighIns.at(-1) };
    })
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

export function getWeighInDates(trends: readonly Trend[]): string[] {
  return [...new Set(trends.flatMap(({ weighIns }) => weighIns.map(({ date }) => date)))].sort();
}

/** The baseline at 0, then one point per date up to the last weigh-in. Gaps are interpolated. */
export function getChartPoints(
  weighIns: readonly WeighIn[],
  dates: readonly string[],
): ChartPoint[] {
  const points: ChartPoint[] = [{ percent: 0, isMeasured: false }];
  let previousPercent = 0;
  for (const { date, percent } of weighIns) {
    const stepCount = dates.indexOf(date) + 2 - points.length;
    for (let step = 1; step < stepCount; step++) {
      const change = ((percent - previousPercent) * step) / stepCount;
      points.push({ percent: previousPercent + change, isMeasured: false });
    }
    points.push({ percent, isMeasured: true });
    previousPercent = percent;
  }
  return points;
}

/** The smallest axis in round steps that holds `percents` and 0. */
export function getChartAxis(percents: readonly number[]): ChartAxis {
  function getAxis(stepPercent: number): ChartAxis {
    const minStep = Math.floor(Math.min(0, ...percents) / stepPercent - BOTTOM_MARGIN_STEPS);
    const maxStep = Math.ceil(Math.max(0, ...percents) / stepPercent);
    return { minPercent: minStep * stepPercent, stepPercent, sectionCount: maxStep - minStep };
  }
  return (
    STEP_PERCENTS.map(getAxis).find((axis) => axis.sectionCount <= MAX_SECTION_COUNT) ??
    getAxis(MAX_STEP_PERCENT)
  );
}
