import type { ReactNode } from 'react';

import { CheckInSheetHost } from '@/features/check-ins/ui/CheckInSheetHost';
import { usePendingInvite } from '@/features/invites/model/pendingInvite';
import { useNotificationTaps } from '@/features/local-notifications/model/useNotificationTaps';
import { useTemporaryFileCleanup } from '@/features/my-data/model/useTemporaryFileCleanup';
import { PushPermissionPrompt } from '@/features/reminders/ui/PushPermissionPrompt';

import { BackgroundSync } from './BackgroundSync';
import { ProSync } from './ProSync';
import { StackLayout } from './StackLayout';

export function SignedInLayout(): ReactNode {
  usePendingInvite();
  useNotificationTaps();
  useTemporaryFileCleanup();
  return (
    <>
      <StackLayout />
      <BackgroundSync />
      <ProSync />
      <CheckInSheetHost />
      <PushPermissionPrompt />
    </>
  );
}
