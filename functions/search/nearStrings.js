const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

// No word or code is longer, and the number of edits grows with the length.
const MAXIMUM_TEXT_LENGTH = 24;

function listTranspositions(text) {
  const transpositions = [];
  for (let index = 1; index < text.length; index += 1) {
    transpositions.push(
      text.slice(0, index - 1) + text[index] + text[index - 1] + text.slice(index + 1),
    );
  }
  return transpositions;
}

/** Returns the keys of a SearchableMap that one transposition or maximumDistance edits make of text. */
export function findNearKeys(searchableMap, text, maximumDistance = 1) {
  if (text.length > MAXIMUM_TEXT_LENGTH) return [];
  // fuzzyGet counts a transposition as two edits.
  const nearKeys = new Set([
    ...listTranspositions(text).filter((key) => searchableMap.has(key)),
    ...searchableMap.fuzzyGet(text, maximumDistance).keys(),
  ]);
  nearKeys.delete(text);
  return [...nearKeys];
}

/** Returns the strings one edit from text that keep its first letter, which is rarely mistyped. */
export function listSingleEdits(text) {
  if (text.length > MAXIMUM_TEXT_LENGTH) return [];
  const edits = listTranspositions(text).slice(1);
  for (let index = 1; index <= text.length; index += 1) {
    const [head, tail, rest] = [text.slice(0, index), text.slice(index), text.slice(index + 1)];
    edits.push(head + rest);
    for (const letter of LETTERS) edits.push(head + letter + tail, head + letter + rest);
  }
  return edits;
}
