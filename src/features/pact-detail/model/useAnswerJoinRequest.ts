import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { answerJoinRequest, type RequestAnswer } from '../api/pactDetailApi';

/** The mutation stays pending until the refetch has removed the answered request. */
export function useAnswerJoinRequest({
  pactId,
  person,
}: Schemas['JoinRequest']): UseMutationResult<void, Error, RequestAnswer> {
  return useMutation({
    mutationFn: (answer: RequestAnswer) => answerJoinRequest(pactId, person.id, answer),
    onSuccess: (_result, answer) => {
      const key = answer === 'approve' ? 'approved' : 'denied';
      showToast(t(`pactDetail.requests.${key}`, { name: person.displayName }));
      return invalidatePact(pactId);
    },
    onError: () => void invalidatePact(pactId),
  });
}
