import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 20_000;

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the app as a fresh install on a new device and returns its page. */
export async function installApp(browser, contextOptions = {}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development server would otherwise reload the page whenever a source file changes.
  await context.routeWebSocket(/./, () => {});
  await context.addInitScript(() => (globalThis.isDevControlHidden ??= true));
  const page = await context.newPage();
  await page.goto(process.env.GRADELINE_APP_URL);
  return page;
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Restarts the app in airplane mode. Its own files still load, as they do on a phone. */
export async function relaunchOffline(page) {
  await page.route(`${process.env.GRADELINE_APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await setOffline(page, true);
  await page.reload();
}
