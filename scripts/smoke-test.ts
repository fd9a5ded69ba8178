import assert from 'node:assert/strict';
import type { Browser } from 'playwright-core';

import { openPreviewPage } from './preview/preview-page';
import { runInPreview } from './preview/run-in-preview';

/** Times a wash from an empty app to "Unloaded" in History, across a reload. */
async function testMainJob(browser: Browser, previewUrl: string): Promise<void> {
  const { page, problems, press, fill, waitForText, pressControl } = await openPreviewPage(
    browser,
    previewUrl,
  );

  await press('Add Machine');
  await fill('Name', 'Basement left');
  await press('Save');

  await press('Basement left, idle');
  await press('Add cycle');
  await fill('Name', 'Rinse');
  await fill('Minutes', '2');
  await fill('Early alert', '1');
  await press('Save');

  await press('Start a cycle');
  await press(/^Start Rinse, 2 minutes/);
  await press('Allow');
  await page.reload();
  await waitForText('Running: Rinse');

  await pressControl('+1 min');
  await waitForText('Basement left: Rinse ends in 1 min');
  await pressControl('+1 min');
  await waitForText('Basement left: Rinse finished');

  await press('Mark unloaded');
  await press('History', 'tab');
  await page.getByRole('button', { name: /^Basement left, Rinse, .*, Unloaded$/ }).waitFor();

  assert.deepEqual(problems, []);
  console.log('Smoke test passed');
}

void runInPreview(testMainJob);
