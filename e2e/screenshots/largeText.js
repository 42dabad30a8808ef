import { lightTheme } from '../../src/theme/themes.js';

const FONT_SCALE = 2;
const RENDER_DELAY_MS = 120;

/**
 * Runs in the page. Scales text as a phone would, except for display sizes, which AppText scales
 * itself. Returns a function that restores the sizes.
 */
function scaleText({ fontScale, smallestDisplaySize }) {
  const originals = [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        cssText: element.style.cssText,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    })
    .filter(({ fontSize }) => fontSize < smallestDisplaySize);
  for (const { element, fontSize, lineHeight } of originals) {
    element.style.fontSize = `${fontSize * fontScale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
  return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/** Runs `task` while the page simulates the system's 200% text size. */
export async function withLargeText(page, task) {
  await page.evaluate((fontScale) => globalThis.setFontScale(fontScale), FONT_SCALE);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const restoreText = await page.evaluateHandle(scaleText, {
    fontScale: FONT_SCALE,
    smallestDisplaySize: lightTheme.typography.figure.fontSize,
  });
  await task();
  await restoreText.evaluate((restore) => restore());
  await page.evaluate(() => globalThis.setFontScale(undefined));
}
