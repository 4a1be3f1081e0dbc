import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { CheckInDetails } from '@/features/pact-types/PactTypeDefinition';
import { isInsideWindow } from '@/features/pacts/model/dayState';
import { queuePhoto } from '@/features/photos/model/queuedPhotos';
import type { PhotoDraftState } from '@/features/photos/model/usePhotoDraft';
import { useUserId } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Day, Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { enqueueCheckIn } from './checkInQueue';

type Submission = {
  isSubmitted: boolean;
  submitCheckIn: (day: Day, seal: string, details: CheckInDetails) => void;
};

/** Queues one check-in for `pact`, with `photo`. Its time is that of the tap, unless `details` has one. */
export function useSubmitCheckIn(pact: Pact, photo: PhotoDraftState): Submission {
  const { clock, photos } = useAdapters();
  const userId = useUserId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // State is too late for a second tap within the same frame.
  const isSubmittedRef = useRef(false);

  function submitCheckIn(day: Day, seal: string, details: CheckInDetails): void {
    if (isSubmittedRef.current || userId === null) return;
    if (photo.status === 'picking') {
      showToast(t('photos.stillPreparing'), 'error');
      return;
    }
    const checkedInAt = details.checkedInAt ?? clock.getNow().toISOString();
    if (!pact.round || !isInsideWindow(day, new Date(checkedInAt))) {
      showToast(t('checkIns.windowClosed'), 'error');
      return;
    }
    isSubmittedRef.current = true;
    setIsSubmitted(true);
    enqueueCheckIn({
      pactId: pact.id,
      pactTitle: pact.terms.title,
      request: {
        id: randomUUID(),
        roundId: pact.round.id,
        date: day.date,
        seal,
        ...details,
        checkedInAt,
        ...(photo.status === 'picked' && { photoId: queuePhoto(photos, userId, photo.uri) }),
      },
    }).catch(() => showToast(t('checkIns.saveFailed'), 'error'));
  }

  return { isSubmitted, submitCheckIn };
}
