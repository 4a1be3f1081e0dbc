import { callApi } from '@/shared/api/callApi';
import type { User } from '@/shared/api/types';

export function postReceipt(receipt: string): Promise<User> {
  return callApi('post', '/me/purchases', { body: { receipt } });
}
