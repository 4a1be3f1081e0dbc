import type { Cheer } from '@/shared/api/types';

export const APPLAUSE_SEAL = '👏';

/** True for a one-tap cheer. Applause is counted, and any other cheer is shown in full. */
export function isApplause({ seal, text }: Cheer): boolean {
  return seal === APPLAUSE_SEAL && text === '';
}

/** One entry per person, however many times they applauded. */
export function getApplauders(cheers: readonly Cheer[]): Cheer['from'][] {
  return [...new Map(cheers.filter(isApplause).map(({ from }) => [from.id, from])).values()];
}
