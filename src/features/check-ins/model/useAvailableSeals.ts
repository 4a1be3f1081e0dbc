import { usePetSummary } from '@/features/pet/model/petQueries';

const STARTER_SEALS = ['🐾', '💪', '🔥', '☀️', '🌱', '⭐'];

/** The newest gift comes first, so that it shows without scrolling. */
export function useAvailableSeals(): readonly string[] {
  const giftSeals = usePetSummary()?.seals ?? [];
  return [...giftSeals.slice(-1), ...STARTER_SEALS, ...giftSeals.slice(0, -1)];
}
