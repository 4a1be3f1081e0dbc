import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationContentInput,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type {
  LocalNotification,
  NotificationTarget,
  PushGateway,
} from '@/shared/adapters/PushGateway';
import { t } from '@/shared/i18n/i18n';

import { clock } from './clock';

type NotificationData = { recipient: string | null; target: NotificationTarget };

/** Android lets the user silence each channel separately. iOS ignores them. */
const CHANNEL_IDS = ['reminders', 'activity'] as const;

let recipient: string | null = null;

// Without a handler, a notification that fires while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function addNotification(
  { id, title, body, target }: LocalNotification,
  trigger: NotificationTriggerInput,
  interruptionLevel: NotificationContentInput['interruptionLevel'] = 'active',
): Promise<void> {
  const data: NotificationData = { recipient, target };
  const content = { title, body, data, sound: true, interruptionLevel };
  await scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const push: PushGateway = {
  async getPermission() {
    // Android 13 and later report the status `denied` before the first prompt.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  requestPermission: async () => ((await requestPermissionsAsync()).granted ? 'granted' : 'denied'),
  async register(token) {
    recipient = token;
    for (const channelId of CHANNEL_IDS) {
      await setNotificationChannelAsync(channelId, {
        name: t(`reminders.channels.${channelId}`),
        importance: AndroidImportance.HIGH,
      });
    }
  },
  async schedule(reminder) {
    // iOS rejects an instant in the past, and a reminder can become due after it was planned.
    if (reminder.fireAt <= clock.getNow()) return;
    await addNotification(
      reminder,
      { type: SchedulableTriggerInputTypes.DATE, date: reminder.fireAt, channelId: 'reminders' },
      reminder.isTimeSensitive ? 'timeSensitive' : 'active',
    );
  },
  present: (notification) => addNotification(notification, { channelId: 'activity' }),
  async listIds() {
    const pending = await getAllScheduledNotificationsAsync();
    const delivered = (await getPresentedNotificationsAsync()).map(({ request }) => request);
    return [...pending, ...delivered].map(({ identifier }) => identifier);
  },
  async cancel(id) {
    await cancelScheduledNotificationAsync(id);
    await dismissNotificationAsync(id);
  },
  onReceive(listener) {
    function handleResponse({ notification }: NotificationResponse): void {
      // The library keeps the last response, which the next subscriber would receive again.
      clearLastNotificationResponse();
      const data = notification.request.content.data as NotificationData | undefined;
      if (data?.recipient === recipient) listener(data.target);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
