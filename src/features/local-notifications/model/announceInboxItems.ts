import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchInboxPage } from '@/features/notifications/api/inboxApi';
import { describeInboxItem } from '@/features/notifications/model/describeInboxItem';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { LocalNotification, PushGateway } from '@/shared/adapters/PushGateway';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { createUserStore } from '@/shared/storage/createUserStore';
import { showErrorToast } from '@/shared/ui/toast';

/** Items created up to this epoch millisecond had a notification or were shown on the bell. */
export const announcedUntilStore = createUserStore('inbox-announced-until', 0);

function markAnnouncedUntil(instant: Date): Promise<void> {
  return announcedUntilStore.updateValue((timeMs) => Math.max(timeMs, instant.getTime()));
}

function toNotification(item: Schemas['InboxItem']): LocalNotification {
  const { title, body, href } = describeInboxItem(item);
  return {
    id: `inbox:${item.id}`,
    title,
    body: item.pact ? t('reminders.inboxBody', { pactTitle: item.pact.title, body }) : body,
    target: { type: 'route', href, inboxItemId: item.id },
  };
}

/** Raises one notification, oldest first, for each unread item that has had none. */
export async function announceInboxItems(push: PushGateway): Promise<void> {
  const { items } = await fetchInboxPage();
  const announcedUntilMs = announcedUntilStore.getValue();
  const newItems = items.filter(
    ({ isRead, createdAt }) => !isRead && Date.parse(createdAt) > announcedUntilMs,
  );
  const [newestItem] = newItems;
  if (!newestItem) return;
  // The mark comes first, so that an interrupted or overlapping run repeats nothing.
  await markAnnouncedUntil(new Date(newestItem.createdAt));
  for (const item of newItems.reverse()) await push.present(toNotification(item));
}

/** Marks what the bell has shown by the time the user leaves the app. */
export function useAnnouncedUntilUpdates(): void {
  const { clock } = useAdapters();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') markAnnouncedUntil(clock.getNow()).catch(showErrorToast);
    });
    return () => subscription.remove();
  }, [clock]);
}
