import type { ReactNode } from 'react';

import { CheckInSheetHost } from '@/features/check-ins/ui/CheckInSheetHost';

import { BackgroundSync } from './BackgroundSync';
import { StackLayout } from './StackLayout';

export function SignedInLayout(): ReactNode {
  return (
    <>
      <StackLayout />
      <BackgroundSync />
      <CheckInSheetHost />
    </>
  );
}
