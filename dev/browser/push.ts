import type { NotificationTarget, PushGateway } from '@/shared/adapters/PushGateway';

import {
  NOTIFICATION_TAP_EVENT,
  recordDeviceCall,
  STORAGE_KEYS,
  type StoredNotification,
} from './controls';
import { getPermission, requestPermission } from './permissions';

function readNotifications(): StoredNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEYS.notifications) ?? '[]');
}

function writeNotifications(notifications: StoredNotification[]): void {
  localStorage.setItem(STORAGE_KEYS.notifications, JSON.stringify(notifications));
}

function listOtherNotifications(id: string): StoredNotification[] {
  return readNotifications().filter((notification) => notification.id !== id);
}

/** Keeps notifications in localStorage, where the end-to-end harness reads and taps them. */
export const push: PushGateway = {
  getPermission: () => getPermission('push'),
  requestPermission: () => requestPermission('push'),
  register: async (token) => recordDeviceCall('registerPush', token),
  schedule: async (reminder) =>
    writeNotifications([
      ...listOtherNotifications(reminder.id),
      { ...reminder, fireAt: reminder.fireAt.toISOString() },
    ]),
  present: async (notification) => writeNotifications([...readNotifications(), notification]),
  listIds: async () => readNotifications().map(({ id }) => id),
  cancel: async (id) => writeNotifications(listOtherNotifications(id)),
  onReceive(listener) {
    function consumeTap(): void {
      const target = localStorage.getItem(STORAGE_KEYS.tappedTarget);
      if (target === null) return;
      localStorage.removeItem(STORAGE_KEYS.tappedTarget);
      listener(JSON.parse(target) as NotificationTarget);
    }
    consumeTap();
    window.addEventListener(NOTIFICATION_TAP_EVENT, consumeTap);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, consumeTap);
  },
};
