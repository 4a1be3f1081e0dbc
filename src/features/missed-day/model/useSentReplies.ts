import { useState } from 'react';

import { usePendingCheers } from '@/features/cheers/model/useSendCheer';
import { useUserId } from '@/features/session/model/sessionStore';
import { useSocketEvent } from '@/shared/api/socketEvents';
import type { Cheer } from '@/shared/api/types';

/** The viewer's cheers since the screen opened, those in flight included. */
export function useSentReplies(): Cheer[] {
  const userId = useUserId();
  const pendingCheers = usePendingCheers();
  const [deliveredCheers, setDeliveredCheers] = useState<Cheer[]>([]);
  useSocketEvent('cheer:new', (cheer) => {
    if (cheer.from.id === userId) setDeliveredCheers((cheers) => [...cheers, cheer]);
  });
  const cheers = [...deliveredCheers, ...pendingCheers];
  return [...new Map(cheers.map((cheer) => [cheer.id, cheer])).values()];
}
