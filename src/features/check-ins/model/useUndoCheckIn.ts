import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { undoCheckIn } from './undoCheckIn';

/** The returned function queues the undo on offer in `pact`, or returns false if it has expired. */
export function useUndoCheckIn(pact: Pact): () => boolean {
  const { clock, photos } = useAdapters();
  const userId = useUserId();

  return () => {
    const now = clock.getNow();
    const offer = getUndoOffer(pact, now);
    if (!offer || userId === null) return false;
    const { roundId, day } = offer;
    const checkIn = { id: offer.checkIn.id, pactId: pact.id, roundId, userId, date: day.date };
    const entry = { checkIn, undoneAt: now.toISOString(), pactTitle: pact.terms.title };
    undoCheckIn(entry, photos).catch(() => showToast(t('undo.saveFailed'), 'error'));
    return true;
  };
}
