// A phone and a watch record the same activity, so every total here counts overlapping samples once.
import type { Interval, StepSample } from '@/shared/adapters/HealthSource';

const MINUTE_MS = 60_000;

/** Sleep that resumes within this time belongs to the same session. */
const MAX_SLEEP_GAP_MS = 60 * MINUTE_MS;

type Cluster<Sample> = Interval & { samples: Sample[] };

/** Groups the samples that overlap or lie less than `gapMs` apart, in chronological order. */
function clusterSamples<Sample extends Interval>(
  samples: readonly Sample[],
  gapMs = 0,
): Cluster<Sample>[] {
  const clusters: Cluster<Sample>[] = [];
  for (const sample of [...samples].sort((first, second) => first.startMs - second.startMs)) {
    const lastCluster = clusters.at(-1);
    if (lastCluster && sample.startMs < lastCluster.endMs + gapMs) {
      lastCluster.endMs = Math.max(lastCluster.endMs, sample.endMs);
      lastCluster.samples.push(sample);
    } else {
      clusters.push({ startMs: sample.startMs, endMs: sample.endMs, samples: [sample] });
    }
  }
  return clusters;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The whole minutes that at least one interval covers. */
export function countMinutes(intervals: readonly Interval[]): number {
  const durationsMs = clusterSamples(intervals).map(({ startMs, endMs }) => endMs - startMs);
  return Math.floor(sumValues(durationsMs) / MINUTE_MS);
}

function getHighestSourceTotal(samples: readonly StepSample[]): number {
  const totals = new Map<string, number>();
  for (const { sourceId, count } of samples) {
    totals.set(sourceId, (totals.get(sourceId) ?? 0) + count);
  }
  return Math.max(...totals.values());
}

/** Where samples overlap, only the source that counted the most steps is used. */
export function countSteps(samples: readonly StepSample[]): number {
  const counts = clusterSamples(samples).map((cluster) => getHighestSourceTotal(cluster.samples));
  return Math.round(sumValues(counts));
}

/** Nights and naps, each from falling asleep to the last waking, in chronological order. */
export function listSleepSessions(sleep: readonly Interval[]): Cluster<Interval>[] {
  return clusterSamples(sleep, MAX_SLEEP_GAP_MS);
}
