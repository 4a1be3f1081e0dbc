import { callApi } from '@/shared/api/callApi';
import { httpClient } from '@/shared/api/httpClient';
import type { Schemas, User } from '@/shared/api/types';

export function fetchCurrentUser(): Promise<User> {
  return callApi('get', '/me', {});
}

export function updateCurrentUser(body: Schemas['UpdateUserRequest']): Promise<User> {
  return callApi('patch', '/me', { body });
}

export async function deleteCurrentUser(): Promise<void> {
  // Another request can get a 401 and end the session first. Its own signal keeps this one alive.
  await httpClient.delete('/me', { signal: new AbortController().signal });
}

export function fetchAccountStatus(userId: string): Promise<Schemas['AccountStatus']> {
  return callApi('get', '/accounts/{userId}/status', { path: { userId } });
}

export async function revokeSession(): Promise<void> {
  // Its own signal exempts this request from the abort that ending the session triggers.
  await httpClient.post('/auth/sign-out', undefined, { signal: new AbortController().signal });
}
