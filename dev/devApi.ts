import { create } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Person, Schemas } from '@/shared/api/types';

import { STORAGE_KEYS } from './browser/controls';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '4000';

type ClockState = { offsetMs: number };
type DemoAccount = Omit<Person, 'id'> & { email: string; description: string };

/** The dev server runs on the machine that served the bundle. */
function findApiUrl(): string {
  if (Platform.OS === 'web') {
    return localStorage.getItem(STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:${API_PORT}`;
  }
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('expoConfig.hostUri is unset. Open the app from `npm run dev`.');
  return `http://${new URL(`http://${metroHost}`).hostname}:${API_PORT}`;
}

export const devApiUrl = findApiUrl();

const client = create({ baseURL: `${devApiUrl}/dev` });

export async function fetchClockOffset(): Promise<number> {
  return (await client.get<ClockState>('/clock')).data.offsetMs;
}

/** Resolves to the new offset. */
export async function advanceServerClock(advanceMs: number): Promise<number> {
  return (await client.post<ClockState>('/clock', { advanceMs })).data.offsetMs;
}

export async function fetchDemoAccounts(): Promise<DemoAccount[]> {
  return (await client.get<{ accounts: DemoAccount[] }>('/accounts')).data.accounts;
}

export async function createDemoSession(
  email: string,
  timeZone: string,
): Promise<Schemas['Session']> {
  return (await client.post<Schemas['Session']>('/sign-in', { email, timeZone })).data;
}

export async function createAppleToken(nonceHash: string): Promise<string> {
  const response = await client.post<{ identityToken: string }>('/apple-token', { nonceHash });
  return response.data.identityToken;
}

export async function createReceipt(planId: Schemas['PlanId']): Promise<string> {
  return (await client.post<{ receipt: string }>('/receipts', { planId })).data.receipt;
}
