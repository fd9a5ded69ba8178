import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { type Browser, chromium } from 'playwright-core';
import waitOn from 'wait-on';
import which from 'which';

const SERVER_TIMEOUT_MS = 120_000;

/**
 * Starts `npm run dev` and Chromium, calls `task`, and stops both.
 * `CHROMIUM_PATH` names the browser if there is no `chromium` on the PATH.
 */
export async function runInPreview(
  task: (browser: Browser, previewUrl: string) => Promise<void>,
): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const port = await getPort();
  const browser = await chromium.launch({ executablePath });
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    // A process group of its own, so that one signal also reaches Metro.
    detached: true,
  });
  process.once('exit', () => {
    if (server.pid !== undefined && server.exitCode === null) {
      process.kill(-server.pid);
    }
  });
  server.unref();

  try {
    await waitOn({ resources: [`tcp:localhost:${port}`], timeout: SERVER_TIMEOUT_MS });
    await task(browser, `http://localhost:${port}`);
  } finally {
    await browser.close();
  }
}
