import { expect, type Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import type { Phone } from '../support/phone';

type RequestPattern = Parameters<Page['route']>[0];

/** Scrolls the last element with `text` to the top of its screen, and captures that. */
export async function captureSection(page: Page, text: string, name: string): Promise<void> {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await locator.evaluate((element) => element.scrollIntoView());
  await captureState(page, name);
}

/** Restarts the app on `path`, and captures it once `text` shows. */
export async function captureRoute(
  phone: Phone,
  path: string,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await phone.restart(path);
  await expect(phone.page.getByText(text)).toBeVisible();
  await captureState(phone.page, name);
}

export async function stallRequests(page: Page, pattern: RequestPattern): Promise<void> {
  await page.route(pattern, () => {});
}

export async function failRequests(page: Page, pattern: RequestPattern): Promise<void> {
  const json = { code: 'internal_error', message: 'The query failed.' };
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(pattern, (route) => route.fulfill({ status: 500, headers, json }));
}

/** Captures `<name>-loading` and `<name>-error` of each path. `pattern` keeps failing afterwards. */
export async function captureLoadingAndError(
  phone: Phone,
  pattern: RequestPattern,
  pathsByName: Record<string, string>,
): Promise<void> {
  const { page } = phone;
  await stallRequests(page, pattern);
  for (const [name, path] of Object.entries(pathsByName)) {
    await phone.restart(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureState(page, `${name}-loading`);
  }
  await failRequests(page, pattern);
  for (const [name, path] of Object.entries(pathsByName)) {
    await captureRoute(phone, path, /didn’t load/, `${name}-error`);
  }
}
