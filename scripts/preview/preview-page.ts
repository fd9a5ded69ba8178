import type { Browser, Locator, Page } from 'playwright-core';

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

export const PHONE_SIZE = { width: 390, height: 844 };

export interface PreviewPage {
  page: Page;
  /** Uncaught errors, and console warnings and errors. */
  errorMessages: string[];
  /** Clicks the visible control whose accessible name matches. */
  pressControl(name: string | RegExp, role?: 'button' | 'radio' | 'tab'): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Presses a button of the control panel, which is closed at phone width. */
  pressPanelButton(label: string): Promise<void>;
  selectPanelOption(id: string, value: string): Promise<void>;
  loadSample(name: string): Promise<void>;
}

/** Opens the preview with empty storage, at phone size, at 13:53 on a Friday in Berlin. */
export async function openPreviewPage(browser: Browser, previewUrl: string): Promise<PreviewPage> {
  const page = await browser.newPage({
    baseURL: previewUrl,
    viewport: PHONE_SIZE,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Berlin',
  });
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) {
      errorMessages.push(message.text());
    }
  });
  await page.clock.setSystemTime('2027-01-15T12:53:30Z');
  await page.goto('/', { timeout: LOAD_TIMEOUT_MS });
  await page.getByText('No machines yet').waitFor({ timeout: LOAD_TIMEOUT_MS });

  function getFirstVisible(locator: Locator): Locator {
    return locator.filter({ visible: true }).first();
  }

  async function pressPanelButton(label: string): Promise<void> {
    await page.locator('#preview').getByText(label, { exact: true }).dispatchEvent('click');
  }

  return {
    page,
    errorMessages,
    pressControl: (name, role = 'button') =>
      getFirstVisible(page.getByRole(role, { name, exact: true })).click(),
    fillField: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    waitForText: (text) => getFirstVisible(page.getByText(text)).waitFor(),
    pressPanelButton,
    async selectPanelOption(id, value) {
      await page.locator(`#${id}`).selectOption(value, { force: true });
    },
    async loadSample(name) {
      await Promise.all([page.waitForEvent('load'), pressPanelButton(`Load sample: ${name}`)]);
      await page.getByText('to unload ·').waitFor();
    },
  };
}
