import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useHomePact, usePactDetail } from '@/features/check-ins/model/useQueuedViews';
import { isRefusal } from '@/shared/api/ApiError';
import type { Pact, PactDetail } from '@/shared/api/types';

import { applyJoinAnswer } from './applyJoinAnswer';
import { usePendingJoinAnswers } from './useAnswerJoinRequest';

export type RoutePact = {
  query: UseQueryResult<PactDetail>;
  /** The query's data with the owner's answers in flight. Undefined when unavailable. */
  detail: PactDetail | undefined;
  /** From the detail, or from Home's cache until the detail has loaded. */
  pact: Pact | undefined;
  /** True when the server no longer shows the pact to the viewer, whatever is cached. */
  isUnavailable: boolean;
};

/** The pact that the route's `pactId` names. */
export function useRoutePact(): RoutePact {
  const { pactId } = useLocalSearchParams<{ pactId: string }>();
  const query = usePactDetail(pactId);
  const homePact = useHomePact(pactId);
  const pendingAnswers = usePendingJoinAnswers();
  // A refusal from an earlier visit can predate a new join request.
  const isUnavailable = query.isFetchedAfterMount && isRefusal(query.error);
  if (isUnavailable) return { query, isUnavailable, detail: undefined, pact: undefined };
  const detail = query.data && pendingAnswers.reduce(applyJoinAnswer, query.data);
  return { query, isUnavailable, detail, pact: detail?.pact ?? homePact };
}
