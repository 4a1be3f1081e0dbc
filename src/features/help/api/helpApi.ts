import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type HelpRequest = Schemas['HelpRequest'];
export type HelpReply = Schemas['HelpReply'];

export function createHelpRequest({ id, pact }: HelpRequest): Promise<HelpRequest> {
  return callApi('post', '/pacts/{pactId}/help-requests', {
    path: { pactId: pact.id },
    body: { id },
  });
}

export function fetchHelpRequest(helpRequestId: string): Promise<HelpRequest> {
  return callApi('get', '/help-requests/{helpRequestId}', { path: { helpRequestId } });
}

export async function fetchHelpRequests(pactId: string): Promise<HelpRequest[]> {
  const { requests } = await callApi('get', '/pacts/{pactId}/help-requests', { path: { pactId } });
  return requests;
}

export function createHelpReply({ id, helpRequestId, seal, text }: HelpReply): Promise<HelpReply> {
  return callApi('post', '/help-requests/{helpRequestId}/replies', {
    path: { helpRequestId },
    body: { id, seal, text },
  });
}
