import path from 'node:path';

import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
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

/** Writes screenshots/<name>.dark.png and screenshots/<name>.light.png of the current state. */
export async function capture(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The change event is dispatched with the next frame, and React renders in a task after it.
    await page.evaluate(
      () =>
        new Promise((resolve) =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
        ),
    );
    await captureStableImage(page, path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`));
  }
}
