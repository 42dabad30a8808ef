const FILLER_WORDS = new Set(['and', 'at', 'in', 'of', 'the']);

/** Splits text into lower-case words without accents. Punctuation inside a word is dropped. */
function splitWords(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\uffff]+/)
    .filter(Boolean);
}

function excludeFillerWords(words) {
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns a name's spellings without spaces: whole, without filler words, and as initials. */
function listCompactForms(words) {
  const significantWords = excludeFillerWords(words);
  const initials =
    significantWords.length > 1 ? [significantWords.map((word) => word[0]).join('')] : [];
  return [words.join(''), significantWords.join(''), ...initials];
}

/** Returns 0 for an exact name, 1 for the start of a name, 2 for starts of words, else null. */
function rankEntry({ compactForms, terms }, queryWords) {
  const compactQuery = queryWords.join('');
  if (compactForms.includes(compactQuery)) return 0;
  if (compactForms.some((form) => form.startsWith(compactQuery))) return 1;
  const hasEveryWord = excludeFillerWords(queryWords).every((word) =>
    terms.some((term) => term.startsWith(word)),
  );
  return hasEveryWord ? 2 : null;
}

/**
 * Indexes `items` by the strings that `listNames(item)` returns, and returns a function from typed
 * text to the matching items, best first and otherwise in their given order. Case, accents and
 * punctuation are ignored. Blank text matches every item.
 */
export function createTypeAhead(items, listNames) {
  const entries = items.map((item) => {
    const wordLists = listNames(item).filter(Boolean).map(splitWords);
    const compactForms = wordLists.flatMap(listCompactForms);
    return { item, compactForms, terms: [...wordLists.flat(), ...compactForms] };
  });

  return function findMatches(text) {
    const queryWords = splitWords(text);
    if (queryWords.length === 0) return items;
    const itemsByRank = [[], [], []];
    for (const entry of entries) {
      const rank = rankEntry(entry, queryWords);
      if (rank !== null) itemsByRank[rank].push(entry.item);
    }
    return itemsByRank.flat();
  };
}
