// The contract between the browser preview and the Playwright harness, which also imports this file.
import type { PurchaseResult } from '@/shared/adapters/Billing';
import type { LocalNotification } from '@/shared/adapters/PushGateway';

export const STORAGE_KEYS = {
  /** Overrides the API address. */
  apiUrl: 'dev.apiUrl',
  clockOffsetMs: 'dev.clockOffsetMs',
  /** 'true' hides the dev menu's handle. */
  isMenuHidden: 'dev.isMenuHidden',
  /** 'true' makes the network adapter report offline. It is read on NETWORK_CHANGE_EVENT. */
  isOffline: 'dev.isOffline',
  /** The answer to a permission prompt, 'granted' unless it is 'denied'. */
  promptAnswer: 'dev.promptAnswer',
  /** A JSON array of StoredNotification. */
  notifications: 'dev.notifications',
  /** The JSON target of a tapped notification. It is read at launch and on NOTIFICATION_TAP_EVENT. */
  tappedTarget: 'dev.tappedTarget',
  /** The PurchaseOutcome of the fake store, 'success' when unset. */
  purchaseOutcome: 'dev.purchaseOutcome',
  /** The JSON Entitlement that the fake store holds. */
  entitlement: 'dev.entitlement',
  pendingPlanId: 'dev.pendingPlanId',
  /** How long the fake store takes to list its plans. */
  plansDelayMs: 'dev.plansDelayMs',
  /** JSON HealthSamples, which replace the generated ones. */
  healthSamples: 'dev.healthSamples',
  /** 'true' makes every read of health data fail. */
  isHealthFailing: 'dev.isHealthFailing',
  /** The JSON array of WidgetEntry that a phone's widget would follow. */
  widgetTimeline: 'dev.widgetTimeline',
} as const;

export type PurchaseOutcome = PurchaseResult['outcome'];

/** Each key holds a PermissionStatus. That of 'health' holds any HealthPermission. */
export const PERMISSION_STORAGE_PREFIX = 'dev.permission.';

export type PermissionName = 'push' | 'exactAlarms' | 'camera' | 'health';

export const PHOTO_STORAGE_PREFIX = 'dev.photo.';

/** A reminder has `fireAt`, as an ISO string. */
export type StoredNotification = LocalNotification & { fireAt?: string };

export const NOTIFICATION_TAP_EVENT = 'dev:notification-tap';

export const SECURE_STORAGE_PREFIX = 'dev.secure.';

export const NETWORK_CHANGE_EVENT = 'dev:network-change';

/** A window CustomEvent whose `detail` is the server clock's new offset in milliseconds. */
export const CLOCK_OFFSET_EVENT = 'dev:clock-offset';

export type DeviceCall = { name: string; args: unknown[] };

declare global {
  var deviceCalls: DeviceCall[] | undefined;
  var runBackgroundTask: () => Promise<void>;
}

/** Records a call that has no visible effect in a browser, such as a haptic. */
export function recordDeviceCall(name: string, ...args: unknown[]): void {
  (globalThis.deviceCalls ??= []).push({ name, args });
}
