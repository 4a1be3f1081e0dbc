import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type Treat = Schemas['Treat'];
export type TreatPage = Pick<Schemas['TreatPage'], 'items' | 'nextCursor'>;
export type TreatMark = { treatId: string; doneAt: string | null };

export function fetchTreatPage(status: 'open' | 'done', cursor?: string): Promise<TreatPage> {
  return callApi('get', '/me/treats', { query: { status, cursor } });
}

export function saveTreatMark({ treatId, doneAt }: TreatMark): Promise<Treat> {
  return callApi(doneAt ? 'put' : 'delete', '/treats/{treatId}/done', { path: { treatId } });
}
