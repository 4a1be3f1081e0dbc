import { useState } from 'react';

import { useSentCheers } from '@/features/cheers/model/useSendCheer';
import type { Cheer } from '@/shared/api/types';

/** The viewer's cheers since the screen opened, those in flight included. */
export function useSentReplies(): Cheer[] {
  const cheers = useSentCheers();
  const [earlierIds] = useState(() => cheers.map(({ id }) => id));
  return cheers.filter(({ id }) => !earlierIds.includes(id));
}
