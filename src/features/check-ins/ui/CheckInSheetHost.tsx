import { useEffect, type ReactNode } from 'react';

import { closeCheckInSheet, useCheckInSheetStore } from '@/features/pacts/model/checkInSheetStore';

import { useHomePact } from '../model/useQueuedViews';
import { CheckInSheet } from './CheckInSheet';
import { UndoSheet } from './UndoSheet';

export function CheckInSheetHost(): ReactNode {
  const { pactId, isUndoing } = useCheckInSheetStore();
  const pact = useHomePact(pactId);

  // A sheet that is open at sign-out must not reopen for the next account.
  useEffect(() => closeCheckInSheet, []);

  const PactSheet = isUndoing ? UndoSheet : CheckInSheet;
  return pact && <PactSheet key={pact.id} pact={pact} onClose={closeCheckInSheet} />;
}
