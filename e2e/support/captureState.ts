import path from 'node:path';

import type { Page } from '@playwright/test';

import { auditAccessibility } from './accessibility';
import { FONT_SCALE } from './fontScale';

const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../../screenshots',
  FONT_SCALE === 1 ? '' : `font-scale-${FONT_SCALE}`,
);
const WIDTHS = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number) ?? [320, 430];
const MAX_CAPTURE_ATTEMPTS = 8;

/** Captures until two consecutive images are equal, so that no transition is caught halfway. */
async function captureStableImage(page: Page, outputPath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** A change is dispatched with the next frame, and React renders in a task after it. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
      ),
  );
}

/**
 * Audits the current state with axe, and writes screenshots/<name>.<width>.<scheme>.png for each
 * of `WIDTHS`, light and dark. The height is the scenario's.
 */
export async function captureState(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  // A component that has just mounted has yet to subscribe to the colour scheme.
  await waitForRender(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const width of WIDTHS) {
      await page.setViewportSize({ ...viewport, width });
      await waitForRender(page);
      const fileName = `${name}.${width}.${colorScheme}.png`;
      await captureStableImage(page, path.join(OUTPUT_DIRECTORY, fileName));
    }
    // Only the contrast differs between the schemes.
    await auditAccessibility(page, name, colorScheme === 'dark' ? ['color-contrast'] : undefined);
  }
  await page.setViewportSize(viewport);
  await waitForRender(page);
}
