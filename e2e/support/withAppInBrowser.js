import { startAppServer } from './appServer.js';
import { launchBrowser } from './browser.js';

/** Serves the app, launches Chromium, runs `task(browser)` and stops both. */
export async function withAppInBrowser(task) {
  const stopAppServer = await startAppServer();
  const browser = await launchBrowser();
  try {
    return await task(browser);
  } finally {
    await browser.close();
    await stopAppServer();
  }
}
