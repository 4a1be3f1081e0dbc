import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchServerData(): Promise<Schemas['AccountExport']> {
  return callApi('get', '/me/export', {});
}
