import path from 'node:path';

import { lightTheme } from '../../src/theme/themes.js';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/browser.js';

import { withLargeText } from './largeText.js';
import { listControlDefects, listSplitWords } from './pageAudit.js';

const TRANSITION_DELAY_MS = 450;
const RENDER_DELAY_MS = 120;

/**
 * Writes `<stateName>.<width>.<light|dark|large-text>.png` at both phone sizes.
 * Resolves to the accessibility defects of the state.
 */
export async function captureState(page, stateName, outputDirectory) {
  const defects = new Set();

  async function auditPage(variantName) {
    const messages = [
      ...(await page.evaluate(listControlDefects, lightTheme.sizes.touchTarget)),
      ...(await page.evaluate(listSplitWords)),
    ];
    messages.forEach((message) => defects.add(`${stateName}.${variantName}: ${message}`));
  }

  async function writeScreenshot(variantName) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${stateName}.${variantName}.png`),
      animations: 'disabled',
    });
  }

  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await writeScreenshot(`${viewport.width}.${colorScheme}`);
    }
    await auditPage(viewport.width);
    await withLargeText(page, async () => {
      await writeScreenshot(`${viewport.width}.large-text`);
      await auditPage(`${viewport.width}.large-text`);
    });
  }
  return [...defects];
}
