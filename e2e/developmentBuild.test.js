import { serveApp } from './support/appServer.js';
import { launchBrowser } from './support/browser.js';

const BUILD_TIMEOUT_MS = 240_000;

let appServer;
let browser;

beforeAll(async () => {
  appServer = await serveApp('development');
  browser = await launchBrowser();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await appServer.stopAppServer();
});

// `npm run dev` serves this mode, in which the libraries run checks that production mode omits.
test('the development-mode build shows the school picker', async () => {
  const page = await browser.newPage();
  const firstError = new Promise((resolve) => page.once('pageerror', resolve));

  await page.goto(appServer.url);

  const fieldLabel = page.getByRole('searchbox').getAttribute('aria-label');
  expect(await Promise.race([firstError, fieldLabel])).toBe('School search');
});
