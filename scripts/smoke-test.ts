import assert from 'node:assert/strict';
import type { Browser } from 'playwright-core';

import { openPreviewPage } from './preview/preview-page';
import { runInPreview } from './preview/run-in-preview';

/** Times a wash from an empty app to "Unloaded" in History, across a reload. */
async function testMainJob(browser: Browser, previewUrl: string): Promise<void> {
  const { page, errorMessages, pressControl, fillField, waitForText, pressPanelButton } =
    await openPreviewPage(browser, previewUrl);

  await pressControl('Add Machine');
  await fillField('Name', 'Basement left');
  await pressControl('Save');

  await pressControl('Basement left, idle');
  await pressControl('Add cycle');
  await fillField('Name', 'Rinse');
  await fillField('Minutes', '2');
  await fillField('Early alert', '1');
  await pressControl('Save');

  await pressControl('Start a cycle');
  await pressControl(/^Start Rinse, 2 minutes/);
  await pressControl('Allow');
  await page.reload();
  await waitForText('Running: Rinse');

  await pressPanelButton('+1 min');
  await waitForText('Basement left: Rinse ends in 1 min');
  await pressPanelButton('+1 min');
  await waitForText('Basement left: Rinse finished');

  await pressControl('Mark unloaded');
  await pressControl('History', 'tab');
  await page.getByRole('button', { name: /^Basement left, Rinse, .*, Unloaded$/ }).waitFor();

  assert.deepEqual(errorMessages, []);
  console.log('Smoke test passed');
}

void runInPreview(testMainJob);
