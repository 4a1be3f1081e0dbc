import type { Pact } from '@/shared/api/types';

export function hasWeighedIn({ round }: Pact): boolean {
  return round?.days.some((day) => day.checkIn !== null) ?? false;
}
