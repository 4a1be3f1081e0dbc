import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { HealthPermission } from '@/shared/adapters/HealthSource';
import { buildSecureStorageEntries } from '@test/storedSession';

import {
  NETWORK_CHANGE_EVENT,
  PERMISSION_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
  STORAGE_KEYS,
  type DeviceCall,
  type PermissionName,
} from '../../dev/browser/controls';
import { startApiProxy } from './apiProxy';
import { emulateFontScale } from './fontScale';
import { cacheMediaQueryResults } from './mediaQueries';
import type { TestUser } from './scenarios';
import { DEFAULT_TIME_ZONE, type ClockState, type TestServer } from './testServer';

/** The status bar and home indicator of a 390×844 iPhone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export type PhoneOptions = {
  /** Starts signed in as this user. Without it the app starts signed out. */
  user?: TestUser;
  /** The route that the app starts on, as from a link. */
  path?: string;
  /** Defaults to the user's zone, or to DEFAULT_TIME_ZONE when signed out. */
  timeZone?: string;
  viewport?: BrowserContextOptions['viewport'];
  /** Each defaults to 'granted'. */
  permissions?: Partial<Record<PermissionName, HealthPermission>>;
};

export type Phone = {
  page: Page;
  /** Cuts the API and the socket, and makes the network adapter report offline. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Starts the app again on `path` with its stored data. It works offline too. */
  restart(path?: string): Promise<void>;
  /** Returns the calls that the device fakes recorded since the app started. */
  getDeviceCalls(): Promise<DeviceCall[]>;
  close(): Promise<void>;
};

type PhoneEnvironment = {
  browser: Browser;
  server: TestServer;
  webUrl: string;
  onPageError(error: Error): void;
};

export async function launchPhone(
  { browser, server, webUrl, onPageError }: PhoneEnvironment,
  { user, path = '/', timeZone, viewport, permissions }: PhoneOptions,
): Promise<Phone> {
  const proxy = await startApiProxy(server.port);
  const { offsetMs } = await server.api.get<ClockState>('/dev/clock');
  const storedValues: Record<string, string> = {
    [STORAGE_KEYS.apiUrl]: proxy.url,
    [STORAGE_KEYS.clockOffsetMs]: String(offsetMs),
    [STORAGE_KEYS.isMenuHidden]: 'true',
  };
  for (const [key, value] of user ? buildSecureStorageEntries(user.session) : []) {
    storedValues[SECURE_STORAGE_PREFIX + key] = value;
  }
  for (const [name, status] of Object.entries({
    push: 'granted',
    camera: 'granted',
    health: 'granted',
    ...permissions,
  })) {
    storedValues[PERMISSION_STORAGE_PREFIX + name] = status;
  }
  const localStorageItems = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: webUrl,
    timezoneId: timeZone ?? user?.session.user.timeZone ?? DEFAULT_TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: webUrl, localStorage: localStorageItems }] },
    ...(viewport && { viewport }),
  });
  await context.addInitScript(cacheMediaQueryResults);
  await emulateFontScale(context);
  const page = await context.newPage();
  page.on('pageerror', onPageError);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(path);

  async function setOffline(isOffline: boolean): Promise<void> {
    proxy.setReachable(!isOffline);
    await page.evaluate(
      ([storageKey, value, eventName]) => {
        localStorage.setItem(storageKey, String(value));
        window.dispatchEvent(new Event(eventName));
      },
      [STORAGE_KEYS.isOffline, isOffline, NETWORK_CHANGE_EVENT] as const,
    );
  }

  return {
    page,
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    async restart(restartPath = '/') {
      await page.goto(restartPath);
    },
    getDeviceCalls: () => page.evaluate(() => globalThis.deviceCalls ?? []),
    async close() {
      await context.close();
      proxy.stop();
    },
  };
}
