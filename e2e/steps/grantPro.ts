import type { TestUser } from '../support/scenarios';

/** Redeems a yearly receipt through the API. An open app sees it when it next starts. */
export async function grantPro({ server, api }: TestUser): Promise<void> {
  const purchase = await server.api.post<object>('/dev/receipts', { planId: 'yearly' });
  await api.post('/me/purchases', purchase);
}
