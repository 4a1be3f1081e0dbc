import { router } from 'expo-router';

import { markItemRead } from '@/features/notifications/api/inboxApi';
import { inboxQuery } from '@/features/notifications/model/inboxQuery';
import { closeCheckInSheet, openCheckInSheet } from '@/features/pacts/model/checkInSheetStore';
import { homeQuery } from '@/features/pacts/model/pactQueries';
import type { NotificationTarget } from '@/shared/adapters/PushGateway';
import { queryClient } from '@/shared/api/queryClient';

async function markTappedItemRead(itemId: string): Promise<void> {
  await markItemRead(itemId);
  const queryKeys = [inboxQuery.queryKey, homeQuery.queryKey];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function openNotificationTarget(target: NotificationTarget): void {
  if (target.type === 'checkIn') {
    openCheckInSheet(target.pactId);
    return;
  }
  closeCheckInSheet();
  router.push(target.href);
  if (target.inboxItemId === undefined) return;
  markTappedItemRead(target.inboxItemId).catch((error: unknown) => {
    console.warn(`Inbox item ${target.inboxItemId} stays unread.`, error);
  });
}
