import { locateText } from './appActions.js';
import { installApp, launchBrowser } from './browser.js';

/**
 * Registers the browser's lifecycle in the calling test file and returns `openFreshInstall()`.
 * A test fails if the app throws an uncaught error.
 */
export function setUpDevices() {
  let browser;
  let uncaughtErrors;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(() => {
    uncaughtErrors = [];
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function openFreshInstall(contextOptions) {
    const page = await installApp(browser, contextOptions);
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    return page;
  };
}

export async function expectVisible(locator) {
  await expect(locator.waitFor()).resolves.toBeUndefined();
}

export function expectText(page, text) {
  return expectVisible(locateText(page, text));
}
