export type KeptCounts = { keptCount: number; dueCount: number };

/** A whole percentage, which is 0 when nothing was due. A miss never rounds up to 100. */
export function getKeptPercent({ keptCount, dueCount }: KeptCounts): number {
  const percent = Math.round((keptCount / Math.max(1, dueCount)) * 100);
  return keptCount < dueCount ? Math.min(99, percent) : percent;
}
