import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { LIMITS } from '@/shared/api/limits.gen';

import { requestSignInCode } from '../api/signInApi';

export type CodeRequest = { email: string; sentAtMs: number };

/** The last code request. It outlives the code screen, so going back keeps the countdown. */
const useCodeRequestStore = create<{ request: CodeRequest | null }>(() => ({ request: null }));

export function useCodeRequest(): CodeRequest | null {
  return useCodeRequestStore((state) => state.request);
}

export function clearCodeRequest(): void {
  useCodeRequestStore.setState({ request: null });
}

export function getSecondsUntilResend({ sentAtMs }: CodeRequest, now: Date): number {
  // `now` can be from the tick before the request.
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - sentAtMs) / 1000));
  return Math.max(0, LIMITS.signInResendSeconds - elapsedSeconds);
}

/** Sends a code to the given address. The caller shows the error. */
export function useSendCode(): UseMutationResult<void, Error, string> {
  const { clock } = useAdapters();
  return useMutation({
    mutationFn: requestSignInCode,
    meta: { showsOwnError: true },
    onSuccess: (_result, email) => {
      useCodeRequestStore.setState({ request: { email, sentAtMs: clock.getNow().getTime() } });
    },
  });
}
