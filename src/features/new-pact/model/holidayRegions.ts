import { queryOptions } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';

import { fetchHolidayRegions } from '../api/newPactApi';

export type HolidayRegion = Schemas['HolidayRegion'];

export const holidayRegionsQuery = queryOptions({
  queryKey: ['holiday-regions'],
  queryFn: fetchHolidayRegions,
});

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Matches a whole code or part of a name, ignoring case and accents. A code match sorts first. */
export function searchRegions(
  regions: readonly HolidayRegion[],
  searchText: string,
): HolidayRegion[] {
  const term = normalizeText(searchText);
  const codeMatches = regions.filter(({ code }) => code.toLowerCase() === term);
  const nameMatches = regions.filter(({ name }) => normalizeText(name).includes(term));
  return [...new Set([...codeMatches, ...nameMatches])];
}
