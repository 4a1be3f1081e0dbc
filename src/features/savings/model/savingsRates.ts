import { createPactEntryStore } from '@/shared/storage/createPactEntryStore';

/** The currency is stored with the amount, so that a change of region does not relabel it. */
export type SavingsRate = { amountPerDay: number; currencyCode: string | null };

export const savingsRateStore = createPactEntryStore<SavingsRate>('savingsRates');
