export type KeptCounts = { keptCount: number; dueCount: number };

/** A whole percentage, which is 0 when nothing was due. */
export function getKeptPercent({ keptCount, dueCount }: KeptCounts): number {
  return Math.round((keptCount / Math.max(1, dueCount)) * 100);
}
