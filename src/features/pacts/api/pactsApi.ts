import { callApi } from '@/shared/api/callApi';
import type { Home, Pact, PactDetail } from '@/shared/api/types';

export function fetchHome(): Promise<Home> {
  return callApi('get', '/home', {});
}

export async function fetchPacts(): Promise<Pact[]> {
  const { pacts } = await callApi('get', '/pacts', {});
  return pacts;
}

export function fetchPactDetail(pactId: string): Promise<PactDetail> {
  return callApi('get', '/pacts/{pactId}', { path: { pactId } });
}

export function cancelJoinRequest(pactId: string): Promise<void> {
  return callApi('delete', '/pacts/{pactId}/join', { path: { pactId } });
}
