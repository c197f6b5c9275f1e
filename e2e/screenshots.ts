import { chromium } from '@playwright/test';

import { Learner, MORNING } from './learner';
import { tour } from './tour';

import { browserOptions } from '../scripts/browser';
import { serve } from '../scripts/serve';

const SHOWN = { light: ['today', 'question-code'], dark: ['right', 'exam-grid'] };
/** Long enough for the scroll to the explanation to end. */
const SETTLE_MS = 800;

/** The README's pictures, from the release build. */
async function main(): Promise<void> {
  const { url, server } = await serve('dist');
  const browser = await chromium.launch(browserOptions());
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 800 },
      deviceScaleFactor: 1.5,
      colorScheme,
    });
    await page.clock.install({ time: MORNING });
    await tour(new Learner(page, url), async (name: string) => {
      if (!SHOWN[colorScheme].includes(name)) return;
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    });
  }
  await browser.close();
  server.close();
}

void main();
