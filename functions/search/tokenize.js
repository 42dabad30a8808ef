import { FILLER_WORDS, NUMERALS } from './lexicon.js';

/** Lower-cases text and removes accents, apostrophes and the dots of "U.S.". */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
}

/** Splits text into runs of letters and runs of digits: "CS61A" gives `['cs', '61', 'a']`. */
export function splitTokens(text) {
  return normalizeText(text).match(/\p{L}+|\p{N}+/gu) ?? [];
}

/** Splits text into words, with numerals in arabic form. "61A", "A&P" and "C++" stay whole. */
export function splitWords(text) {
  const words =
    normalizeText(text).match(/\bc\+\+|\b[a-z]&[a-z]\b|\p{L}+|\p{N}[\p{L}\p{N}]*/gu) ?? [];
  return words.map((word) => NUMERALS.get(word) ?? word);
}

export function removeFillerWords(words) {
  return words.filter((word) => !FILLER_WORDS.has(word));
}

export function startsWithDigit(token) {
  return /^\d/.test(token);
}
