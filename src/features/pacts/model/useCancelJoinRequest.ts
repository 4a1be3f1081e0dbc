import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { cancelJoinRequest } from '../api/pactsApi';
import { invalidatePact } from './pactQueries';

export function useCancelJoinRequest(pactId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => cancelJoinRequest(pactId),
    onSuccess: () => showToast(t('pacts.requestCancelled')),
    onSettled: () => invalidatePact(pactId),
  });
}
