import type { BrowserContext } from '@playwright/test';

import { scaleTextElements } from './scaleTextElements';

/** The system text size to emulate. FONT_SCALE=2 is 200%. */
export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

/** Makes the pages of `context` report `FONT_SCALE` and size their text by it, as a phone does. */
export async function emulateFontScale(context: BrowserContext): Promise<void> {
  if (FONT_SCALE === 1) return;
  // react-native-web's Dimensions holds the scale as a constant.
  await context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const script = await response.text();
    const body = script.replaceAll('fontScale: 1,', `fontScale: ${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
  await context.addInitScript(scaleTextElements, FONT_SCALE);
}
