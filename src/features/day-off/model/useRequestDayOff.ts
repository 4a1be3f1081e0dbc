import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { getPollHref } from '@/features/polls/model/poll';
import { cacheOpenedPoll } from '@/features/polls/model/pollQuery';
import type { Schemas } from '@/shared/api/types';
import { clearDraft } from '@/shared/storage/drafts';

import { createDayOffRequest } from '../api/dayOffApi';

export type DayOffInput = Omit<Schemas['CreateDayOffRequest'], 'id'>;

export function getDayOffDraftKey(roundId: string): string {
  return `day-off/${roundId}`;
}

/** Attempts for the same dates send one id, so a retry after a lost response returns the same request. */
export function useRequestDayOff(
  pactId: string,
): UseMutationResult<Schemas['DayOffRequest'], Error, DayOffInput> {
  const [idsByDates] = useState(() => new Map<string, string>());

  function getRequestId(dates: readonly string[]): string {
    const id = idsByDates.get(dates.join()) ?? randomUUID();
    idsByDates.set(dates.join(), id);
    return id;
  }

  return useMutation({
    mutationFn: (input: DayOffInput) =>
      createDayOffRequest({ id: getRequestId(input.dates), ...input }),
    onSuccess: (request) => {
      clearDraft(getDayOffDraftKey(request.roundId));
      cacheOpenedPoll(request);
      router.replace(getPollHref(request));
    },
    onSettled: () => void invalidatePact(pactId),
  });
}
