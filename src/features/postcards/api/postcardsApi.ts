import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchAlbum(): Promise<Schemas['Album']> {
  return callApi('get', '/me/pet/postcards', {});
}

export function markPostcardSeen(postcardId: string): Promise<Schemas['PetSummary']> {
  return callApi('post', '/me/pet/postcards/{postcardId}/seen', { path: { postcardId } });
}
