import { useDeferredValue, useMemo } from 'react';

/** Returns the `items` that match `text`, indexing them once with `createTypeAhead(items)`. */
export function useTypeAhead(items, createTypeAhead, text) {
  const findMatches = useMemo(() => createTypeAhead(items ?? []), [items, createTypeAhead]);
  // The field shows each keystroke at once, and the matches follow without blocking the next one.
  const deferredText = useDeferredValue(text);
  return useMemo(() => findMatches(deferredText), [findMatches, deferredText]);
}
