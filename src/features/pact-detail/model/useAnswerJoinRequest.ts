import { useMutation, useMutationState } from '@tanstack/react-query';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { answerJoinRequest } from '../api/pactDetailApi';
import type { JoinAnswer } from './applyJoinAnswer';

const MUTATION_KEY = ['join-answer'];

/** The answers in flight. Screens draw them over the cached detail, so a failure needs no undo. */
export function usePendingJoinAnswers(): JoinAnswer[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as JoinAnswer,
  });
}

/** The mutation stays pending until the refetch has removed the answered request. */
export function useAnswerJoinRequest(): (joinAnswer: JoinAnswer) => void {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ request, answer }: JoinAnswer) =>
      answerJoinRequest(request.pactId, request.person.id, answer),
    onSuccess: (_result, { request, answer }) => {
      const key = answer === 'approve' ? 'approved' : 'denied';
      showToast(t(`pactDetail.requests.${key}`, { name: request.person.displayName }));
      return invalidatePact(request.pactId);
    },
    onError: (_error, { request }) => void invalidatePact(request.pactId),
  }).mutate;
}
