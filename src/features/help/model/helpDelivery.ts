import { useMutation, useMutationState, type MutationStatus } from '@tanstack/react-query';

import { createHelpRequest, type HelpRequest } from '../api/helpApi';
import { cacheHelpRequest } from './helpQueries';

/** One attempt to send the viewer's request. `request` is the provisional copy. */
export type HelpDelivery = { request: HelpRequest; status: MutationStatus; error: Error | null };

const MUTATION_KEY = ['help-request'];

/** The request carries its own id, so sending it again cannot alert the friends twice. */
export function useSendHelpRequest(): (request: HelpRequest) => void {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createHelpRequest,
    meta: { showsOwnError: true },
    onSuccess: cacheHelpRequest,
  }).mutate;
}

/** The attempts since the app started, newest first. */
export function useHelpDeliveries(): HelpDelivery[] {
  const deliveries = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: ({ state: { variables, status, error } }) => ({
      request: variables as HelpRequest,
      status,
      error,
    }),
  });
  return [...deliveries].reverse();
}
