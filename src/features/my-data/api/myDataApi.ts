import { callApi } from '@/shared/api/callApi';

export function fetchServerData(): Promise<unknown> {
  return callApi('get', '/me/export', {});
}
