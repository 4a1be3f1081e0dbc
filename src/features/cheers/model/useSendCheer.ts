import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { cacheCheer } from '@/features/feed/model/feedQuery';
import { useViewer } from '@/features/session/model/useViewer';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import type { Cheer } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { saveDraft } from '@/shared/storage/drafts';
import { showToast } from '@/shared/ui/toast';

import { createCheer } from '../api/cheersApi';
import { isApplause } from './applause';
import { getCheerDraftKey, type CheerDraft } from './cheerDrafts';
import type { CheerTarget } from './cheerTarget';

const MUTATION_KEY = ['cheer'];

/** The cheers in flight. Screens draw them over the cached ones, so a failure needs no undo. */
export function usePendingCheers(): Cheer[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as Cheer,
  });
}

/** The cheers in flight and those that were accepted in the last few minutes. */
export function useSentCheers(): Cheer[] {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, predicate: ({ state }) => state.status !== 'error' },
    select: (mutation) => mutation.state.variables as Cheer,
  });
}

export function useSendCheer(): (target: CheerTarget, draft: CheerDraft) => void {
  const { clock, haptics } = useAdapters();
  const viewer = useViewer();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createCheer,
    meta: { showsOwnError: true },
    onSuccess: cacheCheer,
    onError: (error, cheer) => {
      const { id, seal, text } = cheer;
      const draft: CheerDraft = { seal, text, failedCheer: { id, seal, text } };
      if (!isApplause(cheer)) saveDraft(getCheerDraftKey(cheer), draft);
      showToast(t('feed.cheers.failed', { reason: getErrorMessage(error) }), 'error');
    },
  });

  return ({ targetName, ...target }, { seal, text: typedText, failedCheer }) => {
    if (!viewer) throw new Error('A cheer requires an onboarded user.');
    const text = typedText.trim();
    const isResend = failedCheer?.seal === seal && failedCheer.text === text;
    const id = isResend ? failedCheer.id : randomUUID();
    haptics.playEffect('selection');
    // A message on a miss has no row in the feed to confirm it.
    if (target.checkInId === null) showToast(t('feed.miss.sent'));
    mutate({ ...target, id, seal, text, from: viewer, createdAt: clock.getNow().toISOString() });
  };
}
