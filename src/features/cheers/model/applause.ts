import type { Cheer } from '@/shared/api/types';

/** The seal of a one-tap cheer. */
export const APPLAUSE_SEAL = '👏';

const MAX_SHOWN_SEAL_COUNT = 3;

/** True for a cheer without words. Applause is counted, and any other cheer is shown in full. */
export function isApplause({ text }: Cheer): boolean {
  return text === '';
}

/** Counts each person once, however many times they applauded. `text` reads like "👏🔥 3". */
export function summarizeApplause(cheers: readonly Cheer[]): {
  applauders: Cheer['from'][];
  text: string;
} {
  const applause = cheers.filter(isApplause);
  const applauders = [...new Map(applause.map(({ from }) => [from.id, from])).values()];
  const seals = [...new Set(applause.map(({ seal }) => seal))].slice(0, MAX_SHOWN_SEAL_COUNT);
  const text = applause.length > 0 ? `${seals.join('')} ${applauders.length}` : APPLAUSE_SEAL;
  return { applauders, text };
}
