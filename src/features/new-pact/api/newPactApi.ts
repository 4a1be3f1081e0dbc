import { callApi } from '@/shared/api/callApi';
import type { Pact, Schemas, Terms } from '@/shared/api/types';

export function createPact(id: string, terms: Terms): Promise<Pact> {
  return callApi('post', '/pacts', { body: { id, terms } });
}

export async function fetchHolidayRegions(): Promise<Schemas['HolidayRegion'][]> {
  const { regions } = await callApi('get', '/holiday-regions', {});
  return regions;
}
