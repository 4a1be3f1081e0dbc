// The contract between the browser preview and the Playwright harness, which also imports this file.

export const STORAGE_KEYS = {
  /** Overrides the API address. */
  apiUrl: 'dev.apiUrl',
  clockOffsetMs: 'dev.clockOffsetMs',
  /** 'true' hides the dev menu's handle. */
  isMenuHidden: 'dev.isMenuHidden',
  /** 'true' makes the network adapter report offline. It is read on NETWORK_CHANGE_EVENT. */
  isOffline: 'dev.isOffline',
} as const;

export const SECURE_STORAGE_PREFIX = 'dev.secure.';

export const NETWORK_CHANGE_EVENT = 'dev:network-change';

/** A window CustomEvent whose `detail` is the server clock's new offset in milliseconds. */
export const CLOCK_OFFSET_EVENT = 'dev:clock-offset';

export type DeviceCall = { name: string; args: unknown[] };

declare global {
  var deviceCalls: DeviceCall[] | undefined;
}

/** Records a call that has no visible effect in a browser, such as a haptic. */
export function recordDeviceCall(name: string, ...args: unknown[]): void {
  (globalThis.deviceCalls ??= []).push({ name, args });
}
