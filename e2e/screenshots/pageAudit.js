/** Runs in the page. Returns one message per visible control that is unlabelled or too small. */
export function listControlDefects(minimumTargetSize) {
  const selector =
    'button, input, [role=button], [role=checkbox], [role=radio], [role=tab], [role=link], [role=slider]';
  return [...document.querySelectorAll(selector)]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        !control.closest('[aria-hidden=true]'),
    )
    .flatMap((control) => {
      const label = control.getAttribute('aria-label') || control.textContent;
      const { width, height } = control.getBoundingClientRect();
      if (!label) return [`${control.tagName} has no accessibility label`];
      if (Math.round(Math.min(width, height)) >= minimumTargetSize) return [];
      return [`"${label}" is ${Math.round(width)} x ${Math.round(height)} pt`];
    });
}

/**
 * Runs in the page. Approximates the system's 200% text size, which a browser does not have, with
 * AppText's limits for display sizes. Returns a function that restores the sizes.
 */
export function enlargeText() {
  const getScale = (fontSize) =>
    fontSize >= 42 ? 1.2 : fontSize >= 28 ? 1.3 : fontSize >= 18 ? 1.6 : 2;
  const originals = [...document.querySelectorAll('[dir=auto]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      cssText: element.style.cssText,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
    };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    element.style.fontSize = `${fontSize * getScale(fontSize)}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * getScale(fontSize)}px`;
  }
  return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}
