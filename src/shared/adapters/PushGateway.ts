import type { Href } from 'expo-router';

import type { PermissionStatus } from './PermissionStatus';

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { type: 'checkIn'; pactId: string }
  | { type: 'route'; href: Extract<Href, string>; inboxItemId?: string };

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type LocalReminder = LocalNotification & {
  fireAt: Date;
  /** True when the deadline follows within minutes. It then breaks through an iPhone's Focus. */
  isTimeSensitive: boolean;
};

/** Notifications that the device raises itself. There is no push vendor. */
export type PushGateway = {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Prepares delivery to the recipient that `token` identifies, which is the user's id. */
  register: (token: string) => Promise<void>;
  /** Replaces a pending reminder with the same id. */
  schedule: (reminder: LocalReminder) => Promise<void>;
  /** Shows `notification` at once. */
  present: (notification: LocalNotification) => Promise<void>;
  /** The ids of the notifications that are pending or still in the notification centre. */
  listIds: () => Promise<string[]>;
  /** Removes a notification, pending or delivered. */
  cancel: (id: string) => Promise<void>;
  /**
   * Calls `listener` once for each tap on a notification of the registered recipient, including the
   * tap that started the app. Returns the unsubscribe function.
   */
  onReceive: (listener: (target: NotificationTarget) => void) => () => void;
};
