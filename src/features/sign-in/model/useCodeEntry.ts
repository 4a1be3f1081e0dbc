import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSignIn } from '@/features/session/model/useSignIn';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { isRefusal } from '@/shared/api/ApiError';
import { LIMITS } from '@/shared/api/limits.gen';

import { verifySignInCode } from '../api/signInApi';
import { parseCodeInput } from './parseCodeInput';

type CodeEntry = {
  code: string;
  error: Error | null;
  isVerifying: boolean;
  changeText: (text: string) => void;
  submitCode: () => void;
};

/** Holds the typed code, and signs in as `email` once the code is complete. */
export function useCodeEntry(email: string): CodeEntry {
  const { locale } = useAdapters();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      signIn(await verifySignInCode({ email, code: completeCode, timeZone: locale.getTimeZone() })),
    meta: { showsOwnError: true },
    // After a connection failure the digits may still be right, so they stay for a retry.
    onError: (error) => {
      if (isRefusal(error)) setCode('');
    },
  });
  // The screen stays for a moment after a success, while the account's data loads.
  const isVerifying = verification.isPending || verification.isSuccess;

  function changeText(text: string): void {
    const nextCode = parseCodeInput(code, text);
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === LIMITS.signInCodeLength) verification.mutate(nextCode);
    else verification.reset();
  }

  return {
    code,
    error: verification.error,
    isVerifying,
    changeText,
    submitCode: () => verification.mutate(code),
  };
}
