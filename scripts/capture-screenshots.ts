import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { PHONE_SIZE, openPreviewPage } from './preview/preview-page';
import { runInPreview } from './preview/run-in-preview';
import { SCENARIOS } from './screenshots/scenarios';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_MS = 400;
const SMALL_PHONE_SIZE = { width: 320, height: 640 };

// The last variant is the one that the scenarios run in.
const VARIANTS = [
  { name: 'small-dark', viewport: SMALL_PHONE_SIZE, colorScheme: 'dark' },
  { name: 'small-light', viewport: SMALL_PHONE_SIZE, colorScheme: 'light' },
  { name: 'dark', viewport: PHONE_SIZE, colorScheme: 'dark' },
  { name: 'light', viewport: PHONE_SIZE, colorScheme: 'light' },
] as const;

async function captureVariants(page: Page, fileName: string): Promise<void> {
  for (const { name, viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, name, `${fileName}.png`),
      animations: 'disabled',
      style: '#preview .panel, .__expo_fast_refresh { display: none !important }',
    });
  }
}

/** Runs the scenarios named on the command line, or all of them. */
async function captureScreenshots(browser: Browser, previewUrl: string): Promise<void> {
  const selectedNames = process.argv.slice(2);
  if (selectedNames.length === 0) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  }
  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    if (selectedNames.length === 0 || selectedNames.includes(name)) {
      const preview = await openPreviewPage(browser, previewUrl);
      await runScenario(preview, (state) => captureVariants(preview.page, `${name}-${state}`));
      await preview.page.close();
      console.log([`Captured ${name}`, ...new Set(preview.errorMessages)].join('\n  '));
    }
  }
}

void runInPreview(captureScreenshots);
