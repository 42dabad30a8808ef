import { useMemo } from 'react';

/** Returns the `items` that match `text`, indexing them once with `createTypeAhead(items)`. */
export function useTypeAhead(items, createTypeAhead, text) {
  const findMatches = useMemo(() => createTypeAhead(items ?? []), [items, createTypeAhead]);
  return useMemo(() => findMatches(text), [findMatches, text]);
}
