import { sendQueuedCheckIns } from '@/features/check-ins/model/sendQueuedCheckIns';
import { announceInboxItems } from '@/features/local-notifications/model/announceInboxItems';
import { moodStore } from '@/features/mood/model/moodStore';
import { fetchHome } from '@/features/pacts/api/pactsApi';
import { homeQuery } from '@/features/pacts/model/pactQueries';
import { planReminders } from '@/features/reminders/model/planReminders';
import { reminderSettingsStore } from '@/features/reminders/model/reminderSettings';
import { clearNotifications, syncReminders } from '@/features/reminders/model/syncReminders';
import { restoreSession, useSessionStore } from '@/features/session/model/sessionStore';
import { updateWidget } from '@/features/widget/model/updateWidget';
import type { Adapters } from '@/shared/adapters/Adapters';
import { httpClient } from '@/shared/api/httpClient';
import { restoreQueryCache, saveQueryCache } from '@/shared/api/persistQueryCache';
import { queryClient } from '@/shared/api/queryClient';

import { userStores } from './userStores';

function getUserId(): string | undefined {
  return useSessionStore.getState().session?.userId;
}

/** Does what the root layout does at launch, for a process that has no UI. */
async function restoreWithoutUi({ apiUrl, secureStorage }: Adapters): Promise<void> {
  httpClient.defaults.baseURL = apiUrl;
  await restoreSession(secureStorage);
  const userId = getUserId();
  if (userId === undefined) return;
  await Promise.all(userStores.map((store) => store.loadUser(userId)));
  await restoreQueryCache(userId);
}

async function syncUser({ clock, photos, push }: Adapters, userId: string): Promise<void> {
  await sendQueuedCheckIns(photos);
  // A round that started or ended while the app was closed changes the reminders and the widget.
  const home = await fetchHome();
  queryClient.setQueryData(homeQuery.queryKey, home);
  if ((await push.getPermission()) !== 'granted') return;
  await push.register(userId);
  await announceInboxItems(push);
  const input = {
    pacts: home.pacts,
    settings: reminderSettingsStore.getValue(),
    moodEntries: moodStore.getValue(),
  };
  await syncReminders(push, planReminders(input, clock.getNow()));
}

/** Sends the queue, announces inbox items and updates reminders and widget, with or without a UI. */
export async function runBackgroundTask(adapters: Adapters): Promise<void> {
  // Restoring again would abort a running app's requests and replace its state in memory.
  if (!useSessionStore.getState().isRestored) await restoreWithoutUi(adapters);
  const { session } = useSessionStore.getState();
  if (!session?.isOnboarded) return;
  try {
    await syncUser(adapters, session.userId);
  } finally {
    if (getUserId() === session.userId) {
      // A sent check-in has left the queue, so an offline launch needs it in the saved cache.
      await Promise.all([
        saveQueryCache(session.userId),
        updateWidget(adapters.widget, session.userId, adapters.clock.getNow()),
      ]);
    } else {
      // The session ended during the run, and there may be no UI to clean up after it.
      queryClient.clear();
      await Promise.all([clearNotifications(adapters.push), adapters.widget.clear()]);
    }
  }
}
