import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './checkIn';

/** On Export. Returns the text of the shared file. */
export async function exportData(page: Page): Promise<string> {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Save or share the file');
  return readFile(await (await downloadPromise).path(), 'utf8');
}

/** On Import. */
export async function chooseFile(page: Page, text: string): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const file = { name: 'pawpact-2027-01-18.json', mimeType: 'application/json' };
  await (await chooserPromise).setFiles({ ...file, buffer: Buffer.from(text) });
}

export async function readFixtureText(accountId: string): Promise<string> {
  const text = await readFile(require.resolve('../../test/fixtures/export-v1.json'), 'utf8');
  return JSON.stringify({ ...JSON.parse(text), accountId }, null, 2);
}
