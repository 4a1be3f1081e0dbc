import { callApi } from '@/shared/api/callApi';
import type { Pact, Schemas } from '@/shared/api/types';

export type Invite = Schemas['Invite'];

export function fetchInvite(code: string): Promise<Invite> {
  return callApi('get', '/invites/{code}', { path: { code } });
}

export function requestToJoin({ pactId, code }: Invite): Promise<Pact> {
  return callApi('post', '/pacts/{pactId}/join', { path: { pactId }, body: { code } });
}
