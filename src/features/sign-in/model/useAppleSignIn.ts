import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSignIn } from '@/features/session/model/useSignIn';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { showErrorToast } from '@/shared/ui/toast';

import { verifyAppleCredential } from '../api/signInApi';

type AppleSignInState = { isAvailable: boolean; isPending: boolean; startSignIn: () => void };

export function useAppleSignIn(): AppleSignInState {
  const { appleSignIn, locale } = useAdapters();
  const signIn = useSignIn();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    appleSignIn.isAvailable().then(setIsAvailable, showErrorToast);
  }, [appleSignIn]);

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const credential = await appleSignIn.requestCredential();
      if (credential === null) return;
      await signIn(await verifyAppleCredential({ ...credential, timeZone: locale.getTimeZone() }));
    },
  });

  return { isAvailable, isPending, startSignIn: () => mutate() };
}
