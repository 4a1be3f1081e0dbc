import type { ReactNode } from 'react';

import { CheckInSheetHost } from '@/features/check-ins/ui/CheckInSheetHost';
import { usePendingInvite } from '@/features/invites/model/pendingInvite';

import { BackgroundSync } from './BackgroundSync';
import { StackLayout } from './StackLayout';

export function SignedInLayout(): ReactNode {
  usePendingInvite();
  return (
    <>
      <StackLayout />
      <BackgroundSync />
      <CheckInSheetHost />
    </>
  );
}
