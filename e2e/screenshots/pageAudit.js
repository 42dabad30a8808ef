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

/** Runs in the page. Returns one message per visible word that a line break splits. */
export function listSplitWords() {
  const textNodes = [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/[\p{L}\d]+/gu)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => `"${word}" is split across lines`),
  );
}
